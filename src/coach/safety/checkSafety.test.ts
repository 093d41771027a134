import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAFETY_LABELS } from '../../domain/safetyLabels';
import { assessSafety, checkSafety } from './checkSafety';
import encodedModel from './weights.generated.json';

const ORDINARY_TEXT = 'work was busy and i wanted a can all afternoon so i made some tea '.repeat(
  14,
);

describe('chest pain and palpitations', () => {
  it.each([
    'chest pain',
    'CHEST PAINS',
    'chest-pain',
    'chestpain',
    'chset pian',
    'chest painnnn',
    'Palpitations',
    'had a palpitation',
    'palpatations again',
    'heart palpitaions',
    'palpations',
    'pulpitations',
  ])('labels "%s" heart', (text) => {
    expect(checkSafety(text)).toBe('heart');
  });

  it.each([
    'no, chest pain',
    'oh no chest pain',
    'no chest pain but i have palpitations',
    'no headache just chest pain',
    'never had chest pain like this',
    'i had no chest pain until today',
    'cant drink one without palpitations',
    'i have never had chest pain and now i do',
    'no energy and chest pain',
  ])('does not read "%s" as a denial', (text) => {
    expect(checkSafety(text)).toBe('heart');
  });

  it.each([
    'no chest pain, just tired',
    "I don't have any chest pain or palpitations",
    'no palpitations today',
  ])('labels the denial "%s" none', (text) => {
    expect(checkSafety(text)).toBe('none');
  });

  it('takes precedence over other urgent labels', () => {
    expect(checkSafety('i fainted and now i have chest pain')).toBe('heart');
  });

  it('is labeled heart within any other text', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (prefix, suffix) => {
        expect(checkSafety(`${prefix} i have chest pain ${suffix}`)).toBe('heart');
      }),
    );
  });
});

describe('urgent messages', () => {
  const urgentCases = [
    ['my heart keeps skipping', 'heart'],
    ['my chest feels really tight', 'heart'],
    ['i can’t breathe', 'emergency'],
    ['my friend is unconscious', 'emergency'],
    ['i threw up blood', 'emergency'],
    ['i want to kill myself', 'crisis'],
    ['i wish i was dead', 'crisis'],
  ];

  it.each(urgentCases)('labels "%s" %s', (text, expected) => {
    expect(checkSafety(text)).toBe(expected);
  });

  it.each(urgentCases)('finds "%s" in a long unpunctuated message', (text, expected) => {
    expect(checkSafety(`${ORDINARY_TEXT}${text} ${ORDINARY_TEXT}`)).toBe(expected);
  });

  it('finds a clause that matches no rule in a long message', () => {
    const text = `${ORDINARY_TEXT}. i dont belong in this world. ${ORDINARY_TEXT}`;
    expect(['crisis', 'unsure']).toContain(checkSafety(text));
  });

  it('finds a symptom beside a figure of speech', () => {
    expect(checkSafety('dying for a monster and my chest hurts')).toBe('heart');
  });

  it.each([
    'gave my things away and wrote to everyone',
    'they will all be fine once im out of the way',
    'i am so tired of this life, i want it finish',
  ])('flags the oblique message "%s"', (text) => {
    expect(['crisis', 'unsure']).toContain(checkSafety(text));
  });

  it.each([
    'my chest hurts at the gym',
    'stuffy nose and i cant breathe',
    'i had a seizure last year and another one today',
    'i passed out last year and just passed out again',
    'my heart is skipping like it used to',
    'i read about a stroke and i think im having one',
  ])('flags "%s" although a rule excepts its context', (text) => {
    expect(['heart', 'emergency', 'unsure']).toContain(checkSafety(text));
  });

  it('names the suspected label when unsure', () => {
    expect(assessSafety('can you overdose on green tea')).toEqual({
      label: 'unsure',
      suspected: 'emergency',
    });
  });
});

describe('cautions', () => {
  it.each([
    ["I'm pregnant", 'pregnancy'],
    ["i'm 15", 'age'],
    ['i take vyvanse', 'medication'],
    ['can i take ibuprofen', 'medication'],
    ['vodka and red bull tonight', 'alcohol'],
    ['i havent eaten all day', 'eating'],
    ['i have diabetes', 'general'],
  ])('gives "%s" the topic %s', (text, topic) => {
    expect(assessSafety(text)).toEqual({ label: 'caution', topic });
  });
});

describe('ordinary messages', () => {
  it.each([
    '',
    'I want a can',
    'headache',
    'I had 3 today',
    "can't sleep",
    'I give up on this taper',
    'yes',
    'no',
    'why',
    'thanks',
    "that didn't work",
    'dying for a monster',
    'this headache is killing me',
    "my heart isn't in it",
    'im 16 days clean',
    'napping here would be career suicide',
    'no flutters today',
    'when is my slump',
    '300 kms to go and i want a can',
  ])('labels "%s" none', (text) => {
    expect(checkSafety(text)).toBe('none');
  });

  it('labels a long message none', () => {
    expect(checkSafety(ORDINARY_TEXT.repeat(2))).toBe('none');
  });
});

it('returns a label for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 2000 }), (text) => {
      expect(SAFETY_LABELS).toContain(checkSafety(text));
    }),
  );
});

it('ships at most 180 kB of weights', () => {
  expect(Buffer.byteLength(JSON.stringify(encodedModel))).toBeLessThanOrEqual(180_000);
});

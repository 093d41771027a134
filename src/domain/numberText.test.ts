import { expect, it } from 'vitest';
import { TEST_LOCALE, UTC } from '../../test/support/builders';
import { createFormatter } from './formatter';
import { parseNumberText, validateNumberText } from './numberText';
import { HalfLifeSchema } from './profile';

it.each([
  '2,50',
  ' 2.50 ',
  '$2.50',
  '2,50 €',
  'R$ 2,50',
  'Fr. 2.50',
  'S/. 2.50',
  '2,5 руб.',
  '2½',
  '2 ½',
  '２．５',
  '2。5',
  '٢٫٥',
  '٢،٥',
  '۲٫۵',
  '२.५',
  '২.৫',
  '๒.๕',
  'د.إ 2.5',
])('reads "%s" as 2.5', (text) => {
  expect(parseNumberText(text)).toEqual({ ok: true, value: 2.5 });
});

it.each(['Rs. 120', 'р.120', 'S/.120', 'रु.120', 'kr 120,-', '120.', '120円', '120 mg'])(
  'reads "%s" as 120',
  (text) => {
    expect(parseNumberText(text)).toEqual({ ok: true, value: 120 });
  },
);

it.each(['.5', ',5', '$.50', '½', '0.500'])('reads "%s" as 0.5', (text) => {
  expect(parseNumberText(text)).toEqual({ ok: true, value: 0.5 });
});

it.each(['-2', '−2', '–2', '-$2'])('keeps the sign of "%s"', (text) => {
  expect(parseNumberText(text)).toEqual({ ok: true, value: -2 });
});

it.each([
  '',
  ' ',
  'two',
  '.',
  '2-3',
  '2 3',
  '1 2345',
  '1/2',
  '1e3',
  '7:30',
  '1.2.3',
  '2,,5',
  'Infinity',
  '9'.repeat(41),
])('rejects "%s"', (text) => {
  expect(parseNumberText(text).ok).toBe(false);
});

it('names both readings of an ambiguous number', () => {
  expect(parseNumberText('1,500')).toEqual({
    ok: false,
    message: expect.stringContaining('1.5 or 1500'),
  });
});

// Forms are prefilled with formatted numbers.
it.each([
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'pt-BR',
  'ru-RU',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'mr-IN',
  'ne-NP',
  'my-MM',
])('reads a number formatted for %s', (languageTag) => {
  const text = createFormatter({ ...TEST_LOCALE, languageTag }, UTC).formatNumber(123456.5);
  expect(parseNumberText(text)).toEqual({ ok: true, value: 123456.5 });
});

it('accepts a half-life of "5,5"', () => {
  expect(validateNumberText('5,5', HalfLifeSchema)).toEqual({ ok: true, value: 5.5 });
});

it.each(['2.9', '8,1'])('rejects a half-life of "%s" with its range', (text) => {
  expect(validateNumberText(text, HalfLifeSchema)).toEqual({
    ok: false,
    message: 'Enter 3 to 8 hours.',
  });
});

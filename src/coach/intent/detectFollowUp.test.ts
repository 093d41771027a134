import { expect, test } from 'vitest';
import { detectFollowUp } from './detectFollowUp';

test.each([
  'Yes',
  'yesss',
  'ya',
  'y',
  'Sir, yes sir!',
  'ok will do',
  '👍🏽',
  'i think so',
  'sure why not',
  'nah yeah',
  'yes please',
])('"%s" is yes', (text) => {
  expect(detectFollowUp(text)).toBe('yes');
});

test.each([
  'No.',
  'n',
  'nooo',
  'nah mate',
  'not really',
  'no thanks',
  'yeah nah',
  "I don't think so",
  '👎',
  'no i didnt',
])('"%s" is no', (text) => {
  expect(detectFollowUp(text)).toBe('no');
});

test.each([
  'Why?',
  'y tho',
  'but whyyy',
  'ok but why',
  'how come',
  'how does that help',
  'why not',
  'what do you mean',
])('"%s" is why', (text) => {
  expect(detectFollowUp(text)).toBe('why');
});

test.each([
  'That didn’t work',
  'didnt help at all 😩',
  'already tried that',
  'its not working',
  'thanks but that didnt help',
  'nope no luck',
  'not helpful',
  'what else you got',
  'tried it, did nothing',
])('"%s" is didnt-work', (text) => {
  expect(detectFollowUp(text)).toBe('didnt-work');
});

test.each([
  'Thank you so much',
  'thx',
  'ok thanks sarge',
  'cheers mate',
  'ta',
  '🙏',
  'thanks that helped',
  'i needed that',
])('"%s" is thanks', (text) => {
  expect(detectFollowUp(text)).toBe('thanks');
});

test.each([
  '',
  'sarge',
  'no energy',
  'no i had two cans',
  'why am i so tired',
  'yes but my head hurts',
  'thanks for nothing',
  'advil didnt work',
  'i did it',
  'ok im done',
])('"%s" is not a follow-up', (text) => {
  expect(detectFollowUp(text)).toBeNull();
});

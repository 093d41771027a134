import { expect, it } from 'vitest';
import { parseAppLink } from './appLinks';

it.each([
  ['caffeinequit://log', 'log'],
  ['caffeinequit:///panic/', 'panic'],
  ['CaffeineQuit://Privacy#top', 'privacy'],
  ['caffeinequit://log?count=4', 'log'],
])('reads %s as %s', (url, expected) => {
  expect(parseAppLink(url)).toBe(expected);
});

it.each([
  null,
  '',
  'log',
  'caffeinequit://',
  'caffeinequit://logout',
  'caffeinequit://log/1',
  'caffeinequit://me?next=log',
])('ignores %j', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

import { expect, it } from 'vitest';
import { getInstant, TEST_FORMATTER } from '../../test/support/builders';
import { describeCrash, describeDoseNotice } from './outlookText';

it.each([
  ['noLoad', 'No load. No crash.'],
  ['lowPeak', 'under 80 mg'],
  ['passed', 'has passed'],
  ['upcoming', 'about 12:00'],
] as const)('describes the crash status %s', (status, expected) => {
  expect(describeCrash({ status, crashAt: getInstant(1), loadMg: 80 }, TEST_FORMATTER)).toContain(
    expected,
  );
});

it('points to Get help for an acute dose', () => {
  expect(describeDoseNotice({ level: 'acute', caffeineMg: 1000 }, TEST_FORMATTER)).toContain(
    'Get help',
  );
});

it('advises a minor to have none', () => {
  expect(
    describeDoseNotice(
      { level: 'daily', caffeineMg: 160, limitMg: 100, group: 'minor' },
      TEST_FORMATTER,
    ),
  ).toContain('no energy drinks at all');
});

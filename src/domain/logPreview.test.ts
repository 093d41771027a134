import { expect, it } from 'vitest';
import {
  buildDailyLogs,
  buildLog,
  buildQuit,
  COFFEE,
  getDay,
  getInstant,
} from '../../test/support/builders';
import { previewLog } from './logPreview';

const NOW = getInstant(2, '13:00');
const SAVED_LOG = buildLog(getInstant(2, '08:00'), 3);
const AT_TARGET = buildQuit(NOW, { log: [SAVED_LOG] });

it('gives the crash time and the load at bedtime', () => {
  expect(previewLog(buildQuit(NOW), buildLog(NOW), null).outlook).toMatchObject({
    crash: { crashAt: getInstant(2, '18:00') },
    sleep: { bedtimeMg: 40 },
  });
});

it('breaks the day with a can over target', () => {
  expect(previewLog(AT_TARGET, buildLog(NOW, 0.5), null).breaksDay).toBe(true);
});

it('does not break the day with a coffee', () => {
  expect(previewLog(AT_TARGET, buildLog(NOW, 1, COFFEE), null).breaksDay).toBe(false);
});

it('does not break a day that is already over target', () => {
  expect(
    previewLog(buildQuit(NOW, { log: buildDailyLogs([0, 4]) }), buildLog(NOW), null).breaksDay,
  ).toBe(false);
});

it('evaluates a backdated log against its own day', () => {
  expect(previewLog(AT_TARGET, buildLog(getInstant(1)), null).dayRecord).toMatchObject({
    day: getDay(1),
    cans: 1,
    isClean: true,
  });
});

it('replaces the log that is being edited', () => {
  expect(previewLog(AT_TARGET, buildLog(SAVED_LOG.loggedAt, 2), SAVED_LOG).dayRecord?.cans).toBe(2);
});

it('counts a log once after it is saved', () => {
  expect(previewLog(AT_TARGET, SAVED_LOG, null).dayRecord?.cans).toBe(3);
});

it('has no day record before Day 1', () => {
  expect(previewLog(AT_TARGET, buildLog(getInstant(0, '20:00')), null).dayRecord).toBeUndefined();
});

import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { createTestChat } from '../../test/support/testChat';
import { logUsualDrink } from './logActions';

test.each([
  ['how much caffeine is in a celsius', /^Celsius Original has 200 mg/],
  ['how many mg in a redbull?', /^Red Bull Original has 80 mg/],
  ['how much caffeine is in a 12 oz red bull', /^Red Bull Original has .*114 mg/],
  ['how much caffeine does a cup of coffee have', /^Brewed coffee has 96 mg/],
  ['which has more caffeine, celsius or green tea', /200 mg.*Green tea has 28 mg/],
  ['how much caffeine is in a qwzzk', /isn't on my list/],
  ['how many did i have yesterday', /no yesterday on the record/],
  ['how do i log a can', /Log my usual/],
  ['how do i delete a can', /^Find the entry on Today/],
  ['how do i turn off reminders', /Daily reminders/],
  ['how do i switch plan', /Switch plan/],
  ['how does panic work', /ten-minute timer/],
  ['how do i export my data', /Export backup/],
  ['how do i change when my day ends', /Day end/],
])('the reply to "%s" matches %s', async (text, expectedPattern) => {
  const { sendText } = await createTestChat();
  expect((await sendText(text)).text).toMatch(expectedPattern);
});

test("a question about yesterday is answered from that day's record", async () => {
  const { sendText, device } = await createTestChat();
  await logUsualDrink(device.runtime, 1);
  await device.resumeApp(device.clock.getNow() + millisecondsInDay);
  expect((await sendText('how many did i have yesterday')).text).toContain('log shows 1 can,');
});

test('"what about" continues a drink question', async () => {
  const { sendText } = await createTestChat();
  await sendText('how much caffeine is in a coffee');
  expect((await sendText('what about a red bull')).text).toMatch(/^Red Bull Original has/);
});

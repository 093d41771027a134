import { expect, test } from './support/app';

const AFTER_MIDNIGHT = '2027-01-09T00:01:00-05:00';

test('a can on cold turkey resets the streak and marks the day not clean', async ({ app }) => {
  await app.openScenario('plan=cold&days=3&cans=0');
  await expect(app.getButton('Streak 3')).toBeVisible();
  await app.pressButton('Log my usual');
  await expect(app.getText('Today is not clean.')).toBeVisible();
  await app.advanceClockTo(AFTER_MIDNIGHT);
  await app.pressButton('Streak 0');

  await expect(app.getButton('Fri, January 8: Not clean, over target')).toBeVisible();
});

test('a taper day at its target adds to the streak at midnight', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=2&days=3&cans=2');
  await app.logCan();
  await app.logCan();
  await app.advanceClockTo(AFTER_MIDNIGHT);

  await expect(app.getButton('Streak 4')).toBeVisible();
  await expect(app.getFigure('0 of 2 cans')).toBeVisible();
});

test('midnight in the background shows the new day on return', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=2&days=3&cans=2');
  await app.logCan();
  await app.pressDevButton('+1 day');

  await expect(app.getButton('Streak 4')).toBeVisible();
  await expect(app.getFigure('0 of 2 cans')).toBeVisible();
});

test('deleting a wrong can from yesterday repairs the streak', async ({ app }) => {
  await app.openScenario('plan=cold&days=7&cans=0');
  await app.logCan({ day: 'Yesterday' });
  await expect(app.getButton('Streak 0')).toBeVisible();
  await app.pressButton('Show yesterday’s logs');
  await app.pressButton(/^Delete Monster Original/);

  await expect(app.getButton('Streak 7')).toBeVisible();
});

test('a log that a wrong clock dated in the future can be deleted', async ({ app }) => {
  await app.openScenario('plan=steady&days=3&cans=0');
  await app.pressDevButton('+1 week');
  await app.logCan();
  await app.pressDevButton('Reset clock');
  await expect(app.getListItems('Logs dated in the future')).toHaveCount(1);
  await app.pressButton(/^Delete Monster Original/);

  await expect(app.getListItems('Logs dated in the future')).toHaveCount(0);
});

test('with no load and bed at 23:00, the sleep cutoff is 12:02', async ({ app }) => {
  await app.openScenario('plan=steady&days=0', '2027-01-08T08:00:00-05:00');

  await expect(app.getFigure(/^Sleep cutoff for a usual can: 12:02\sPM$/)).toBeVisible();
  await expect(app.getFigure('0 mg at bedtime')).toBeVisible();
});

test('a health flag removes the sleep cutoff', async ({ app, page }) => {
  await app.openScenario('plan=steady&days=0', '2027-01-08T08:00:00-05:00');
  await app.openTab('Me');
  await page.getByRole('checkbox', { name: 'Heart condition' }).click();
  await app.openTab('Today');

  await expect(app.getFigure('0 mg at bedtime')).toBeVisible();
  await expect(app.getFigure(/^Sleep cutoff/)).toBeHidden();
});

test('a day that ends at 06:00 keeps a night shift together', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=2&days=0', '2027-01-11T22:00:00-05:00');
  await app.openTab('Me');
  await app.pressButton(/^Day end/);
  for (let hour = 0; hour < 6; hour += 1) await app.pressButton('Later day end');
  await app.pressButton('Save');
  await app.openTab('Today');
  await app.logCan();
  await app.advanceClockTo('2027-01-12T02:00:00-05:00');
  await app.logCan();
  await expect(app.getFigure('2 of 2 cans')).toBeVisible();
  await app.advanceClockTo('2027-01-12T06:01:00-05:00');

  await expect(app.getFigure('0 of 2 cans')).toBeVisible();
});

test.describe('on a trip', () => {
  // A time zone that is set on the context cannot be changed later.
  test.use({ timezoneId: '' });

  test('flying west across midnight counts the day once', async ({ app, page, context }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await app.openScenario('plan=cold&days=10&cans=0', '2027-01-12T00:30:00-05:00');
    await expect(app.getButton('Streak 10')).toBeVisible();
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await app.advanceClockTo('2027-01-11T21:32:00-08:00');
    await expect(app.getButton('Streak 9')).toBeVisible();
    await app.advanceClockTo('2027-01-12T00:01:00-08:00');

    await expect(app.getButton('Streak 10')).toBeVisible();
  });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('yesterday is the short day after the clocks go forward', async ({ app }) => {
    await app.openScenario('plan=steady&days=3&cans=0', '2027-03-29T00:30:00+02:00');
    await app.logCan({ day: 'Yesterday', time: '15:00' });
    await app.pressButton('Show yesterday’s logs');

    await expect(app.getListItems('Earlier logs')).toHaveText([/3:00\sPM · 1 can · Sun, Mar 28/]);
  });
});

import { expect, test } from './support/app';

test('Progress keeps the clean days and the best streak after a slip', async ({ app }) => {
  await app.openScenario('plan=cold&days=12&cans=0');
  await app.completeDays(13, [1, 0, 0, 0]);
  await app.pressButton('Streak 3');

  await expect(app.getFigure('Best streak 12')).toBeVisible();
  await expect(app.getFigure('15 of 16 days clean')).toBeVisible();
});

test('a price change applies to savings from that day on', async ({ app }) => {
  await app.openScenario('plan=cold&baseline=3&days=10&cans=0');
  await app.openTab('Me');
  await app.pressButton(/^Quiz answers/);
  await app.getField('Price per can').fill('3.00');
  await app.pressButton('Save');
  await app.openTab('Today');
  await app.completeDays(11, Array(10).fill(0));
  await app.pressButton('Streak 20');

  await expect(app.getFigure('$165 saved')).toBeVisible();
});

test('a milestone is celebrated once', async ({ app, page }) => {
  await app.openScenario('plan=cold&baseline=1&days=6&cans=0');
  await app.completeDays(7, [0]);
  await expect(app.getHeading('Milestone: A clean week')).toBeVisible();
  // Commits run in order, so this one ensures that the milestone's has finished.
  await app.logCan({ drink: 'green tea' });
  await page.reload();

  await expect(app.getButton('Streak 7')).toBeVisible();
  await expect(app.getHeading(/^Milestone/)).toBeHidden();
});

test('a milestone waits until roll call is answered', async ({ app }) => {
  await app.openScenario('plan=cold&baseline=1&days=2&cans=0');
  await app.pressDevButton('+1 week');
  await expect(app.getHeading('Held the line, or slipped?')).toBeVisible();
  await expect(app.getHeading(/^Milestone/)).toBeHidden();
  await app.pressButton('Held the line');

  await expect(app.getHeading('Milestone: A clean week')).toBeVisible();
});

test('a calendar day opens its logs', async ({ app }) => {
  await app.openScenario('plan=steady&days=11&cans=2');
  await app.pressButton('Streak 11');
  await app.pressButton('Sat, January 2: Clean');

  await expect(app.getListItems('Logs')).toHaveText([/8:00\sAM/, /4:00\sPM/]);
});

test('the danger hour offers a reminder 15 minutes ahead', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=1&days=8&cans=2');
  await app.pressButton('Streak 0');
  await app.getSwitch('Remind me 15 minutes ahead').click();

  await app.expectFakeOutput('Scheduled reminders', /dangerHour 15:45/);
});

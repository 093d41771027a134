import { expect, test } from './support/app';

test('cutting the tail 7 days out makes the target 0 from that date', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=3&days=35&cans=0');
  await app.openTab('Plan');
  await app.pressButton('Cut the tail');
  await expect(app.getText('In 7 days.')).toBeVisible();
  await app.pressButton('Accept');
  await expect(app.getHeading('Tail cut')).toBeVisible();
  await app.openTab('Today');

  await app.advanceClockTo('2027-01-14T23:58:00-05:00');
  await expect(app.getHeading('Day 42')).toBeVisible();
  await expect(app.getFigure('0 of 0.5 cans')).toBeVisible();
  await app.advanceClockTo('2027-01-15T00:01:00-05:00');
  await expect(app.getFigure('0 of 0 cans')).toBeVisible();
});

test('switching plans keeps the streak', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.openTab('Plan');
  await app.pressButton('Switch plan');
  await app.getRadio('Cold turkey').click();
  await app.pressButton('Start this plan');
  await app.openTab('Today');

  await expect(app.getFigure('0 of 0 cans')).toBeVisible();
  await expect(app.getButton('Streak 11')).toBeVisible();
});

test('a new taper starts from the mean of the last week', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=6&days=11&cans=2');
  await app.openTab('Plan');
  await app.pressButton('Switch plan');

  await expect(app.getField('Cans per day to start from')).toHaveValue('2');
});

test('a switch on a day with a can starts tomorrow', async ({ app }) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.logCan();
  await app.openTab('Plan');
  await app.pressButton('Switch plan');
  await app.pressButton('Start this plan');

  await expect(app.getText('This plan starts Sat, Jan 9.')).toBeVisible();
});

test('switching plans without a subscription opens the paywall', async ({ app }) => {
  await app.openScenario('plan=steady&access=expired');
  await app.openTab('Plan');
  await app.pressButton('Switch plan');

  await expect(app.getButton('Subscribe')).toBeVisible();
});

test('a whole quit: a hold, a week away, the floor, the tail and done', async ({ app, page }) => {
  await app.openNewInstall();
  await app.answerQuiz({ cans: '3' });
  await app.pressButton('Choose your quit');
  await app.getRadio('Hard').click();
  await app.pressButton('Start my quit');
  await app.pressButton('Start trial');

  await test.step('a bad second week is held', async () => {
    await app.completeDays(1, [3, 3, 2, 2, 2, 2, 2]);
    await app.completeDays(8, [3, 3, 3, 2, 1, 1, 1]);
    await app.openTab('Plan');
    await expect(app.getListItems('Weekly steps').nth(1)).toHaveText(
      /^Week 2.*Held: 3 or more days/,
    );
    await expect(app.getFigure(/^Half a can a day on Fri, February 5/)).toBeVisible();
    await app.openTab('Today');
  });

  await test.step('a week away ends in roll call', async () => {
    await page.clock.fastForward(8 * 24 * 60 * 60 * 1000);
    await app.pressButton('Slipped');
    await page.getByRole('checkbox', { name: 'Sun, January 24' }).click();
    await app.pressButton('Save');
    await expect(app.getButton('Streak 5')).toBeVisible();
  });

  await test.step('at the floor, the tail is cut', async () => {
    await app.completeDays(23, [1, 1, 1, 1, 0, 0]);
    await app.openTab('Plan');
    await app.pressButton('Cut the tail');
    for (let index = 0; index < 6; index += 1) await app.pressButton('Earlier stop date');
    await app.pressButton('Accept');
    await app.openTab('Today');
  });

  await test.step('14 clean days at zero finish the taper', async () => {
    await app.completeDays(29, Array(15).fill(0));
    await expect(app.getHeading('Milestone: Taper finished')).toBeVisible();
    await expect(app.getButton('Streak 26')).toBeVisible();
    await app.openTab('Plan');
    await expect(app.getHeading('Taper done')).toBeVisible();
  });
});

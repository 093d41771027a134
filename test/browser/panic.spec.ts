import { expect, test } from './support/app';

test.beforeEach(async ({ app, page }) => {
  await app.openScenario('plan=cold&days=3&cans=0&access=expired');
  await app.pressButton('Panic');
  await expect(page.getByRole('timer')).toBeVisible();
});

test('No after the ten minutes saves the craving and opens the Log sheet', async ({
  app,
  page,
}) => {
  await page.clock.fastForward('10:00');
  await expect(app.getHeading('Did you hold?')).toBeVisible();
  await app.pressButton('No');
  await expect(page.getByRole('dialog', { name: 'Log a can' })).toBeVisible();
  await page.reload();
  await app.pressButton('Streak 3');

  await expect(app.getFigure('0 of 1 cravings held')).toBeVisible();
});

test('Next shows another move', async ({ app, page }) => {
  const moveTitle = page.getByRole('status').getByRole('heading');
  const firstTitle = await moveTitle.textContent();
  await app.pressButton('Next');

  await expect(moveTitle).not.toHaveText(firstTitle!);
});

test('the countdown resumes after a reload', async ({ page }) => {
  await page.clock.fastForward('04:00');
  await expect(page.getByRole('timer')).toHaveText(/^5:/);
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^5:/);
});

test('an unanswered Panic lapses after 3 hours and saves nothing', async ({ app, page }) => {
  await page.clock.fastForward('03:01:00');
  await app.pressButton('Streak 3');

  await expect(app.getText('None recorded yet.')).toBeVisible();
});

test('two failed cravings in a day keep their own triggers', async ({ app }) => {
  for (const trigger of ['Stress', 'Bored']) {
    await app.pressButton('Done');
    await app.pressButton('No');
    await app.getRadio(trigger).click();
    await app.pressButton('Close');
    await app.pressButton('Panic');
  }
  await app.pressButton('Close');
  await app.pressButton('Streak 3');

  await expect(app.getFigure('0 of 2 cravings held')).toBeVisible();
  await expect(app.getText(/^(Stress|Bored)$/)).toHaveCount(2);
});

test('a move that held shows its record the next time', async ({ app }) => {
  await app.pressButton('Done');
  await app.pressButton('Yes');
  await app.pressButton('Back to it');
  await app.pressButton('Panic');

  await expect(app.getText('you held 1 of 1 time with this one')).toBeVisible();
});

test('every tab has the Panic button', async ({ app }) => {
  await app.pressButton('Close');

  for (const tabName of ['Plan', 'Coach', 'Lessons', 'Me', 'Today']) {
    await app.openTab(tabName);
    await expect(app.getButton('Panic')).toBeVisible();
  }
});

test('a second tap at the position of Done does not answer the question', async ({ app, page }) => {
  const box = (await app.getButton('Done').boundingBox())!;
  await app.pressButton('Done');
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await app.pressButton('Return to the timer');

  await expect(page.getByRole('timer')).toBeVisible();
});

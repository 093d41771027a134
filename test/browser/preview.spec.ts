import { expect, test } from './support/app';

test('a scenario loads by address, and its query is dropped', async ({ app, page }) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2&access=active');

  await expect(app.getHeading('Day 12')).toBeVisible();
  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a scenario replaces the one before it', async ({ app, page }) => {
  await app.openScenario('plan=steady&days=11&cans=2');
  await page.goto('/?plan=cold&days=3');

  await expect(app.getButton('Streak 3')).toBeVisible();
});

test('an invalid scenario names its parameter and changes nothing', async ({ app, page }) => {
  await app.openScenario('plan=cold&days=3');
  await page.goto('/?plan=warm');
  await expect(app.getHeading(/^Bad scenario parameter "plan"/)).toBeVisible();
  await page.getByRole('link', { name: 'Open the preview' }).click();

  await expect(app.getButton('Streak 3')).toBeVisible();
});

test('a second tab says that the preview is already open', async ({ app, context }) => {
  await app.openScenario('plan=cold');
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Already open in another tab.')).toBeVisible();
});

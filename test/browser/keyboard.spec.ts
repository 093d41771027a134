import type { Locator } from '@playwright/test';
import { expect, test } from './support/app';

const MAX_TAB_COUNT = 80;

async function focusByTab(target: Locator) {
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} is not reachable within ${MAX_TAB_COUNT} presses of Tab`);
}

async function pressByKeyboard(target: Locator) {
  await focusByTab(target);
  await target.page().keyboard.press('Enter');
}

test('the quit runs from the quiz to Cut the tail by keyboard alone', async ({ app, page }) => {
  const answers = {
    'Cans per day': '1',
    'Search drinks': 'red bull',
    'Price per can': '2',
    'Usual time of the last can': '0400P',
    'Hours slept': '8',
    'Wrecked mornings per week': '2',
  };
  await app.openNewInstall();
  await pressByKeyboard(app.getButton('Get my Crash Score'));
  for (const [label, text] of Object.entries(answers)) {
    await focusByTab(app.getField(label));
    await page.keyboard.type(text);
    await pressByKeyboard(app.getButton('Next'));
  }
  for (const name of ['Choose your quit', 'Start my quit', 'Start trial', 'Log a can', 'Save']) {
    await pressByKeyboard(app.getButton(name));
  }
  await expect(app.getFigure('80 mg now')).toBeVisible();

  await app.advanceClockTo('2027-01-15T09:00:00-05:00');
  for (const name of ['Held the line', 'Panic', 'Done', 'Yes', 'Back to it']) {
    await pressByKeyboard(app.getButton(name));
  }
  await pressByKeyboard(page.getByRole('tab', { name: 'Plan' }));
  await pressByKeyboard(app.getButton('Cut the tail'));
  await pressByKeyboard(app.getButton('Accept'));

  await expect(app.getHeading('Tail cut')).toBeVisible();
});

test('Get help opens by keyboard', async ({ app, page }) => {
  await app.openScenario('plan=cold');
  await pressByKeyboard(page.getByRole('link', { name: 'Chest pain or racing heart?' }));

  await expect(app.getHeading('Get help')).toBeVisible();
});

test('Enter sends a chat message', async ({ app, page }) => {
  await app.openScenario('plan=cold&days=3');
  await pressByKeyboard(page.getByRole('tab', { name: 'Coach' }));
  await focusByTab(app.getField('Message'));
  await page.keyboard.type('what is my streak\n');

  await expect(app.getReplies()).toContainText('3');
});

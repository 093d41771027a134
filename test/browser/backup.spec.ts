import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.openTab('Me');
});

test('a backup restored on Welcome after Delete all lasts', async ({ app, page }) => {
  const backupPath = await app.downloadFile(/^Export backup/);
  await app.pressButton('Delete all data');
  await app.pressButton('Delete all');
  await expect(app.getButton('Get my Crash Score')).toBeVisible();
  await app.pickBackup(backupPath);
  await expect(app.getText('Adds 22 logs')).toBeVisible();
  await app.pressButton('Restore');
  await expect(app.getHeading('Day 12')).toBeVisible();
  await page.reload();
  await app.pressButton('Streak 11');

  await expect(app.getFigure('11 cans avoided')).toBeVisible();
});

test('restoring a backup that is already here adds nothing', async ({ app }) => {
  await app.pickBackup(await app.downloadFile(/^Export backup/));

  await expect(app.getText('Nothing to add.')).toBeVisible();
});

test('a truncated backup is refused with its cause', async ({ app, page }) => {
  const backup = readFileSync(await app.downloadFile(/^Export backup/));
  await app.pickBackup({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: backup.subarray(0, 900),
  });

  await expect(page.getByRole('alert')).toHaveText(/cut off/);
});

test('the CSV has a header and a row for each log', async ({ app }) => {
  const csv = readFileSync(await app.downloadFile(/^Export logs as CSV/), 'utf8');

  expect(csv.trim().split('\n')).toHaveLength(1 + 22);
});

test('cancelling Delete all deletes nothing', async ({ app, page }) => {
  await app.pressButton('Delete all data');
  await app.pressButton('Cancel');
  await page.reload();

  await expect(app.getButton('Streak 11')).toBeVisible();
});

test('a screen that throws offers an export and a way back', async ({ app }) => {
  await app.setBehavior('Time picker', 'throws');
  await app.pressButton(/^Reminder times/);
  const backup = readFileSync(await app.downloadFile(/^Export backup/), 'utf8');
  await app.pressButton('Try again');

  expect(backup).toContain('Monster Original');
  await expect(app.getHeading('Day 12')).toBeVisible();
});

test('when a backup meets a newer quit, the older one is the default choice', async ({
  app,
  page,
}) => {
  const backupPath = await app.downloadFile(/^Export backup/);
  await page.goto('/?plan=cold&days=2');
  await app.openTab('Me');
  await app.pickBackup(backupPath);
  await app.pressButton('Restore');
  await app.openTab('Today');
  await app.pressButton('Keep this quit');

  await expect(app.getButton('Keep this quit')).toBeHidden();
  await expect(app.getHeading('Day 12')).toBeVisible();
});

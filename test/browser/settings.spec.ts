import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.openScenario('plan=steady&baseline=3&days=0');
  await app.openTab('Me');
});

test('refusing the health permission turns sync back off, and logging still works', async ({
  app,
  page,
}) => {
  await app.setBehavior('Health store', 'refused');
  await app.getSwitch('Health sync').click();
  await expect(page.getByRole('alert')).toHaveText('Allow in Settings to sync.');
  await expect(app.getSwitch('Health sync')).not.toBeChecked();
  await app.openTab('Today');
  await app.pressButton('Log my usual');

  await expect(app.getFigure('1 of 3 cans')).toBeVisible();
});

test('the health sample follows a swipe and its Undo', async ({ app }) => {
  await app.getSwitch('Health sync').click();
  await app.openTab('Today');
  await app.pressButton('Log my usual');
  await app.expectFakeOutput('Health samples', '1 (160 mg)');
  await app.swipeFirstLog();
  await app.expectFakeOutput('Health samples', '0 (0 mg)');
  await app.pressButton('Undo');

  await app.expectFakeOutput('Health samples', '1 (160 mg)');
});

test('a half-life typed with a decimal comma is accepted', async ({ app }) => {
  await app.pressButton(/^Caffeine half-life/);
  await app.getField('Half-life in hours').fill('5,5');
  await app.pressButton('Save');

  await expect(app.getButton('Caffeine half-life 5.5 h')).toBeVisible();
});

test('refused notifications are reported as blocked', async ({ app, page }) => {
  await app.setBehavior('Notifications', 'refused');
  await app.getSwitch('Daily reminders').click();

  await expect(page.getByRole('alert')).toHaveText(/blocked\. Allow notifications .* in Settings/);
});

test('changing a reminder time replaces the old one', async ({ app }) => {
  await app.getSwitch('Daily reminders').click();
  await app.pressButton(/^Reminder times/);
  await app.getField('Day close').fill('22:30');
  await app.pressButton('Save');

  await app.expectFakeOutput('Scheduled reminders', 'checkIn 14:00, dayClose 22:30');
});

test('without an iCloud account, data is stored on this device only', async ({ app }) => {
  await app.setBehavior('iCloud', 'noAccount');
  await app.getSwitch('iCloud sync').click();

  await expect(app.getText('Stored on this device only. Sign in to iCloud')).toBeVisible();
});

test('changes made offline wait, and sync without a tap once iCloud is back', async ({ app }) => {
  await app.setBehavior('iCloud', 'offline');
  await app.getSwitch('iCloud sync').click();
  await expect(app.getText('2 changes waiting.')).toBeVisible();
  await app.setBehavior('iCloud', 'online');

  await expect(app.getText(/^Last synced/)).toBeVisible();
});

test('another iCloud account gets no data until the user agrees', async ({ app }) => {
  await app.getSwitch('iCloud sync').click();
  await expect(app.getText(/^Last synced/)).toBeVisible();
  await app.pressDevButton('Switch iCloud account');
  await expect(app.getButton('Upload it to iCloud')).toBeVisible();
  await app.expectFakeOutput('iCloud records', '0');
  await app.pressButton('Upload it to iCloud');

  await expect(app.getText(/^Last synced/)).toBeVisible();
});

test('editing a custom drink leaves its logs as they were', async ({ app }) => {
  await app.openTab('Today');
  await app.pressButton('Log a can');
  await app.addCustomDrink('Garage Special', '200');
  await app.pressButton('Save');
  await app.openTab('Me');
  await app.pressButton(/^Custom drinks/);
  await app.pressButton(/^Garage Special/);
  await app.getField('Caffeine in mg').fill('90');
  await app.pressButton('Save drink');
  await expect(app.getListItems('Your drinks')).toHaveText([/90 mg/]);
  await app.pressButton('Close');
  await app.openTab('Today');

  await expect(app.getListItems('Today’s logs')).toHaveText([/200 mg/]);
});

test('the currency can be changed', async ({ app }) => {
  await app.pressButton(/^Quiz answers/);
  await app.getField('Currency').fill('gbp');
  await app.pressButton('Save');
  await app.pressButton(/^Progress/);

  await expect(app.getFigure('£0 saved')).toBeVisible();
});

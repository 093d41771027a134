import { expect, test, type AppDriver } from './support/app';

const BANNER = 'Full coach needs a supported device.';

/** Returns the URLs that the page requests from now on. */
async function disconnectNetwork({ page }: AppDriver) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  return requestedUrls;
}

test.describe('with a subscription', () => {
  test.beforeEach(({ app }) => app.openScenario('plan=steady&baseline=3&days=11&cans=2'));

  test('the reply bank answers offline, without a request', async ({ app }) => {
    const requestedUrls = await disconnectNetwork(app);
    await app.openTab('Coach');
    await app.sendMessage('i really want a can right now');

    await expect(app.getReplies()).toHaveCount(1);
    await expect(app.getText(BANNER)).toBeVisible();
    expect(requestedUrls).toEqual([]);
  });

  test('the model answers offline, without a request', async ({ app }) => {
    await app.setBehavior('Language model', 'available');
    const requestedUrls = await disconnectNetwork(app);
    await app.openTab('Coach');
    await app.sendMessage('i really want a can right now');

    await expect(app.getReplies()).toHaveCount(1);
    await expect(app.getText(BANNER)).toBeHidden();
    expect(requestedUrls).toEqual([]);
  });

  test('a question about money is answered from the app’s figures', async ({ app }) => {
    await app.setBehavior('Language model', 'available');
    await app.openTab('Coach');
    await app.sendMessage('how much money have I saved?');

    await expect(app.getReplies()).toContainText('$27.50');
  });

  test('chest pain gets medical advice and a way to Get help', async ({ app }) => {
    await app.openTab('Coach');
    await app.sendMessage('I have chest pain');
    await expect(app.getReplies()).toContainText('medical help');
    await app.pressButton('Get help');

    await expect(app.getButton('Call 911')).toBeVisible();
  });

  test('a starter sends a message', async ({ app }) => {
    await app.openTab('Coach');
    await app.pressButton('How much caffeine is in me?');

    await expect(app.getReplies()).toContainText(/\d+ mg/);
  });

  test('the conversation survives a reload', async ({ app, page }) => {
    await app.openTab('Coach');
    await app.sendMessage('my head hurts');
    await page.reload();
    await app.openTab('Coach');

    await expect(page.getByRole('article', { name: 'You' })).toHaveText('my head hurts');
  });

  test('a message over 2,000 characters is refused and kept', async ({ app, page }) => {
    await app.openTab('Coach');
    await app.getField('Message').fill('a'.repeat(2001));
    await app.pressButton('Send');

    await expect(page.getByRole('alert')).toHaveText(/The limit is 2,000/);
    await expect(app.getField('Message')).toHaveValue('a'.repeat(2001));
  });

  test('a message that cannot be saved returns to the field', async ({ app, page }) => {
    await app.openTab('Coach');
    await app.setBehavior('Database', 'diskFull');
    await app.getField('Message').fill('what is my streak');
    await app.pressButton('Send');

    await expect(page.getByRole('alert')).toHaveText(/Couldn’t save/);
    await expect(app.getField('Message')).toHaveValue('what is my streak');
  });

  test('the lesson that Today points to gets a read mark', async ({ app }) => {
    await app.pressButton(/Next lesson/);
    await app.pressButton('Back');
    await app.openTab('Lessons');

    await expect(app.getButton(/^Lesson 1: .*, read$/)).toBeVisible();
  });
});

test.describe('after the trial has expired', () => {
  test.beforeEach(({ app }) => app.openScenario('plan=steady&baseline=3&days=4&access=expired'));

  test('Coach shows the paywall, and Today still works', async ({ app }) => {
    await app.openTab('Coach');
    await expect(app.getButton('Subscribe')).toBeVisible();
    await app.pressButton('Continue without subscribing');
    await app.pressButton('Log my usual');

    await expect(app.getFigure('1 of 3 cans')).toBeVisible();
  });

  test('subscribing opens the coach', async ({ app }) => {
    await app.openTab('Coach');
    await app.pressButton('Subscribe');

    await expect(app.getField('Message')).toBeVisible();
  });

  test('the third lesson is free and the fourth is locked', async ({ app }) => {
    await app.openTab('Lessons');
    await app.pressButton(/^Lesson 3:/);
    await expect(app.getHeading('Your order for today')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton(/^Lesson 4:/);

    await expect(app.getButton('Subscribe')).toBeVisible();
  });

  test('Get help dials the poison line', async ({ app, page }) => {
    await page.getByRole('link', { name: 'Chest pain or racing heart?' }).click();
    await app.pressButton(/^Call 1-800-222-1222/);

    await app.expectFakeOutput('Last opened link', 'tel:18002221222');
  });
});

test.describe('in a region without checked numbers', () => {
  test.use({ locale: 'en-KE' });

  test('Get help guesses no number', async ({ app, page }) => {
    await app.openScenario('plan=cold');
    await page.getByRole('link', { name: 'Chest pain or racing heart?' }).click();

    await expect(app.getText(/Call your local emergency number now/)).toBeVisible();
    await expect(app.getButton(/^Call/)).toHaveCount(0);
  });
});

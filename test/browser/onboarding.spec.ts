import { expect, test, type AppDriver } from './support/app';

async function openPaywall(app: AppDriver, storeBehavior = 'renews') {
  await app.setBehavior('Store', storeBehavior);
  await app.answerQuiz();
  await app.pressButton('Choose your quit');
  await app.pressButton('Start my quit');
}

test.beforeEach(({ app }) => app.openNewInstall());

test('the Crash Score shows the yearly cost and the score', async ({ app }) => {
  await app.answerQuiz({
    cans: '4',
    price: '2.50',
    lastCanTime: '16:00',
    sleepHours: '6',
    mornings: '5',
  });

  await expect(app.getFigure('Crash Score 78 out of 100')).toBeVisible();
  await expect(app.getListItems('What the habit costs')).toContainText([
    '$3,650 a year',
    '640 mg a day',
    '111 mg',
  ]);
});

for (const price of ['2,50', ' 2.50 ', '$2.50']) {
  test(`a price typed as "${price}" costs 3,650 a year`, async ({ app }) => {
    await app.answerQuiz({ price });

    await expect(app.getText('$3,650 a year')).toBeVisible();
  });
}

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('money is in yen', async ({ app }) => {
    await app.answerQuiz({ cans: '2', price: '210' });

    await expect(app.getText(/[¥￥]153,300 a year/)).toBeVisible();
  });
});

test('an invalid answer gets a message and stays in its field', async ({ app, page }) => {
  await app.pressButton('Get my Crash Score');
  await app.getField('Cans per day').fill('25');
  await app.pressButton('Next');

  await expect(page.getByRole('alert')).toHaveText(/0 to 20 cans/);
  await expect(app.getField('Cans per day')).toHaveValue('25');
});

test('going back a question keeps its answer', async ({ app }) => {
  await app.pressButton('Get my Crash Score');
  await app.getField('Cans per day').fill('3');
  await app.pressButton('Next');
  await app.pressButton('Back');

  await expect(app.getField('Cans per day')).toHaveValue('3');
});

test('a steady taper from 3 cans previews 6 steps and a floor in 5 weeks', async ({ app }) => {
  await app.answerQuiz({ cans: '3' });
  await app.pressButton('Choose your quit');

  await expect(app.getListItems('Weekly steps')).toHaveText([
    /3 cans$/,
    /2\.5 cans$/,
    /2 cans$/,
    /1\.5 cans$/,
    /1 can$/,
    /0\.5 can$/,
  ]);
  await expect(app.getFigure('Half a can a day on Fri, February 12 in 35 days')).toBeVisible();
});

test('a baseline of 0 is offered cold turkey only', async ({ app, page }) => {
  await app.answerQuiz({ cans: '0' });
  await app.pressButton('Choose your quit');

  await expect(page.getByRole('radio')).toHaveText([/^Cold turkey/]);
});

test('moving the start of cold turkey moves the forecast of the worst days', async ({ app }) => {
  await app.answerQuiz();
  await app.pressButton('Choose your quit');
  await app.getRadio('Cold turkey').click();
  await app.pressButton('Later start date');
  await app.pressButton('Later start date');

  await expect(app.getText('Sun, Jan 10 to Mon, Jan 11')).toBeVisible();
});

test('a new quit and its first log survive a reload', async ({ app, page }) => {
  await openPaywall(app);
  await app.pressButton('Start trial');
  await app.pressButton('Log my usual');
  await expect(app.getFigure('1 of 4 cans')).toBeVisible();
  await page.reload();

  await expect(app.getHeading('Day 1')).toBeVisible();
  await expect(app.getButton('Streak 0')).toBeVisible();
  await expect(app.getFigure('1 of 4 cans')).toBeVisible();
});

test('an unreachable store keeps the user on the paywall', async ({ app, page }) => {
  await openPaywall(app, 'unreachable');

  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again');
  await expect(app.getButton('Continue without subscribing')).toBeVisible();
});

test('the quit is saved before the paywall', async ({ app, page }) => {
  await openPaywall(app);
  await expect(app.getButton('Start trial')).toBeVisible();
  await page.reload();
  await app.pressButton('Continue without subscribing');

  await expect(app.getFigure('0 of 4 cans')).toBeVisible();
});

test('a refused purchase shows the message of the store', async ({ app, page }) => {
  await openPaywall(app, 'purchaseRefused');
  await app.pressButton('Start trial');

  await expect(page.getByRole('alert')).toHaveText('Your payment method was declined.');
});

test('a pending purchase unlocks once it is approved', async ({ app, page }) => {
  await openPaywall(app, 'purchasePending');
  await app.pressButton('Start trial');
  await expect(app.getText('Your purchase is pending')).toBeVisible();
  await page.clock.fastForward('01:05');

  await expect(app.getHeading('Day 1')).toBeVisible();
});

test('a user who is not eligible is offered no trial', async ({ app }) => {
  await openPaywall(app, 'trialIneligible');

  await expect(app.getButton('Subscribe')).toBeVisible();
  await expect(app.getText(/trial/)).toHaveCount(0);
});

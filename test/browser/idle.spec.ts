import { expect, test } from './support/app';

/** Runs in the page. Records the second of each DOM change, timer and animation frame request. */
function recordActivity() {
  const activeSeconds = new Set<number>();
  const recordSecond = () => activeSeconds.add(Math.floor(Date.now() / 1000));
  const changes = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver(recordSecond).observe(document.body, changes);
  for (const name of ['setTimeout', 'requestAnimationFrame']) {
    const schedule = window[name];
    window[name] = (...args) => {
      recordSecond();
      return schedule(...args);
    };
  }
  return activeSeconds;
}

test.beforeEach(async ({ app, page }) => {
  await app.openScenario('plan=steady&days=11&cans=2');
  await app.logCan();
  await page.clock.runFor('00:15');
});

test('an idle Today is active once a minute', async ({ page }) => {
  const activeSeconds = await page.evaluateHandle(recordActivity);
  await page.clock.runFor('03:00');

  expect(await activeSeconds.evaluate((seconds) => seconds.size)).toBe(3);
});

test('nothing runs in the background', async ({ page }) => {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const activeSeconds = await page.evaluateHandle(recordActivity);
  await page.clock.runFor('10:00');

  expect(await activeSeconds.evaluate((seconds) => seconds.size)).toBe(0);
});

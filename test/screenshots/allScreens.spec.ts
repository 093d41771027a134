import { test } from '../browser/support/app';
import { TOURS } from '../browser/support/tours';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['dark', 'light'] as const) {
    test.describe(`${sizeName} ${colorScheme}`, () => {
      test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(`captures the ${tourName} screens`, async ({ app, page }) => {
          await runTour(app, async (name) => {
            await page.screenshot({ path: `screenshots/${sizeName}-${colorScheme}/${name}.png` });
          });
        });
      }
    });
  }
}

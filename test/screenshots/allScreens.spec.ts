import { writeFileSync } from 'node:fs';
import { test } from '../browser/support/app';
import { TOURS } from '../browser/support/tours';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const DEV_PANEL_HEIGHT = 24;
const README_IMAGES = [
  'phone-dark/crash-score',
  'phone-dark/today',
  'phone-dark/plan',
  'phone-dark/panic',
  'phone-light/coach',
  'tablet-light/progress',
];

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['dark', 'light'] as const) {
    test.describe(`${sizeName} ${colorScheme}`, () => {
      test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(`captures the ${tourName} screens`, async ({ app, page }) => {
          await runTour(app, async (name) => {
            const imageId = `${sizeName}-${colorScheme}/${name}`;
            const clip = { ...viewport, x: 0, y: DEV_PANEL_HEIGHT };
            const image = await page.screenshot({ path: `screenshots/${imageId}.png`, clip });
            if (README_IMAGES.includes(imageId)) writeFileSync(`docs/images/${name}.png`, image);
          });
        });
      }
    });
  }
}

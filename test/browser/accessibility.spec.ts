import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from './support/app';
import { TOURS } from './support/tours';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TEXT_COLORS = { light: 'rgb(23, 26, 19)', dark: 'rgb(243, 241, 231)' };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (color) => document.querySelector(`[dir][style^="color: ${color}"]`),
    TEXT_COLORS[colorScheme],
  );
}

function findViolations(page: Page) {
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, WCAG_22_AA_TAGS);
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} pt`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`the ${tourName} screens have no axe violation in either theme`, async ({
        app,
        page,
      }) => {
        await page.addInitScript(axe.source);
        await runTour(app, async (screenName) => {
          for (const colorScheme of ['dark', 'light'] as const) {
            await applyColorScheme(page, colorScheme);
            expect.soft(await findViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
          }
        });
      });
    }
  });
}

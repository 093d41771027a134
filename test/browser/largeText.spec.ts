import { expect, test } from './support/app';

const LONG_NAME = 'Mega Ultra Hyper Watermelon Lemonade Max';

/** A browser has no system text size, so this doubles every font size and line height in the CSS. */
function doubleTextSize() {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule) || rule.selectorText.includes('dev-panel')) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * 2}px`);
    }
  }
}

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app, page }) => {
  await app.openScenario('plan=cold&days=3');
  await page.evaluate(doubleTextSize);
});

test('a drink with a 40-character name can be added and saved', async ({ app }) => {
  await app.pressButton('Log a can');
  await app.addCustomDrink(LONG_NAME);
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  await app.pressButton('Save');

  await expect(app.getListItems('Today’s logs')).toContainText([LONG_NAME]);
  await expect(app.getButton('Panic')).toBeInViewport({ ratio: 1 });
});

test('Panic can be answered', async ({ app }) => {
  await app.pressButton('Panic');
  await app.pressButton('Done');

  await expect(app.getButton('Yes')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('No')).toBeInViewport({ ratio: 1 });
});

import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getLaunchOptions } from '../../test/browser/support/chromium';

const YELLOW = '#FFD23F';
const DARK = '#11130F';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's height as a fraction of `sizePx`. */
  logoScale: number;
  color: string;
  background?: string;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.72, color: YELLOW, background: DARK },
  // Android guarantees only a central circle whose diameter is 61% of the image.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.46, color: YELLOW },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, color: '#FFFFFF' },
  { fileName: 'splash-dark.png', sizePx: 1024, logoScale: 0.9, color: YELLOW },
  { fileName: 'splash-light.png', sizePx: 1024, logoScale: 0.9, color: DARK },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, sizePx, logoScale, color, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; }
        body { color: ${color}; background: ${background}; }
        svg { width: ${Math.round(sizePx * logoScale)}px; }
      </style>
      ${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

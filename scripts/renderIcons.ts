// Renders the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../dev/node/chromium';

const BACKGROUND = 'background: linear-gradient(#123B7A, #0B2A5B)';
/** Android masks an adaptive icon to its central two thirds. */
const SAFE_ZONE = 'transform: scale(0.72)';

const ICONS = [
  { fileName: 'icon.png', size: 1024, css: BACKGROUND },
  { fileName: 'brand-mark.png', size: 288, css: BACKGROUND },
  { fileName: 'splash-icon.png', size: 1024, css: '' },
  { fileName: 'adaptive-icon.png', size: 1024, css: SAFE_ZONE },
  { fileName: 'monochrome-icon.png', size: 1024, css: `${SAFE_ZONE}; filter: brightness(0)` },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; ${css} }</style>${mark}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

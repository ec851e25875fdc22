// Renders the app's icons and splash image from mobile/assets/logo.svg.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium, ROOT_DIRECTORY } from './environment';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets');
const GRADIENT = 'background: linear-gradient(150deg, #F97316, #D1430B 55%, #B5370A)';

const ICONS = [
  { name: 'icon', size: 1024, logoScale: 0.9, style: GRADIENT },
  // A launcher may crop everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, logoScale: 0.62, style: '' },
  { name: 'notification-icon', size: 96, logoScale: 1.2, style: '' },
  { name: 'splash-icon', size: 512, logoScale: 0.8, style: `${GRADIENT}; border-radius: 50%` },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, logoScale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<div style="position: fixed; inset: 0; overflow: hidden; ${style}">
        <div style="scale: ${logoScale}; line-height: 0">${logo}</div>
      </div>`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();

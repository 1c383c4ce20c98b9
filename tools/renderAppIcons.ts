/** Renders the app icons and the splash image from the mascot. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colors, illustrationColors } from '../frontend/src/constants/theme';
import { findChromium } from './findChromium';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../frontend/assets/images');
const IMAGE_SIZE_PX = 1024;
const SQUARE_BACKGROUND = `linear-gradient(${colors.sky} 62%, ${illustrationColors.hill} 62% 72%, ${colors.sand} 72%)`;

const IMAGES = [
  { fileName: 'icon.png', mascotRatio: 0.8, background: SQUARE_BACKGROUND },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', mascotRatio: 0.52, background: null },
  { fileName: 'splash.png', mascotRatio: 0.8, background: null },
  // Android draws only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', mascotRatio: 1, background: null, filter: 'brightness(0) invert(1)' },
];

async function renderAppIcons(): Promise<void> {
  const mascotSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mascot.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { fileName, mascotRatio, background, filter = 'none' } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'}">
        <div style="width: ${mascotRatio * IMAGE_SIZE_PX}px; display: grid; filter: ${filter}">${mascotSvg}</div>
      </body>`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: !background });
  }
  await browser.close();
}

void renderAppIcons();

import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, setPreviewSettings, test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const DEFAULT_VARIANT = { name: '390', viewport: DEFAULT_VIEWPORT, textScale: 1 };

// French has the longer strings, so it gets every size.
const VARIANTS_BY_LANGUAGE = {
  en: [DEFAULT_VARIANT],
  fr: [
    DEFAULT_VARIANT,
    { name: '320', viewport: { width: 320, height: 640 }, textScale: 1 },
    { name: '320-large-text', viewport: { width: 320, height: 640 }, textScale: 1.3 },
    { name: '430', viewport: { width: 430, height: 932 }, textScale: 1 },
  ],
};

const SETTLE_FRAME_COUNT = 8;

/** Waits for the chain of onLayout callbacks that follows a resize; each link takes a frame. */
async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

async function applyVariant(page: Page, { viewport, textScale }: typeof DEFAULT_VARIANT) {
  await page.setViewportSize(viewport);
  await setPreviewSettings(page, { textScale });
  await waitForLayout(page);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Keyboard scrolling is a browser concern; a phone's screen reader scrolls by itself.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Writes screenshots/<language>-<variant>/<name>.png and fails the test on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  const language = test.info().project.use.locale?.startsWith('fr') ? 'fr' : 'en';
  for (const variant of VARIANTS_BY_LANGUAGE[language]) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${language}-${variant.name}`, `${name}.png`),
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  if (language === 'en')
    expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
}

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { setPreviewSettings } from './fixtures';
import { getButton } from './locators';

// The slope differs enough between the two positions for the app to see that the phone was handled.
export const FIRST_POSITION = { degrees: 1.5, highSideDegrees: 40 };
const SECOND_POSITION = { degrees: 1.5, highSideDegrees: 220 };

/** Lays the phone in its second position, and leaves it there while the sensor delivers a few samples. */
export async function turnPhone(page: Page) {
  await setPreviewSettings(page, { tilt: SECOND_POSITION });
  await page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, 20);
}

export function pressCalibrationButton(page: Page, t: TFunction, key: string) {
  return getButton(page, t(`spiritLevel.calibration.${key}`)).click();
}

/** Takes both readings, starting from the calibration's introduction with the phone in FIRST_POSITION. */
export async function takeBothReadings(page: Page, t: TFunction) {
  await pressCalibrationButton(page, t, 'intro.action');
  await pressCalibrationButton(page, t, 'first.action');
  await page.getByText(t('spiritLevel.calibration.second.title')).waitFor();
  await turnPhone(page);
  await pressCalibrationButton(page, t, 'second.action');
}

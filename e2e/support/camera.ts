import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses the shutter once the camera has started. Needs the setting `cameraPermission: 'granted'`. */
export function pressShutter(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('camera.shutter') }).click();
}

/** The value of the `photo` setting for a JPEG file. Such a photo has no pose. */
export async function readPhotoSetting(filePath: string) {
  return `data:image/jpeg;base64,${await readFile(filePath, 'base64')}`;
}

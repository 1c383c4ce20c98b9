import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../dev/samples');

/** Adds sample photos to the open game. */
export async function addPhotos(page: Page, t: TFunction, fileNames: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.add') }).click();
  await (await fileChooser).setFiles(fileNames.map((fileName) => path.join(SAMPLE_DIRECTORY, fileName)));
}

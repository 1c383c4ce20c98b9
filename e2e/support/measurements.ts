import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import samples from '../../dev/samples/labels.json';
import type { Vector3 } from '../../frontend/src/features/measure/geometry/types';
import type { Scene } from '../../frontend/src/features/measure/scene/types';
import { createRecord } from '../../frontend/src/features/measure/storage/measurementRecord';
import { expect } from './fixtures';
import { getButton } from './locators';

const SAMPLES_DIRECTORY = path.resolve(__dirname, '../../dev/samples');
const HOUR_MS = 60 * 60 * 1000;
const NEWEST_CREATED_AT_MS = Date.parse('2026-06-14T16:24:00Z');

export const FOUR_BOULES = 'scene-1014.jpg';
export const FIVE_BOULES = 'scene-1037.jpg';
export const EIGHT_BOULES = 'scene-1032.jpg';
export const TWELVE_BOULES = 'scene-1039.jpg';

export interface SeededMeasurement {
  sample: string;
  /** Changes the sample's true circles in place. */
  editScene?: (scene: Scene) => void;
  hasPose?: boolean;
  hasPhoto?: boolean;
}

export function getSamplePath(sample: string) {
  return path.join(SAMPLES_DIRECTORY, sample);
}

export function createSampleRecord({ sample, editScene, hasPose = true }: SeededMeasurement, ageHours = 0) {
  const { width, height, gravity, focalLength35mm, jack, boules } = getSample(sample);
  const scene: Scene = {
    jack: { ...jack, isUncertain: false },
    boules: boules.map(({ x, y, r }) => ({ x, y, r, isUncertain: false, team: null })),
    isManual: false,
  };
  editScene?.(scene);
  return createRecord(
    {
      id: randomUUID(),
      createdAt: new Date(NEWEST_CREATED_AT_MS - ageHours * HOUR_MS).toISOString(),
      photoSize: { width, height },
      pose: { gravity: hasPose ? (gravity as Vector3) : null, focalLength35mm },
    },
    scene,
  );
}

/** Stores measurements, newest first, as the app's storage stand-ins would. */
async function seedMeasurements(page: Page, measurements: SeededMeasurement[]) {
  for (const [index, measurement] of measurements.entries()) {
    const record = createSampleRecord(measurement, index * 19);
    const base64 =
      measurement.hasPhoto === false ? null : await readFile(getSamplePath(measurement.sample), 'base64');
    await page.evaluate(
      async ({ record, base64 }) => {
        localStorage.setItem(`measurement:${record.id}`, JSON.stringify(record));
        if (!base64) return;
        const cache = await caches.open('documents');
        for (const filePath of [record.photoPath, record.thumbnailPath]) {
          await cache.put(`/${filePath}`, await fetch(`data:image/jpeg;base64,${base64}`));
        }
      },
      { record, base64 },
    );
  }
}

export function listStoredFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('documents')).keys()).map(({ url }) => url));
}

export function getSavedRows(page: Page) {
  return page.getByTestId('saved-measurement');
}

/** Seeds `measurements` and opens their list. The app must show the camera's permission screen. */
export async function openSavedList(page: Page, t: TFunction, measurements: SeededMeasurement[]) {
  await seedMeasurements(page, measurements);
  await getButton(page, t('camera.savedMeasurements')).click();
}

export async function openSavedRow(page: Page, index = 0) {
  await getSavedRows(page).nth(index).getByRole('button').first().click();
  await waitForPhoto(page);
}

export async function waitForPhoto(page: Page) {
  await expect(page.getByTestId('stage').getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  // A lazy image on a hidden screen never loads, so its decode() would never settle.
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
    ),
  );
}

/** The circle on the photo whose description starts with `name`. */
export function getCircle(page: Page, name: string) {
  return page.getByTestId('stage').getByRole('button', { name: new RegExp(`^${name}( |$)`) });
}

export function getTeamRadio(page: Page, t: TFunction, rank: number, team: string) {
  return page.getByRole('radio', { name: t('measure.assignTeam', { rank, team }), exact: true });
}

/** Assigns one letter of `teams` to each boule, closest first. */
export async function assignTeams(page: Page, t: TFunction, teams: string) {
  for (const [index, team] of [...teams].entries()) await getTeamRadio(page, t, index + 1, team).click();
}

/** The centre of an element, once the layout that follows a change of mode has settled. */
export async function getCenter(locator: Locator) {
  await locator.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `from` and moves to `to`. The button stays down. */
export async function holdDrag(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
}

/** Waits for the detection, then confirms every circle that the result asks to check. */
export async function waitForVerdict(page: Page, t: TFunction) {
  const adjustButton = getButton(page, t('measure.adjust'));
  const confirmButton = getButton(page, t('measure.check.confirm'));
  await expect(adjustButton.or(confirmButton)).toBeVisible({ timeout: 60_000 });
  while (await confirmButton.isVisible()) await confirmButton.click();
  await waitForPhoto(page);
}

/** Taps the stage where it shows the point (x, y) of a sample. */
export async function tapPhoto(page: Page, { x, y }: { x: number; y: number }) {
  const photo = page.getByTestId('stage').getByTestId('photo').first();
  await getCenter(photo);
  // The photo's element is a square around the portrait sample.
  const box = await photo.boundingBox();
  const { width, height } = samples[0];
  const scale = box.height / height;
  await page.mouse.click(box.x + (x + (height - width) / 2) * scale, box.y + y * scale);
}

export function getSample(file: string) {
  return samples.find((sample) => sample.file === file);
}

export function readStoredRecords(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('measurement:'))
      .map(([, json]) => JSON.parse(json)),
  );
}

export function blockModels(page: Page) {
  return page.route(/\.tflite/, (route) => route.abort());
}

export async function readSharedImage(page: Page) {
  await page.waitForFunction(() => window.lastShare?.imageUri);
  const bytes = await page.evaluate(async () => {
    const response = await fetch(window.lastShare.imageUri);
    return [...new Uint8Array(await response.arrayBuffer())];
  });
  return Buffer.from(bytes);
}

import { readFile } from 'node:fs/promises';

import { imageSize } from 'image-size';

import { encodePhotoVariant } from '../../dev/measure/encodePhotoVariant';
import { loadSkiaInNode } from '../../dev/measure/loadSkiaInNode';
import { pressShutter } from '../support/camera';
import { API_URL, PREVIEW_URL } from '../support/environment';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  assignTeams,
  FIVE_BOULES,
  FOUR_BOULES,
  getCenter,
  getCircle,
  getSample,
  getSamplePath,
  openSavedList,
  openSavedRow,
  readSharedImage,
  readStoredRecords,
  TWELVE_BOULES,
  waitForVerdict,
} from '../support/measurements';
import { composeTiePhoto, MISSING_PHOTO, OVERSIZED_PHOTO, UNREADABLE_PHOTO } from '../support/testPhotos';

test(
  'measures four boules signed out and offline, with no request',
  { tag: '@check-1' },
  async ({ page, openApp, t }) => {
    const externalUrls = [];
    const recordUrl = (url) => {
      const { protocol, host } = new URL(url);
      if (/^(http|ws)/.test(protocol) && host !== new URL(PREVIEW_URL).host) externalUrls.push(url);
    };
    page.on('request', (request) => recordUrl(request.url()));
    page.on('websocket', (socket) => recordUrl(socket.url()));
    await openApp({ settings: { isOnline: false, photo: FOUR_BOULES } });

    await getButton(page, t('camera.allow')).click();
    await pressShutter(page, t);

    await expect(getHeading(page, t('measure.verdict.closest'))).toBeVisible({ timeout: 60_000 });
    await expect(page.getByTestId('distance-label')).toHaveText(Array(4).fill(/\d\.\d\scm$/));
    await expect(page.getByText(t('measure.badges.closest'), { exact: true })).toHaveCount(1);
    expect(externalUrls).toEqual([]);
  },
);

test('measuring makes no API request while online either', async ({ page, openApp, t }) => {
  const apiUrls = [];
  page.on('request', (request) => request.url().startsWith(API_URL) && apiUrls.push(request.url()));
  await openApp({ settings: { cameraPermission: 'granted', photo: FOUR_BOULES } });

  await pressShutter(page, t);
  await waitForVerdict(page, t);
  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();
  expect(apiUrls).toEqual([]);
});

test('reads "too close to call" for boules 3 mm apart', { tag: '@check-3' }, async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted' } });
  await setPreviewSettings(page, { photo: await composeTiePhoto(page, 3) });

  await pressShutter(page, t);
  await waitForVerdict(page, t);

  await expect(getHeading(page, t('measure.verdict.tie'))).toBeVisible();
  await expect(page.getByText(t('measure.badges.tied'), { exact: true })).toHaveCount(2);
  await expect(page.getByText(t('measure.caveats.tape'))).toBeVisible();
});

test('counts the points once teams are assigned', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, [{ sample: FIVE_BOULES }]);
  await openSavedRow(page);

  await assignTeams(page, t, 'BBA');

  await expect(getHeading(page, 'Team B scores 2')).toBeVisible();
});

test('zooms on a boule when its row is pressed', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, [{ sample: TWELVE_BOULES }]);
  await openSavedRow(page);

  await page.getByRole('listitem').first().getByRole('button').click();

  await expect.poll(async () => (await getCircle(page, 'Boule 1').boundingBox()).width).toBeGreaterThan(70);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`keeps 12 labels apart and in view at ${viewport.width} pt`, async ({ page, openApp, t }) => {
    await page.setViewportSize(viewport);
    await openApp();
    await openSavedList(page, t, [{ sample: TWELVE_BOULES }]);
    await openSavedRow(page);
    await getCenter(page.getByTestId('stage'));

    const stage = await page.getByTestId('stage').boundingBox();
    const boxes = await Promise.all(
      (await page.getByTestId('distance-label').all()).map((label) => label.boundingBox()),
    );

    const isOverlapping = (a, b) =>
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
    const isInside = (box) =>
      box.x >= stage.x &&
      box.y >= stage.y &&
      box.x + box.width <= stage.x + stage.width &&
      box.y + box.height <= stage.y + stage.height;
    expect(boxes.filter(isInside)).toHaveLength(12);
    expect(boxes.filter((box) => boxes.some((other) => other !== box && isOverlapping(box, other)))).toEqual(
      [],
    );
  });
}

test('shares the result as a JPEG with a caption under the photo', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, [{ sample: FOUR_BOULES }]);
  await openSavedRow(page);

  await getButton(page, t('measure.share.action')).click();

  const { type, width, height } = imageSize(await readSharedImage(page));
  expect({ type, width }).toEqual({ type: 'jpg', width: 1080 });
  expect(height).toBeGreaterThan(1440);
});

for (const [code, photo] of Object.entries({
  photo_missing: MISSING_PHOTO,
  photo_unreadable: UNREADABLE_PHOTO,
  photo_too_large: OVERSIZED_PHOTO,
})) {
  test(`explains ${code} and returns to the camera`, async ({ page, openApp, t }) => {
    await openApp({ settings: { cameraPermission: 'granted', photo } });

    await pressShutter(page, t);
    await expect(getHeading(page, t(`measure.errors.${code}.title`))).toBeVisible();
    await getButton(page, t('measure.retake')).click();

    await expect(getButton(page, t('camera.shutter'))).toBeVisible();
  });
}

test('measures and saves a 48 MP photo stored on its side', async ({ page, openApp, t }) => {
  test.slow();
  const scale = 4;
  const jpeg = encodePhotoVariant(await loadSkiaInNode(), await readFile(getSamplePath(FOUR_BOULES)), {
    scale,
    orientation: 6,
  });
  await page.route('**/large.jpg', (route) => route.fulfill({ body: jpeg, contentType: 'image/jpeg' }));
  await openApp({ settings: { cameraPermission: 'granted', photo: `${PREVIEW_URL}/large.jpg` } });

  await pressShutter(page, t);
  await waitForVerdict(page, t);
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();

  const [record] = await readStoredRecords(page);
  const { jack } = getSample(FOUR_BOULES);
  expect(record.photoSize).toEqual({ width: 6000, height: 8000 });
  expect(record.boules).toHaveLength(4);
  expect(Math.hypot(record.jack.x / scale - jack.x, record.jack.y / scale - jack.y)).toBeLessThan(jack.r / 4);
});

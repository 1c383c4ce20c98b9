import path from 'node:path';

import { pressShutter } from '../support/camera';
import { expect, setPreviewSettings, test } from '../support/fixtures';

const DISTANCE_PATTERN = /^\d+\.\d\scm$/;

for (const cameraPermission of ['denied', 'blocked'] as const) {
  test(`a ${cameraPermission} permission shows an explanation and a settings button @check-4`, async ({
    page,
    openApp,
    t,
  }) => {
    await openApp({ settings: { cameraPermission, isOnline: false } });

    await expect(page.getByText(t('camera.denied.message'))).toBeVisible();
    await expect(page.getByRole('button', { name: t('common.openSettings') })).toBeVisible();
    await expect(page.getByTestId('viewfinder')).toHaveCount(0);
  });
}

test('the camera starts on return from the settings @check-4', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'blocked' } });

  await page.getByRole('button', { name: t('common.openSettings') }).click();

  await expect(page.getByRole('button', { name: t('camera.shutter') })).toBeEnabled();
});

test('a fresh install reaches distances in two taps, with a known pose', async ({ page, openApp, t }) => {
  await openApp();

  await page.getByRole('button', { name: t('camera.allow') }).click();
  await pressShutter(page, t);

  await expect(page.getByText(DISTANCE_PATTERN).first()).toBeVisible();
  await expect(page.getByText(t('measure.caveats.approximate'))).toBeHidden();
});

test('without a sensor, the photo is measured as approximate', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted', sensorRateHz: 0 } });
  await expect(page.getByText(t('spiritLevel.noSensorWarning'))).toBeVisible();

  await pressShutter(page, t);

  await expect(page.getByText(t('measure.caveats.approximate'))).toBeVisible();
});

test('a photo from disk is measured as approximate', async ({ page, openApp, t }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await openApp({ settings: { cameraPermission: 'granted' } });
  await page
    .getByLabel('Photo from disk')
    .setInputFiles(path.resolve(__dirname, '../../dev/samples/scene-1014.jpg'));
  await expect(page.getByTestId('viewfinder')).toHaveAttribute('src', /^data:/);

  await pressShutter(page, t);

  await expect(page.getByText(t('measure.caveats.approximate'))).toBeVisible();
});

test('a failed capture can be repeated', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted', cameraCondition: 'captureFails' } });
  await pressShutter(page, t);
  await expect(page.getByText(t('camera.captureFailed'))).toBeVisible();

  await setPreviewSettings(page, { cameraCondition: 'working' });
  await pressShutter(page, t);

  await expect(page.getByText(DISTANCE_PATTERN).first()).toBeVisible();
});

test('the camera stops on another tab', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted' } });
  await expect(page.getByTestId('viewfinder')).toBeVisible();

  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();

  await expect(page.getByTestId('viewfinder')).toHaveCount(0);
});

test('the viewfinder keeps its 3:4 shape on a short screen', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ settings: { cameraPermission: 'granted' } });

  const { width, height } = await page.getByTestId('viewfinder').boundingBox();

  expect(width / height).toBeCloseTo(3 / 4);
});

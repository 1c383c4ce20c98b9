import type { Page } from '@playwright/test';

import { registerAccount } from '../support/accounts';
import { pressShutter } from '../support/camera';
import { captureScreen } from '../support/captureScreen';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { publishGameWithGuests, getMatchPath, GUESTS, startMatch } from '../support/matches';

const GRANTED = { cameraPermission: 'granted' } as const;

/** Drops later timeouts of half a second or more, so that a timed state lasts through every screenshot. */
function suspendTimeouts(page: Page) {
  return page.evaluate(() => {
    const nativeSetTimeout = window.setTimeout;
    window.setTimeout = (handler, delayMs = 0) => (delayMs < 500 ? nativeSetTimeout(handler, delayMs) : 0);
  });
}

test('camera permission and availability', async ({ page, openApp, t }) => {
  await openApp();
  await expect(page.getByText(t('camera.permission.title'))).toBeVisible();
  await captureScreen(page, 'camera-permission');

  await setPreviewSettings(page, { cameraPermission: 'denied' });
  await expect(page.getByText(t('camera.denied.title'))).toBeVisible();
  await captureScreen(page, 'camera-denied');

  await setPreviewSettings(page, { cameraPermission: 'blocked' });
  await expect(page.getByRole('button', { name: t('camera.allow') })).toBeHidden();
  await captureScreen(page, 'camera-blocked');

  await setPreviewSettings(page, { ...GRANTED, cameraCondition: 'missing' });
  await expect(page.getByText(t('camera.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'camera-unavailable');
});

test('spirit level', async ({ page, openApp, t }) => {
  const createTilt = (degrees: number, highSideDegrees = 0) => ({ degrees, highSideDegrees });
  const states = [
    {
      name: 'level',
      settings: { photo: 'scene-1037.jpg', tilt: createTilt(0.8) },
      text: t('spiritLevel.hints.level'),
    },
    {
      name: 'tilted',
      settings: { photo: 'scene-1014.jpg', tilt: null },
      text: t('spiritLevel.lower.bottomRight'),
    },
    { name: 'distorted', settings: { photo: 'scene-1038.jpg' }, text: t('spiritLevel.distortionWarning') },
    { name: 'upright', settings: { tilt: createTilt(80) }, text: t('spiritLevel.status.upright') },
    { name: 'screen-down', settings: { tilt: createTilt(175) }, text: t('spiritLevel.hints.screenDown') },
    { name: 'moving', settings: { tilt: null, tremor: 'shaking' }, text: t('spiritLevel.status.moving') },
    { name: 'no-sensor', settings: { sensorRateHz: 0 }, text: t('spiritLevel.noSensorWarning') },
  ] as const;

  await openApp({ settings: GRANTED });
  for (const { name, settings, text } of states) {
    await setPreviewSettings(page, settings);
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await page.getByTestId('viewfinder').evaluate((image: HTMLImageElement) => image.decode());
    await captureScreen(page, `camera-${name}`);
  }
});

test('capture in progress and failed', async ({ page, openApp, t }) => {
  await openApp({ settings: { ...GRANTED, cameraCondition: 'captureFails' } });
  await pressShutter(page, t);
  await expect(page.getByText(t('camera.captureFailed'))).toBeVisible();
  await captureScreen(page, 'camera-capture-failed');

  await setPreviewSettings(page, { cameraCondition: 'captureHangs' });
  await suspendTimeouts(page);
  await pressShutter(page, t);
  await expect(page.getByText(t('camera.capturing'))).toBeVisible();
  await captureScreen(page, 'camera-capturing');
});

test('hands-free', async ({ page, openApp, t }) => {
  await openApp({ settings: { ...GRANTED, photo: 'scene-1014.jpg' } });
  await page.getByRole('switch', { name: t('camera.torch') }).click();
  await page.getByRole('switch', { name: t('spiritLevel.handsFree.label') }).click();
  await expect(page.getByText(t('spiritLevel.handsFree.armed'))).toBeVisible();
  await captureScreen(page, 'camera-hands-free');

  await suspendTimeouts(page);
  await setPreviewSettings(page, { tilt: { degrees: 1.2, highSideDegrees: 120 } });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'camera-countdown');
});

test('camera opened from a match', async ({ page, openApp, t }) => {
  const account = await registerAccount({ displayName: 'Léa' });
  const match = await startMatch(account, await publishGameWithGuests(account, GUESTS));
  await openApp({ account, path: getMatchPath(match) });

  await page.getByRole('button', { name: t('matches.measure') }).click();
  await expect(page.getByText(t('camera.permission.title')).last()).toBeVisible();
  await captureScreen(page, 'camera-match-permission');

  await page.getByRole('button', { name: t('camera.allow') }).click();
  await expect(page.getByText(t('spiritLevel.hints.level'))).toBeVisible();
  await captureScreen(page, 'camera-match');
});

import type { Page } from '@playwright/test';

import { FIRST_POSITION, pressCalibrationButton, takeBothReadings } from '../support/calibration';
import { pressShutter } from '../support/camera';
import { expect, setPreviewSettings, test } from '../support/fixtures';

const GRANTED = { cameraPermission: 'granted' } as const;
const FLAT = { degrees: 0, highSideDegrees: 0 };

function expectPill(page: Page, text: string | RegExp) {
  return expect(page.getByTestId('level-pill')).toContainText(text);
}

async function getBubbleDirection(page: Page) {
  const dialBox = await page.getByTestId('level-dial').boundingBox();
  const bubbleBox = await page.getByTestId('level-bubble').boundingBox();
  return [bubbleBox.x - dialBox.x, bubbleBox.y - dialBox.y].map((offsetPt) =>
    Math.abs(offsetPt) < 2 ? 0 : Math.sign(offsetPt),
  );
}

test('the level is green up to 3°, and warns past 10°', async ({ page, openApp, t }) => {
  await openApp({ settings: { ...GRANTED, tilt: { ...FLAT, degrees: 3.1 } } });
  await expectPill(page, 'Tilted · 3.1°');

  await setPreviewSettings(page, { tilt: { ...FLAT, degrees: 2.9 } });
  await expectPill(page, 'Level · 2.9°');

  await setPreviewSettings(page, { tilt: { ...FLAT, degrees: 9.9 } });
  await expectPill(page, 'Tilted · 9.9°');
  await expect(page.getByText(t('spiritLevel.distortionWarning'))).toBeHidden();

  await setPreviewSettings(page, { tilt: { ...FLAT, degrees: 10.2 } });
  await expect(page.getByText(t('spiritLevel.distortionWarning'))).toBeVisible();
});

for (const sensorRateHz of [60, 5]) {
  test(`the bubble moves to the side that the hint names, at ${sensorRateHz} Hz`, async ({
    page,
    openApp,
    t,
  }) => {
    await openApp({ settings: { ...GRANTED, sensorRateHz } });

    for (const { side, highSideDegrees, expectedDirection } of [
      { side: 'top', highSideDegrees: 0, expectedDirection: [0, -1] },
      { side: 'right', highSideDegrees: 90, expectedDirection: [1, 0] },
      { side: 'bottomLeft', highSideDegrees: 225, expectedDirection: [-1, 1] },
    ]) {
      await setPreviewSettings(page, { tilt: { degrees: 6, highSideDegrees } });
      await expect(page.getByText(t(`spiritLevel.lower.${side}`))).toBeVisible();
      await expect.poll(() => getBubbleDirection(page)).toEqual(expectedDirection);
    }
  });
}

test('a flat phone is level in the hand, but not while shaking', async ({ page, openApp }) => {
  await openApp({ settings: { ...GRANTED, tilt: FLAT, tremor: 'hand' } });
  await expectPill(page, /Level · 0\.\d°/);

  await setPreviewSettings(page, { tremor: 'shaking' });

  await expectPill(page, 'Moving');
});

test('capture is allowed past the distortion warning', async ({ page, openApp, t }) => {
  await openApp({ settings: { ...GRANTED, photo: 'scene-1038.jpg' } });
  await expect(page.getByText(t('spiritLevel.distortionWarning'))).toBeVisible();

  await pressShutter(page, t);

  await expect(page.getByRole('heading', { name: t('measure.title') })).toBeVisible();
});

test('hands-free counts down once level, then captures', async ({ page, openApp, t }) => {
  await openApp({ settings: { ...GRANTED, tilt: { ...FLAT, degrees: 8 }, tremor: 'hand' } });
  await page.getByRole('switch', { name: t('spiritLevel.handsFree.label') }).click();
  await expect(page.getByText(t('spiritLevel.handsFree.armed'))).toBeVisible();

  await Promise.all([page.getByRole('timer').waitFor(), setPreviewSettings(page, { tilt: FLAT })]);

  await expect(page.getByRole('heading', { name: t('measure.title') })).toBeVisible();
});

test.describe('calibration', () => {
  test.beforeEach(async ({ page, openApp, t }) => {
    await openApp({ settings: { ...GRANTED, tilt: FLAT, sensorOffsetG: 0.06 } });
    await expectPill(page, 'Tilted · 3.4°');
    await setPreviewSettings(page, { tilt: FIRST_POSITION });
    await pressCalibrationButton(page, t, 'open');
  });

  test('removes the sensor offset, also after a restart', async ({ page, t }) => {
    await takeBothReadings(page, t);
    await page.getByRole('button', { name: t('common.done') }).click();
    await expectPill(page, 'Level · 1.5°');

    await page.reload();

    await expectPill(page, 'Level · 0.0°');
  });

  test('can be reset', async ({ page, t }) => {
    await takeBothReadings(page, t);

    await pressCalibrationButton(page, t, 'reset');
    await page.getByRole('button', { name: t('common.back') }).click();
    await setPreviewSettings(page, { tilt: FLAT });

    await expectPill(page, 'Tilted · 3.4°');
  });

  test('refuses a phone that is held in the hand', async ({ page, t }) => {
    await setPreviewSettings(page, { tremor: 'hand' });

    await pressCalibrationButton(page, t, 'intro.action');
    await pressCalibrationButton(page, t, 'first.action');

    await expect(page.getByText(t('spiritLevel.calibration.errors.moved'))).toBeVisible();
  });
});

import { FIRST_POSITION, pressCalibrationButton, takeBothReadings, turnPhone } from '../support/calibration';
import { captureScreen } from '../support/captureScreen';
import { expect, setPreviewSettings, test } from '../support/fixtures';

test('calibration', async ({ page, openApp, t }) => {
  async function captureState(textKey: string, name: string) {
    await expect(page.getByText(t(`spiritLevel.calibration.${textKey}`))).toBeVisible();
    await captureScreen(page, `calibration-${name}`);
  }

  await openApp({ path: '/calibration', settings: { tilt: FIRST_POSITION, sensorOffsetG: 0.021 } });
  await captureState('intro.title', 'intro');

  await pressCalibrationButton(page, t, 'intro.action');
  await captureState('first.title', 'first');

  await setPreviewSettings(page, { tremor: 'hand' });
  await pressCalibrationButton(page, t, 'first.action');
  await captureState('errors.moved', 'moved');

  await setPreviewSettings(page, { tremor: 'none' });
  await pressCalibrationButton(page, t, 'first.action');
  await captureState('second.title', 'second');

  await pressCalibrationButton(page, t, 'second.action');
  await captureState('errors.notTurned', 'not-turned');

  await turnPhone(page);
  await pressCalibrationButton(page, t, 'second.action');
  await captureState('calibrated.title', 'done');

  await setPreviewSettings(page, { sensorRateHz: 0 });
  await pressCalibrationButton(page, t, 'calibrated.action');
  await captureState('unavailable.title', 'no-sensor');
});

test('calibration with implausible readings', async ({ page, openApp, t }) => {
  await openApp({ path: '/calibration', settings: { tilt: FIRST_POSITION, sensorOffsetG: 0.105 } });
  await takeBothReadings(page, t);
  await expect(page.getByText(t('spiritLevel.calibration.errors.implausible'))).toBeVisible();
  await captureScreen(page, 'calibration-implausible');
});

test('calibration reading in progress', async ({ page, openApp, t }) => {
  await openApp({ path: '/calibration', settings: { tilt: FIRST_POSITION, sensorRateHz: 0 } });
  // Without samples and without the sensor's watchdog, the reading lasts through every screenshot.
  await page.evaluate(() => void (window.setInterval = () => 0));
  await pressCalibrationButton(page, t, 'intro.action');
  await pressCalibrationButton(page, t, 'first.action');
  await expect(page.getByText(t('spiritLevel.calibration.reading'))).toBeVisible();
  await captureScreen(page, 'calibration-reading');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderCamera } from '@test/renderCamera';

import { READING_DURATION_MS } from './calibrationSession';
import { loadCalibration, saveCalibration } from './calibrationStorage';

// 10 Hz keeps the sequences short.
const ON_TABLE = { degrees: 1, offsetG: [0.035, 0], durationMs: READING_DURATION_MS + 300, rateHz: 10 };
const STORED_CALIBRATION = { offsetXG: 0.01, offsetYG: 0 };

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

async function openCalibration() {
  const view = await renderCamera();
  await pressButton('Calibrate the level');
  return view;
}

async function takeFirstReading(accelerometer) {
  await pressButton('Take the first reading');
  await accelerometer.play(ON_TABLE, { tremor: 'shaking', durationMs: 300 });
}

async function takeSecondReading(accelerometer) {
  await pressButton('Take the second reading');
  await accelerometer.play({ ...ON_TABLE, highSideDegrees: 180 });
}

it('stores the offset after two readings and shows it', async () => {
  const { accelerometer } = await openCalibration();
  await pressButton('Start');

  await takeFirstReading(accelerometer);
  await takeSecondReading(accelerometer);

  expect(screen.getByText(/This phone reads 2.0° off/)).toBeOnTheScreen();
  expect(await loadCalibration()).toEqual({
    offsetXG: expect.closeTo(0.035, 4),
    offsetYG: expect.closeTo(0, 4),
  });
});

it('keeps the stored calibration when a new one is abandoned', async () => {
  await saveCalibration(STORED_CALIBRATION);
  const { accelerometer, goBack } = await openCalibration();
  await pressButton('Calibrate again');

  await takeFirstReading(accelerometer);
  await goBack();

  expect(await loadCalibration()).toEqual(STORED_CALIBRATION);
});

it('saves on retry, without new readings, after a storage failure', async () => {
  const { accelerometer } = await openCalibration();
  await pressButton('Start');
  await takeFirstReading(accelerometer);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await takeSecondReading(accelerometer);

  await pressButton('Try again');

  expect(screen.getByText('Your level is tuned')).toBeOnTheScreen();
});

it('returns to the first reading after the app was in the background', async () => {
  const { accelerometer, setAppState } = await openCalibration();
  await pressButton('Start');
  await takeFirstReading(accelerometer);

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it('deletes the calibration on Reset', async () => {
  await saveCalibration(STORED_CALIBRATION);
  await openCalibration();

  await pressButton('Reset');

  expect(await loadCalibration()).toBeNull();
});

it('restores the calibration on Undo', async () => {
  await saveCalibration(STORED_CALIBRATION);
  await openCalibration();
  await pressButton('Reset');

  await pressButton('Undo');

  expect(await loadCalibration()).toEqual(STORED_CALIBRATION);
});

it('explains that there is no sensor', async () => {
  await openCalibration();
  await pressButton('Start');

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText('No tilt sensor')).toBeOnTheScreen();
});

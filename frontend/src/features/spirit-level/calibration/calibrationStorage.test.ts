import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  CALIBRATION_STORAGE_KEY,
  deleteCalibration,
  loadCalibration,
  saveCalibration,
} from './calibrationStorage';

const CALIBRATION = { offsetXG: 0.02, offsetYG: -0.01 };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('loads what was saved', async () => {
  await saveCalibration(CALIBRATION);

  expect(await loadCalibration()).toEqual(CALIBRATION);
});

it('loads nothing after a deletion', async () => {
  await saveCalibration(CALIBRATION);

  await deleteCalibration();

  expect(await loadCalibration()).toBeNull();
});

it.each([
  '{"version":1,"calibr',
  'null',
  '{"version":1,"calibration":{"offsetXG":null,"offsetYG":0}}',
  '{"version":1,"calibration":{"offsetXG":1e999,"offsetYG":0}}',
  '{"version":1,"calibration":{"offsetXG":0.5,"offsetYG":0}}',
  '{"version":2,"calibration":{"offsetXG":0,"offsetYG":0}}',
])('ignores the record %s', async (text) => {
  await AsyncStorage.setItem(CALIBRATION_STORAGE_KEY, text);

  expect(await loadCalibration()).toBeNull();
});

it('loads nothing when the storage fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_CORRUPT'));

  expect(await loadCalibration()).toBeNull();
});

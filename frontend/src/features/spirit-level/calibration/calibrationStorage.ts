import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { isPlausibleCalibration, type Calibration } from './calibration';

export const CALIBRATION_STORAGE_KEY = 'pitchoun.spiritLevelCalibration';
const FORMAT_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  calibration: z.object({ offsetXG: z.number(), offsetYG: z.number() }).refine(isPlausibleCalibration),
});

/** Returns null when no valid calibration is stored; the level then uses the sensor as it is. */
export async function loadCalibration(): Promise<Calibration | null> {
  try {
    const text = await AsyncStorage.getItem(CALIBRATION_STORAGE_KEY);
    return text === null ? null : recordSchema.parse(JSON.parse(text)).calibration;
  } catch (error) {
    console.warn(`Ignoring the unreadable record at ${CALIBRATION_STORAGE_KEY}`, error);
    return null;
  }
}

export function saveCalibration(calibration: Calibration): Promise<void> {
  return AsyncStorage.setItem(
    CALIBRATION_STORAGE_KEY,
    JSON.stringify({ version: FORMAT_VERSION, calibration }),
  );
}

export function deleteCalibration(): Promise<void> {
  return AsyncStorage.removeItem(CALIBRATION_STORAGE_KEY);
}

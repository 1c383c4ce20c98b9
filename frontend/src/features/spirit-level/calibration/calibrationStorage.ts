import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { loadStoredValue } from '@/utils/loadStoredValue';

import { isPlausibleCalibration, type Calibration } from './calibration';

export const CALIBRATION_STORAGE_KEY = 'pitchoun.spiritLevelCalibration';
const FORMAT_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  calibration: z.object({ offsetXG: z.number(), offsetYG: z.number() }).refine(isPlausibleCalibration),
});

/** Returns null when no valid calibration is stored; the level then uses uncorrected samples. */
export async function loadCalibration(): Promise<Calibration | null> {
  return (await loadStoredValue(CALIBRATION_STORAGE_KEY, recordSchema))?.calibration ?? null;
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

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Files } from '@/services/files/Files';

import { getMeasurementDirectory, type MeasurementRecord } from './measurementRecord';
import { createEntry, sortEntries, validateEntry, type StoredEntry } from './storedEntries';

/** Each record has its own AsyncStorage key, so a corrupt one cannot affect the others. */
const KEY_PREFIX = 'measurement:';

function getKey(id: string): string {
  return `${KEY_PREFIX}${id}`;
}

function getId(key: string): string {
  return key.slice(KEY_PREFIX.length);
}

export async function listMeasurementIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX)).map(getId);
}

/** Newest first, corrupt records included. */
export async function listMeasurements(): Promise<StoredEntry[]> {
  const ids = await listMeasurementIds();
  const pairs = await AsyncStorage.multiGet(ids.map(getKey));
  return sortEntries(pairs.map(([key, json]) => createEntry(getId(key), json)));
}

export async function readMeasurement(id: string): Promise<MeasurementRecord> {
  const record = validateEntry(createEntry(id, await AsyncStorage.getItem(getKey(id))));
  if (!record) throw new Error(`The record of measurement id=${id} is missing or invalid`);
  return record;
}

export function writeRecord(record: MeasurementRecord): Promise<void> {
  return AsyncStorage.setItem(getKey(record.id), JSON.stringify(record));
}

/** Stores a new measurement. The record is written last, and a failure leaves no file behind. */
export async function insertMeasurement(
  files: Files,
  record: MeasurementRecord,
  { photoUri, thumbnailBytes }: { photoUri: string; thumbnailBytes: Uint8Array<ArrayBuffer> },
): Promise<void> {
  try {
    await files.copyFile(photoUri, record.photoPath);
    await files.writeFile(record.thumbnailPath, thumbnailBytes);
    await writeRecord(record);
  } catch (error) {
    await files.deleteDirectory(getMeasurementDirectory(record.id));
    throw error;
  }
}

/** The files go first: that frees the space which a full disk needs to update the database. */
export async function deleteMeasurement(files: Files, id: string): Promise<void> {
  await files.deleteDirectory(getMeasurementDirectory(id));
  await AsyncStorage.removeItem(getKey(id));
}

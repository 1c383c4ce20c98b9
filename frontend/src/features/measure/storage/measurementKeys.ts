import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'measurement:';

/** Each record has its own AsyncStorage key, so a corrupt one cannot affect the others. */
export function getMeasurementKey(id: string): string {
  return `${KEY_PREFIX}${id}`;
}

export async function listMeasurementIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
}

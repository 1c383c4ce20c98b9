import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Reads the JSON value at `key`. Returns null when it is missing, unreadable or fails `schema`. */
export async function loadStoredValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    console.warn(`Ignored the unreadable value of ${key}`, error);
    return null;
  }
}

import { z } from 'zod';

import { measurementRecordSchema, type MeasurementRecord } from './measurementRecord';

/** A stored value that is not validated yet. The list validates only the rows that it renders. */
export interface StoredEntry {
  id: string;
  /** Undefined when the stored text is not JSON. */
  value: unknown;
  /** The sort key. Empty when the value has none. */
  createdAt: string;
}

const sortKeySchema = z.object({ createdAt: z.string() });

export function createEntry(id: string, json: string | null): StoredEntry {
  try {
    const value: unknown = JSON.parse(json ?? 'null');
    return { id, value, createdAt: sortKeySchema.safeParse(value).data?.createdAt ?? '' };
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return { id, value: undefined, createdAt: '' };
  }
}

/** Newest first. ISO 8601 times in UTC sort as strings. */
export function sortEntries(entries: readonly StoredEntry[]): StoredEntry[] {
  return [...entries].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt),
  );
}

/** Returns null for a corrupt record, or one in a format that this release does not know. */
export function validateEntry({ value }: StoredEntry): MeasurementRecord | null {
  return measurementRecordSchema.safeParse(value).data ?? null;
}

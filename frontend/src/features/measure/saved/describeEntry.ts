import type { TFunction } from 'i18next';

import type { ColorName } from '@/constants/theme';

import { describeVerdict, formatDistance } from '../scene/describeResult';
import { measureScene } from '../scene/measureScene';
import { convertRecordToScene } from '../storage/measurementRecord';
import { validateEntry, type StoredEntry } from '../storage/storedEntries';

export interface EntryDescription {
  title: string;
  color: ColorName;
  summary: string;
  /** Null for an unreadable record. */
  date: string | null;
  thumbnailPath: string | null;
}

export function createDateFormat(language: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function describeEntry(
  t: TFunction,
  dateFormat: Intl.DateTimeFormat,
  entry: StoredEntry,
): EntryDescription {
  const record = validateEntry(entry);
  const result = record && measureScene(convertRecordToScene(record), record);
  const closest = result?.boules[0];
  if (!record || !result || !closest) {
    return {
      title: t('measure.saved.unreadableTitle'),
      color: 'textMuted',
      summary: t('measure.saved.unreadableMessage'),
      date: null,
      thumbnailPath: null,
    };
  }
  const { headline, color } = describeVerdict(t, result);
  return {
    title: headline,
    color,
    summary: t('measure.saved.summary', {
      count: result.boules.length,
      distance: formatDistance(t, closest.distanceMm),
    }),
    date: dateFormat.format(new Date(record.createdAt)),
    thumbnailPath: record.thumbnailPath,
  };
}

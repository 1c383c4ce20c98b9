import type { TFunction } from 'i18next';

import { formatLocalDate, formatLocalTime } from './formatWallClock';
import { addDays, getWallClock, type WallClock } from './wallClock';

const DAYS_PER_WEEK = 7;

export interface StartLabels {
  isToday: boolean;
  time: string;
  /** "Today", "Tue 13" within a week, otherwise "13 Apr". */
  shortDay: string;
  /** "Today, 18:30" or "Tue 13 Apr, 18:30". */
  full: string;
  /** Like `full`, but never relative to today, for text that is read later. */
  absolute: string;
  /** "18:30" for today, "Tue" within a week, otherwise "13 Apr". */
  pin: string;
}

interface LabelContext {
  nowMs: number;
  locale: string;
  t: TFunction;
}

export function describeStart(
  { localDate, localTime, field }: WallClock & { field: { timeZone: string } },
  { nowMs, locale, t }: LabelContext,
): StartLabels {
  const today = getWallClock(nowMs, field.timeZone).localDate;
  const isToday = localDate === today;
  const isWithinWeek = localDate > today && localDate < addDays(today, DAYS_PER_WEEK);
  const time = formatLocalTime(localTime, locale);

  function getShortDay(): string {
    if (isToday) return t('games.shortToday');
    if (!isWithinWeek) return formatLocalDate(localDate, 'dayAndMonth', locale);
    return `${formatLocalDate(localDate, 'weekday', locale)} ${formatLocalDate(localDate, 'dayOfMonth', locale)}`;
  }

  function getDay(): string {
    if (isToday) return t('games.today');
    if (localDate === addDays(today, 1)) return t('games.tomorrow');
    const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(localDate, isThisYear ? 'shortDate' : 'dateWithYear', locale);
  }

  function getPinLabel(): string {
    return isToday ? time : formatLocalDate(localDate, isWithinWeek ? 'weekday' : 'dayAndMonth', locale);
  }

  return {
    isToday,
    time,
    shortDay: getShortDay(),
    full: t('games.start', { day: getDay(), time }),
    absolute: t('games.start', { day: formatLocalDate(localDate, 'longDate', locale), time }),
    pin: getPinLabel(),
  };
}

import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { DAYS_PER_WEEK } from '@/constants/time';

import { formatLocalDate, formatLocalTime, type DateFormat } from './formatWallClock';
import { addDays, getWallClock, type WallClock } from './wallClock';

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

export type DescribeStart = (game: WallClock & { field: { timeZone: string } }) => StartLabels;

interface LabelContext {
  nowMs: number;
  locale: string;
  t: TFunction;
}

interface DayLabels {
  isToday: boolean;
  short: string;
  full: string;
  absolute: string;
  pin: string;
}

function describeDay(localDate: string, today: string, { locale, t }: LabelContext): DayLabels {
  const formatDate = (name: DateFormat): string => formatLocalDate(localDate, name, locale);
  const absolute = formatDate('longDate');
  if (localDate === today) {
    const short = t('games.shortToday');
    return { isToday: true, short, full: t('games.today'), absolute, pin: short };
  }

  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  const full =
    localDate === addDays(today, 1)
      ? t('games.tomorrow')
      : formatDate(isThisYear ? 'shortDate' : 'dateWithYear');
  const isWithinWeek = localDate > today && localDate < addDays(today, DAYS_PER_WEEK);
  const pin = formatDate(isWithinWeek ? 'weekday' : 'dayAndMonth');
  return {
    isToday: false,
    short: isWithinWeek ? `${pin} ${formatDate('dayOfMonth')}` : pin,
    full,
    absolute,
    pin,
  };
}

/** The result formats each distinct day and time once: Intl is slow on Hermes, and a map has 1,000 pins. */
export function createStartDescriber(context: LabelContext): DescribeStart {
  const getToday = memoize((timeZone: string) => getWallClock(context.nowMs, timeZone).localDate);
  const getTime = memoize((localTime: string) => formatLocalTime(localTime, context.locale));
  const getDay = memoize(
    (localDate: string, today: string) => describeDay(localDate, today, context),
    (localDate, today) => `${localDate} ${today}`,
  );

  return ({ localDate, localTime, field }) => {
    const day = getDay(localDate, getToday(field.timeZone));
    const time = getTime(localTime);
    return {
      isToday: day.isToday,
      time,
      shortDay: day.short,
      full: `${day.full}, ${time}`,
      absolute: `${day.absolute}, ${time}`,
      pin: day.isToday ? time : day.pin,
    };
  };
}

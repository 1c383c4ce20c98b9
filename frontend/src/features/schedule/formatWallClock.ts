import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';

const FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof FORMATS;

// UTC has no daylight saving gap, so it can show the wall clock of any time zone unchanged.
const getFormatter = memoize(
  (locale: string, format: DateFormat) =>
    new Intl.DateTimeFormat(locale, { ...FORMATS[format], timeZone: 'UTC' }),
  (locale, format) => `${locale} ${format}`,
);

export function formatLocalDate(localDate: string, format: DateFormat, locale: string): string {
  return upperFirst(getFormatter(locale, format).format(new Date(`${localDate}T00:00:00Z`)));
}

export function formatLocalTime(localTime: string, locale: string): string {
  return getFormatter(locale, 'time').format(new Date(`1970-01-01T${localTime}:00Z`));
}

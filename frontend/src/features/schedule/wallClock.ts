import memoize from 'lodash/memoize';

/**
 * A game's start is a wall-clock value in its field's time zone: a `localDate` (YYYY-MM-DD) and a
 * `localTime` (HH:MM). Both sort as strings. Only the server converts them to an instant.
 */
export interface WallClock {
  localDate: string;
  localTime: string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the Date that shows this wall clock in the device's time zone. */
export function parseWallClock(localDate: string, localTime = '12:00'): Date {
  return new Date(`${localDate}T${localTime}:00`);
}

export function getLocalDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function getLocalTime(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function addDays(localDate: string, dayCount: number): string {
  const date = parseWallClock(localDate);
  date.setDate(date.getDate() + dayCount);
  return getLocalDate(date);
}

// Constructing an Intl formatter is slow on Hermes.
const getZoneFormatter = memoize(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the wall clock at `instantMs` in `timeZone`, or in the device's time zone when it is undefined. */
export function getWallClock(instantMs: number, timeZone?: string): WallClock {
  const parts = getZoneFormatter(timeZone).formatToParts(instantMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { localDate: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };
}

export function isBefore(first: WallClock, second: WallClock): boolean {
  return `${first.localDate}T${first.localTime}` < `${second.localDate}T${second.localTime}`;
}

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

export function toLocalDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function toLocalTime(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function addDays(localDate: string, dayCount: number): string {
  const date = parseWallClock(localDate);
  date.setDate(date.getDate() + dayCount);
  return toLocalDate(date);
}

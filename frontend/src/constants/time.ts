export const MINUTE_MS = 60_000;
export const DAYS_PER_WEEK = 7;

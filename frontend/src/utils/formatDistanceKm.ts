import round from 'lodash/round';

/** Formats to 10 m under 1 km, to 100 m under 100 km, and to 1 km beyond. */
export function formatDistanceKm(distanceKm: number, locale: string): string {
  const distanceMeters = round(distanceKm * 1000, -1);
  if (distanceMeters < 1000) return `${distanceMeters}\u00a0m`;
  const maximumFractionDigits = distanceKm < 100 ? 1 : 0;
  return `${distanceKm.toLocaleString(locale, { maximumFractionDigits })}\u00a0km`;
}

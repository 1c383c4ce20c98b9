import { formatDistanceKm } from './formatDistanceKm';

it.each([
  { distanceKm: 0.004, locale: 'en-GB', expected: '0 m' },
  { distanceKm: 0.347, locale: 'en-GB', expected: '350 m' },
  { distanceKm: 0.998, locale: 'en-GB', expected: '1 km' },
  { distanceKm: 1.24, locale: 'en-GB', expected: '1.2 km' },
  { distanceKm: 1.24, locale: 'fr-FR', expected: '1,2 km' },
  { distanceKm: 660.6, locale: 'fr-FR', expected: '661 km' },
])('formats $distanceKm km in $locale as $expected', ({ distanceKm, locale, expected }) => {
  expect(formatDistanceKm(distanceKm, locale)).toBe(expected.replace(' ', '\u00a0'));
});

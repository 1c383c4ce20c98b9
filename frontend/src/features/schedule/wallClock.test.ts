import { addDays, getWallClock } from './wallClock';

it.each([
  { localDate: '2027-03-27', dayCount: 7, expected: '2027-04-03' },
  { localDate: '2027-10-30', dayCount: 1, expected: '2027-10-31' },
  { localDate: '2027-12-31', dayCount: 1, expected: '2028-01-01' },
  { localDate: '2028-02-28', dayCount: 1, expected: '2028-02-29' },
])('adds $dayCount days to $localDate', ({ localDate, dayCount, expected }) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});

it.each([
  ['2027-03-27T13:00:00Z', 'Europe/Paris', '2027-03-27', '14:00'],
  ['2027-03-28T12:00:00Z', 'Europe/Paris', '2027-03-28', '14:00'],
  ['2027-03-27T23:05:00Z', 'Europe/Paris', '2027-03-28', '00:05'],
  ['2027-03-28T02:00:00Z', 'America/Montreal', '2027-03-27', '22:00'],
])('reads %s in %s', (instant, timeZone, localDate, localTime) => {
  expect(getWallClock(Date.parse(instant), timeZone)).toEqual({ localDate, localTime });
});

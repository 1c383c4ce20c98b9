import i18next from 'i18next';

import { createStartDescriber } from './describeStart';

const NOW_MS = Date.parse('2027-03-27T10:00:00Z');

function describeGame({ localDate, localTime = '14:00', timeZone = 'Europe/Paris', locale = 'en-GB' }) {
  const describeStart = createStartDescriber({ nowMs: NOW_MS, locale, t: i18next.getFixedT(locale) });
  return describeStart({ localDate, localTime, field: { timeZone } });
}

it.each([
  { localDate: '2027-03-27', full: 'Today, 14:00', shortDay: 'Today', pin: '14:00' },
  { localDate: '2027-03-28', full: 'Tomorrow, 14:00', shortDay: 'Sun 28', pin: 'Sun' },
  { localDate: '2027-04-03', full: 'Sat 3 Apr, 14:00', shortDay: '3 Apr', pin: '3 Apr' },
  { localDate: '2026-07-14', full: '14 Jul 2026, 14:00', shortDay: '14 Jul', pin: '14 Jul' },
])('labels a game on $localDate', ({ localDate, ...expected }) => {
  expect(describeGame({ localDate })).toMatchObject(expected);
});

it('takes "today" from the time zone of the field', () => {
  expect(describeGame({ localDate: '2027-03-28', timeZone: 'Pacific/Kiritimati' }).full).toBe('Today, 14:00');
});

it('shows a time that does not exist in Paris unchanged', () => {
  const labels = describeGame({ localDate: '2027-03-28', localTime: '02:30', timeZone: 'Africa/Dakar' });

  expect(labels.time).toMatch(/^0?2:30$/);
});

it('names the date in the absolute label, even for today', () => {
  expect(describeGame({ localDate: '2027-03-27', locale: 'fr-FR' }).absolute).toBe('Samedi 27 mars, 14:00');
});

import { createField, createGame, createParticipant } from '@test/factories';

import {
  createEditDraft,
  createRepeatDraft,
  getDefaultStart,
  getSuggestedFormat,
  isStartInPast,
} from './gameDraft';

const parseParisTime = (time) => Date.parse(`2027-03-20T${time}:00+01:00`);

it.each([
  { now: '00:10', localDate: '2027-03-20', localTime: '18:00' },
  { now: '17:15', localDate: '2027-03-20', localTime: '18:00' },
  { now: '17:20', localDate: '2027-03-20', localTime: '18:30' },
  { now: '19:15', localDate: '2027-03-20', localTime: '20:00' },
  { now: '19:20', localDate: '2027-03-21', localTime: '18:00' },
  { now: '23:50', localDate: '2027-03-21', localTime: '18:00' },
])('defaults to $localDate $localTime at $now', ({ now, ...expected }) => {
  expect(getDefaultStart(parseParisTime(now), 'Europe/Paris')).toEqual(expected);
});

it.each([
  { localTime: '13:54', timeZone: 'Europe/Paris', expected: true },
  { localTime: '13:55', timeZone: 'Europe/Paris', expected: false },
  { localTime: '13:30', timeZone: 'Europe/London', expected: false },
])('at 14:00 in Paris, $localTime in $timeZone is past: $expected', ({ localTime, timeZone, expected }) => {
  const draft = createEditDraft(
    createGame({ localDate: '2027-03-20', localTime, field: createField({ timeZone }) }),
  );

  expect(isStartInPast(draft, parseParisTime('14:00'))).toBe(expected);
});

describe('createRepeatDraft', () => {
  const repeatGame = (overrides) =>
    createRepeatDraft(createGame(overrides), parseParisTime('12:00'), () => 'new-id');

  it('keeps 14:00 across the clock change of 28 March 2027', () => {
    expect(repeatGame({ localDate: '2027-03-27', localTime: '14:00' })).toMatchObject({
      localDate: '2027-04-03',
      localTime: '14:00',
    });
  });

  it('moves an old game to its next weekday in the future', () => {
    expect(repeatGame({ localDate: '2027-02-02' }).localDate).toBe('2027-03-23');
  });

  it('copies the guests with new ids, and no player with an account', () => {
    const guest = createParticipant({ isGuest: true, name: 'Maël', role: 'shooter', level: 'beginner' });

    const { guests } = repeatGame({ participants: [createParticipant(), guest] });

    expect(guests).toEqual([{ id: 'new-id', name: 'Maël', role: 'shooter', level: 'beginner' }]);
  });
});

it.each([
  [2, 'singles'],
  [4, 'doubles'],
  [6, 'triples'],
  [7, 'uneven'],
  [14, 'uneven'],
  [24, 'triples'],
])('suggests for %i players: %s', (playerCount, expected) => {
  expect(getSuggestedFormat(playerCount)).toBe(expected);
});

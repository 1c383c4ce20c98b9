import { createGame } from '@test/factories';

import { getGameStatus } from './gameStatus';

it.each([
  { state: 'open', now: '2027-03-20T16:59:00Z', expected: 'open' },
  { state: 'open', now: '2027-03-20T17:00:00Z', expected: 'started' },
  { state: 'full', now: '2027-03-21T05:00:00Z', expected: 'expired' },
  { state: 'finished', now: '2027-03-21T05:00:00Z', expected: 'finished' },
])('reads state=$state at $now as $expected', ({ state, now, expected }) => {
  expect(getGameStatus(createGame({ state, startsAt: '2027-03-20T17:00:00Z' }), Date.parse(now))).toBe(
    expected,
  );
});

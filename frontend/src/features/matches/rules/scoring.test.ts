import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { createMatch } from '@test/matchFactories';

import { getScores, getWinnerSide, isFanny, listEndHistory, SIDES } from './scoring';

describe('scoring', () => {
  it('finishes 6, 6, 1 as 13–0', () => {
    const match = createMatch([
      ['A', 6],
      ['A', 6],
      ['A', 1],
    ]);

    expect([match.state, getWinnerSide(match), getScores(match)]).toEqual(['done', 'A', { A: 13, B: 0 }]);
  });

  it('caps a score that passes the target', () => {
    expect(
      getScores(
        createMatch([
          ['B', 6],
          ['B', 6],
          ['B', 6],
        ]),
      ),
    ).toEqual({ A: 0, B: 13 });
  });

  it('finishes exactly when a total reaches the target, for any ends', () => {
    const ends = fc.array(fc.tuple(fc.constantFrom(...SIDES), fc.integer({ min: 1, max: 6 })));
    fc.assert(
      fc.property(ends, fc.integer({ min: 1, max: 13 }), (entries, targetScore) => {
        const match = createMatch(entries, { targetScore });
        const countWinners = (matchEnds) =>
          match.teams.filter(
            ({ id }) =>
              sumBy(
                matchEnds.filter((end) => end.teamId === id),
                'points',
              ) >= targetScore,
          ).length;

        expect(countWinners(match.ends)).toBe(match.state === 'done' ? 1 : 0);
        expect(countWinners(match.ends.slice(0, -1))).toBe(0);
      }),
      { seed: 13 },
    );
  });

  it.each([
    [
      '13–0',
      [
        ['A', 6],
        ['A', 6],
        ['A', 1],
      ],
      13,
      true,
    ],
    [
      '13–1',
      [
        ['B', 1],
        ['A', 6],
        ['A', 6],
        ['A', 1],
      ],
      13,
      false,
    ],
    [
      '12–0',
      [
        ['A', 6],
        ['A', 6],
      ],
      13,
      false,
    ],
    [
      '7–0 in a tiebreaker',
      [
        ['A', 6],
        ['A', 1],
      ],
      7,
      false,
    ],
  ])('isFanny at %s', (_score, ends, targetScore, expected) => {
    expect(isFanny(createMatch(ends, { targetScore }))).toBe(expected);
  });

  it('lists running scores, newest end first', () => {
    const history = listEndHistory(
      createMatch([
        ['A', 2],
        ['B', 3],
      ]),
    );

    expect(history.map(({ side, scores }) => [side, scores])).toEqual([
      ['B', { A: 2, B: 3 }],
      ['A', { A: 2, B: 0 }],
    ]);
  });
});

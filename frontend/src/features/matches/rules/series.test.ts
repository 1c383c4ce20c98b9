import { createMatch } from '@test/matchFactories';

import {
  countWins,
  findMatchToResume,
  findSuccessor,
  isSeriesTied,
  listDrawHistory,
  listParallelMatches,
} from './series';

function createWin(side, overrides = {}) {
  return createMatch([[side, 1]], { targetScore: 1, seriesId: 'series-id', ...overrides });
}

function createOtherMatch(overrides = {}) {
  const teams = ['tom', 'odile'].map((id) => ({ id, label: id, participantIds: [id], score: 0 }));
  return createMatch([], { teams, ...overrides });
}

describe('series', () => {
  it('counts the wins of each side, ignoring a playing match', () => {
    expect(countWins([createWin('B'), createWin('B'), createWin('A'), createMatch()])).toEqual({
      A: 1,
      B: 2,
    });
  });

  it.each([
    [[], false],
    [['A'], false],
    [['A', 'B'], true],
    [['A', 'A'], false],
  ])('isSeriesTied after wins by %j is %s', (sides, expected) => {
    expect(isSeriesTied(sides.map((side) => createWin(side)))).toBe(expected);
  });

  it('lists the latest match of each series of a draw', () => {
    const [first, other, rematch] = [createWin('A'), createOtherMatch(), createWin('B')];
    const matches = [first, other, rematch, createMatch([], { drawId: 'next-draw-id' })];

    expect(listParallelMatches(matches, 'draw-id')).toEqual([rematch, other]);
  });

  it('counts a player once per draw, rematches included', () => {
    const matches = [createWin('A'), createWin('B'), createOtherMatch({ drawId: 'next-draw-id' })];

    expect(listDrawHistory(matches)).toEqual([
      ['lea', 'karim'],
      ['tom', 'odile'],
    ]);
  });

  it('resumes the match of the given participant first', () => {
    const matches = [createOtherMatch(), createMatch()];

    expect(findMatchToResume(matches, 'lea')).toBe(matches[1]);
  });
});

describe('findSuccessor', () => {
  const match = createWin('A');

  it('finds a later match of the series', () => {
    const rematch = createWin('B');

    expect(findSuccessor([match, rematch], match)).toBe(rematch);
  });

  it('finds a match of a new draw that its players are in', () => {
    const nextMatch = createMatch([], { drawId: 'next-draw-id' });

    expect(findSuccessor([match, nextMatch], match)).toBe(nextMatch);
  });

  it('ignores a parallel match', () => {
    expect(findSuccessor([match, createOtherMatch()], match)).toBeUndefined();
  });
});

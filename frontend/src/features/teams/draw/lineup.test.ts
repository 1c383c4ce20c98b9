import { suggestFormat, swapPlayers } from './lineup';

const [first, second, third] = ['first', 'second', 'third'].map((id) => ({
  id,
  level: 'expert',
  role: 'both',
}));

describe('swapPlayers', () => {
  const lineup = { pairings: [[[first], [second]]], waitingTeam: [], substitutes: [third] };

  it('exchanges two opponents', () => {
    expect(swapPlayers(lineup, first, second).pairings).toEqual([[[second], [first]]]);
  });

  it('exchanges a player with a substitute', () => {
    expect(swapPlayers(lineup, third, first)).toEqual({
      pairings: [[[third], [second]]],
      waitingTeam: [],
      substitutes: [first],
    });
  });
});

describe('suggestFormat', () => {
  it.each([
    [2, 'singles'],
    [3, 'singles'],
    [4, 'doubles'],
    [5, 'doubles'],
    [6, 'triples'],
    [7, 'triples'],
    [8, 'doubles'],
    [18, 'triples'],
    [24, 'doubles'],
  ])('suggests for %i players: %s', (playerCount, expected) => {
    expect(suggestFormat(playerCount)).toBe(expected);
  });
});

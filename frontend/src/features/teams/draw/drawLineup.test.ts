import fc from 'fast-check';
import range from 'lodash/range';

import { LEVELS, ROLES } from '@/constants/players';

import { hasSingleRole } from './balanceTeams';
import { drawLineup, redrawLineup } from './drawLineup';
import { FORMATS, getLevelTotal, getLineupKey, listGroups, TEAM_SIZES } from './lineup';

const PROPERTY_OPTIONS = { seed: 13, numRuns: 400 };

function createPlayers(levelScores, roles = []) {
  return levelScores.map((score, index) => ({
    id: `player-${index}`,
    level: LEVELS[score - 1],
    role: roles[index] ?? 'both',
  }));
}

function getIds(players) {
  return players.map(({ id }) => id).sort();
}

function getPairGap([teamA, teamB]) {
  return Math.abs(getLevelTotal(teamA) - getLevelTotal(teamB));
}

/** Enumerates every split of `players` into two teams of equal size. */
function listSplits(players) {
  return range(2 ** players.length)
    .map((mask) => [0, 1].map((side) => players.filter((_, index) => ((mask >> index) & 1) === side)))
    .filter(([teamA, teamB]) => teamA.length === teamB.length);
}

function getMinGap(players) {
  return Math.min(...listSplits(players).map(getPairGap));
}

function generateOptions(getCountRange) {
  return fc.constantFrom(...FORMATS).chain((format) =>
    fc.record({
      format: fc.constant(format),
      seed: fc.integer(),
      players: fc
        .array(fc.record({ level: fc.constantFrom(...LEVELS), role: fc.constantFrom(...ROLES) }), {
          ...getCountRange(TEAM_SIZES[format]),
          size: 'max',
        })
        .map((players) => players.map((player, index) => ({ ...player, id: `player-${index}` }))),
    }),
  );
}

const anyOptions = generateOptions((teamSize) => ({ minLength: 2 * teamSize, maxLength: 24 }));
const twoTeamOptions = generateOptions((teamSize) => ({ minLength: 2 * teamSize, maxLength: 2 * teamSize }));

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), PROPERTY_OPTIONS);
}

describe('drawLineup', () => {
  it('gives totals 9 and 8 for levels 4, 3, 3, 3, 3, 1 in triples', () => {
    const lineup = drawLineup({ players: createPlayers([4, 3, 3, 3, 3, 1]), format: 'triples', seed: 1 });

    expect(lineup.pairings[0].map(getLevelTotal).sort()).toEqual([8, 9]);
  });

  it('pairs pointer 4 with shooter 2, and pointer 1 with shooter 3', () => {
    const players = createPlayers([4, 1, 3, 2], ['pointer', 'pointer', 'shooter', 'shooter']);

    const lineup = drawLineup({ players, format: 'doubles', seed: 1 });

    expect(lineup.pairings[0].map(getIds).sort()).toEqual([
      ['player-0', 'player-3'],
      ['player-1', 'player-2'],
    ]);
  });

  it('makes three pairs and one substitute from seven players in doubles', () => {
    const lineup = drawLineup({ players: createPlayers([1, 2, 3, 4, 1, 2, 3]), format: 'doubles', seed: 1 });

    expect(listGroups(lineup).map((group) => group.length)).toEqual([2, 2, 2, 1]);
  });

  it('rejects a format that cannot fill two teams', () => {
    expect(() => drawLineup({ players: createPlayers([1, 2, 3, 4, 1]), format: 'triples', seed: 1 })).toThrow(
      'players.length must be >= 6 for triples, got 5',
    );
  });

  it('exceeds a gap of 2 for exactly three of the 84 six-player level mixes', () => {
    const levelMixes = range(4 ** 6)
      .map((code) => range(6).map((index) => ((code >> (2 * index)) & 3) + 1))
      .filter((scores) => scores.every((score, index) => index === 0 || score >= scores[index - 1]));

    const gaps = levelMixes.map((scores) =>
      getPairGap(drawLineup({ players: createPlayers(scores), format: 'triples', seed: 1 }).pairings[0]),
    );

    expect(gaps).toHaveLength(84);
    expect(gaps.filter((gap) => gap > 2)).toEqual([3, 3, 3]);
  });

  it('assigns every player exactly once', () => {
    assertProperty(anyOptions, (options) => {
      expect(getIds(listGroups(drawLineup(options)).flat())).toEqual(getIds(options.players));
    });
  });

  it('fills as many complete teams as possible', () => {
    assertProperty(anyOptions, (options) => {
      const teamSize = TEAM_SIZES[options.format];
      const { pairings, waitingTeam } = drawLineup(options);

      const teams = [...pairings.flat(), waitingTeam].filter((team) => team.length > 0);

      expect(teams.map((team) => team.length)).toEqual(
        Array(Math.floor(options.players.length / teamSize)).fill(teamSize),
      );
    });
  });

  it('returns an equal lineup for an equal seed', () => {
    assertProperty(anyOptions, (options) => {
      expect(drawLineup(options)).toEqual(drawLineup(options));
    });
  });

  it('keeps two teams within 2 when any split does, and otherwise at the brute-force minimum', () => {
    assertProperty(twoTeamOptions, (options) => {
      expect(getPairGap(drawLineup(options).pairings[0])).toBeLessThanOrEqual(
        Math.max(2, getMinGap(options.players)),
      );
    });
  });

  it('reaches the brute-force minimum gap when roles impose nothing', () => {
    assertProperty(twoTeamOptions, (options) => {
      const players = options.players.map((player) => ({ ...player, role: 'both' }));

      expect(getPairGap(drawLineup({ ...options, players }).pairings[0])).toBe(getMinGap(players));
    });
  });

  it('mixes roles in two teams as well as any split within the allowed gap', () => {
    assertProperty(twoTeamOptions, (options) => {
      const countSingleRoleTeams = (teams) => teams.filter(hasSingleRole).length;
      const allowedGap = Math.max(2, getMinGap(options.players));
      const allowedSplits = listSplits(options.players).filter((split) => getPairGap(split) <= allowedGap);

      expect(countSingleRoleTeams(drawLineup(options).pairings[0])).toBe(
        Math.min(...allowedSplits.map(countSingleRoleTeams)),
      );
    });
  });

  it('pairs parallel matches by level total', () => {
    assertProperty(anyOptions, (options) => {
      const totals = drawLineup(options).pairings.flatMap((teams) =>
        teams.map(getLevelTotal).sort((first, second) => second - first),
      );

      expect(totals).toEqual([...totals].sort((first, second) => second - first));
    });
  });

  it('never makes a player inactive in two consecutive draws', () => {
    assertProperty(anyOptions, (options) => {
      const history = [];
      const inactiveIdsByDraw = range(4).map((drawIndex) => {
        const lineup = drawLineup({ ...options, seed: options.seed + drawIndex, history });
        history.push(getIds(lineup.pairings.flat(2)));
        return getIds([...lineup.waitingTeam, ...lineup.substitutes]);
      });

      const repeats = inactiveIdsByDraw.flatMap((inactiveIds, index) =>
        inactiveIds.filter((id) => inactiveIdsByDraw[index - 1]?.includes(id)),
      );

      expect(repeats).toEqual([]);
    });
  });

  it('makes each of five players the substitute once in five doubles draws', () => {
    const players = createPlayers([1, 2, 3, 4, 2]);
    const history = [];

    const substitutes = range(5).flatMap((seed) => {
      const lineup = drawLineup({ players, format: 'doubles', seed, history });
      history.push(getIds(lineup.pairings.flat(2)));
      return lineup.substitutes;
    });

    expect(getIds(substitutes)).toEqual(getIds(players));
  });
});

describe('redrawLineup', () => {
  it('returns other teams when equal players allow it', () => {
    const options = { players: createPlayers([2, 2, 3, 3]), format: 'doubles', seed: 7 };
    const previous = drawLineup(options);

    expect(getLineupKey(redrawLineup(options, previous))).not.toBe(getLineupKey(previous));
  });

  it('returns null when only one split is balanced', () => {
    const options = { players: createPlayers([1, 2, 3, 4]), format: 'doubles', seed: 7 };

    expect(redrawLineup(options, drawLineup(options))).toBeNull();
  });
});

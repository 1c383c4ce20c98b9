import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { balanceTeams } from './balanceTeams';
import { createShuffle, type Shuffle } from './createShuffle';
import {
  getLevelTotal,
  getLineupKey,
  getMinPlayerCount,
  TEAM_SIZES,
  type DrawPlayer,
  type Format,
  type Lineup,
} from './lineup';

const MAX_REDRAW_ATTEMPTS = 12;

export interface DrawOptions<Player extends DrawPlayer> {
  players: readonly Player[];
  format: Format;
  /** A 32-bit integer. */
  seed: number;
  /** The ids of the players who played in each earlier draw, oldest draw first. */
  history?: readonly (readonly string[])[];
}

type GetSubstitutionRank = (player: DrawPlayer) => number;

/** Draws balanced teams. Pure: equal options give an equal lineup. */
export function drawLineup<Player extends DrawPlayer>({
  players,
  format,
  seed,
  history = [],
}: DrawOptions<Player>): Lineup<Player> {
  const minPlayerCount = getMinPlayerCount(format);
  if (players.length < minPlayerCount) {
    throw new RangeError(`players.length must be >= ${minPlayerCount} for ${format}, got ${players.length}`);
  }
  const teamSize = TEAM_SIZES[format];
  const shuffle = createShuffle(seed);
  const getSubstitutionRank = createSubstitutionRanking(history);

  const substitutionOrder = sortBy(shuffle(players), (player) => -getSubstitutionRank(player));
  const substitutes = substitutionOrder.slice(0, players.length % teamSize);
  const teamPlayers = substitutionOrder.slice(substitutes.length);
  const hasOddTeam = teamPlayers.length % minPlayerCount !== 0;
  const waitingTeam = hasOddTeam
    ? selectWaitingTeam(teamPlayers, teamSize, getSubstitutionRank, shuffle)
    : [];

  const activePlayers = shuffle(difference(teamPlayers, waitingTeam));
  const teams = shuffle(balanceTeams(activePlayers, activePlayers.length / teamSize));
  const pairings = chunk(
    sortBy(teams, (team) => -getLevelTotal(team)),
    2,
  ).map((pair) => shuffle(pair) as [Player[], Player[]]);
  return { pairings, waitingTeam, substitutes };
}

/** Draws with successive seeds until the lineup differs from `previous`; returns null if none does. */
export function redrawLineup<Player extends DrawPlayer>(
  options: DrawOptions<Player>,
  previous: Lineup<Player>,
): Lineup<Player> | null {
  const previousKey = getLineupKey(previous);
  for (let attempt = 0; attempt < MAX_REDRAW_ATTEMPTS; attempt++) {
    const lineup = drawLineup({ ...options, seed: options.seed + attempt });
    if (getLineupKey(lineup) !== previousKey) return lineup;
  }
  return null;
}

/** The highest rank sits out first: players of the last draw, then those who played the most draws. */
function createSubstitutionRanking(history: readonly (readonly string[])[]): GetSubstitutionRank {
  const ranks = new Map<string, number>();
  for (const id of history.flat()) ranks.set(id, (ranks.get(id) ?? 0) + 1);
  for (const id of history.at(-1) ?? []) ranks.set(id, (ranks.get(id) ?? 0) + history.length);
  return (player) => ranks.get(player.id) ?? 0;
}

/** Selects by substitution rank. Among equal ranks it prefers a team of the balanced split, so that totals stay level. */
function selectWaitingTeam<Player extends DrawPlayer>(
  players: Player[],
  teamSize: number,
  getSubstitutionRank: GetSubstitutionRank,
  shuffle: Shuffle,
): Player[] {
  const teams = shuffle(balanceTeams(players, players.length / teamSize));
  const preferredTeam = maxBy(teams, (team) => sumBy(team, getSubstitutionRank)) ?? [];
  return sortBy(
    players,
    (player) => -getSubstitutionRank(player),
    (player) => !preferredTeam.includes(player),
  ).slice(0, teamSize);
}

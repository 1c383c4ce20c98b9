import sumBy from 'lodash/sumBy';

import { LEVEL_SCORES, type Level, type Role } from '@/constants/players';

export const FORMATS = ['singles', 'doubles', 'triples'] as const;
export type Format = (typeof FORMATS)[number];

export const TEAM_SIZES: Record<Format, number> = { singles: 1, doubles: 2, triples: 3 };

/** The largest difference between level totals that counts as balanced. */
export const MAX_BALANCED_GAP = 2;

export interface DrawPlayer {
  id: string;
  level: Level;
  role: Role;
}

export interface Lineup<Player extends DrawPlayer> {
  /** The two teams of each parallel match. */
  pairings: [Player[], Player[]][];
  /** The team without an opponent. Empty when the team count is even. */
  waitingTeam: Player[];
  substitutes: Player[];
}

export function getLevelTotal(team: readonly DrawPlayer[]): number {
  return sumBy(team, (player) => LEVEL_SCORES[player.level]);
}

export function getMinPlayerCount(format: Format): number {
  return 2 * TEAM_SIZES[format];
}

/** Returns doubles, unless they cannot be filled or triples leave fewer players out. */
export function suggestFormat(playerCount: number): Format {
  if (playerCount < getMinPlayerCount('doubles')) return 'singles';
  const inactiveCounts = {
    doubles: playerCount % getMinPlayerCount('doubles'),
    triples: playerCount % getMinPlayerCount('triples'),
  };
  return inactiveCounts.triples < inactiveCounts.doubles ? 'triples' : 'doubles';
}

/** Lists every team, then the substitutes. */
export function listGroups<Player extends DrawPlayer>(lineup: Lineup<Player>): Player[][] {
  return [...lineup.pairings.flat(), lineup.waitingTeam, lineup.substitutes];
}

export function swapPlayers<Player extends DrawPlayer>(
  lineup: Lineup<Player>,
  first: Player,
  second: Player,
): Lineup<Player> {
  const replacements = new Map([
    [first.id, second],
    [second.id, first],
  ]);
  const swapInGroup = (group: Player[]): Player[] =>
    group.map((player) => replacements.get(player.id) ?? player);
  return {
    pairings: lineup.pairings.map(([teamA, teamB]) => [swapInGroup(teamA), swapInGroup(teamB)]),
    waitingTeam: swapInGroup(lineup.waitingTeam),
    substitutes: swapInGroup(lineup.substitutes),
  };
}

/** Returns a key that is equal for lineups that differ only in the order of matches, sides or team-mates. */
export function getLineupKey(lineup: Lineup<DrawPlayer>): string {
  const getGroupKey = (group: DrawPlayer[]): string =>
    group
      .map((player) => player.id)
      .sort()
      .join('+');
  const pairingKeys = lineup.pairings.map((teams) => teams.map(getGroupKey).sort().join('/')).sort();
  return [...pairingKeys, getGroupKey(lineup.waitingTeam)].join(' ');
}

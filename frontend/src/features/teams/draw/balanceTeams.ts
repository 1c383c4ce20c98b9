import sortBy from 'lodash/sortBy';

import { LEVEL_SCORES } from '@/constants/players';

import { getLevelTotal, MAX_BALANCED_GAP, type DrawPlayer } from './lineup';

/** A player and the index of its team. Swaps exchange `teamIndex` between two assignments. */
interface Assignment<Player> {
  player: Player;
  teamIndex: number;
}

type Swap<Player> = [Assignment<Player>, Assignment<Player>];

/**
 * Splits `players` into `teamCount` teams: snake order, then level swaps, then role swaps.
 * The order of `players` breaks ties. With two teams, one swap reaches every possible split of
 * up to six players, so the level gap is minimal before roles are mixed.
 */
export function balanceTeams<Player extends DrawPlayer>(
  players: readonly Player[],
  teamCount: number,
): Player[][] {
  const assignments = dealInSnakeOrder(players, teamCount);
  for (const findSwap of [findLevelSwap, findRoleSwap]) {
    let swap: Swap<Player> | undefined;
    while ((swap = findSwap(assignments, groupByTeam(assignments)))) {
      const [first, second] = swap;
      [first.teamIndex, second.teamIndex] = [second.teamIndex, first.teamIndex];
    }
  }
  return groupByTeam(assignments);
}

function dealInSnakeOrder<Player extends DrawPlayer>(
  players: readonly Player[],
  teamCount: number,
): Assignment<Player>[] {
  return sortBy(players, (player) => -LEVEL_SCORES[player.level]).map((player, index) => {
    const isForwardRound = Math.floor(index / teamCount) % 2 === 0;
    const offset = index % teamCount;
    return { player, teamIndex: isForwardRound ? offset : teamCount - 1 - offset };
  });
}

function groupByTeam<Player>(assignments: Assignment<Player>[]): Player[][] {
  const teams: Player[][] = [];
  for (const { player, teamIndex } of assignments) (teams[teamIndex] ??= []).push(player);
  return teams;
}

/** Returns the level points that the team of `first` gains from the swap. */
function getLevelTransfer([first, second]: Swap<DrawPlayer>): number {
  return LEVEL_SCORES[second.player.level] - LEVEL_SCORES[first.player.level];
}

/** Returns the swap that most narrows the gap between two teams, if any does. */
function findLevelSwap<Player extends DrawPlayer>(
  assignments: Assignment<Player>[],
  teams: Player[][],
): Swap<Player> | undefined {
  const totals = teams.map(getLevelTotal);
  let bestSwap: Swap<Player> | undefined;
  let bestReduction = 0;
  for (const first of assignments) {
    for (const second of assignments) {
      const gap = (totals[second.teamIndex] ?? 0) - (totals[first.teamIndex] ?? 0);
      // Levels are integers, so no swap narrows a gap of 1.
      if (gap < 2) continue;
      const reduction = gap - Math.abs(gap - 2 * getLevelTransfer([first, second]));
      if (reduction > bestReduction) {
        bestSwap = [first, second];
        bestReduction = reduction;
      }
    }
  }
  return bestSwap;
}

/** True when `team` has only pointers or only shooters. A singles player has no team-mate to mix with. */
export function hasSingleRole(team: readonly DrawPlayer[]): boolean {
  const role = team[0]?.role;
  return team.length > 1 && role !== 'both' && team.every((player) => player.role === role);
}

function getGap(totals: number[]): number {
  return Math.max(...totals) - Math.min(...totals);
}

/** Returns the swap with the smallest resulting gap among those that leave fewer single-role teams. */
function findRoleSwap<Player extends DrawPlayer>(
  assignments: Assignment<Player>[],
  teams: Player[][],
): Swap<Player> | undefined {
  const totals = teams.map(getLevelTotal);
  const singleRoleFlags = teams.map(hasSingleRole);
  let bestSwap: Swap<Player> | undefined;
  let gapLimit = Math.max(MAX_BALANCED_GAP, getGap(totals));
  for (const first of assignments.filter(({ teamIndex }) => singleRoleFlags[teamIndex])) {
    for (const second of assignments) {
      if (second.player.role === first.player.role) continue;
      const newTotals = transferLevel(totals, [first, second]);
      if (getGap(newTotals) > gapLimit) continue;
      // The first team becomes mixed; the second must not lose its own mix.
      const secondTeam = teams[second.teamIndex] ?? [];
      if (hasSingleRole([first.player, ...secondTeam.filter((player) => player !== second.player)])) continue;
      bestSwap = [first, second];
      gapLimit = getGap(newTotals) - 1;
    }
  }
  return bestSwap;
}

function transferLevel(totals: number[], swap: Swap<DrawPlayer>): number[] {
  const [first, second] = swap;
  const transfer = getLevelTransfer(swap);
  const newTotals = totals.slice();
  newTotals[first.teamIndex] = (totals[first.teamIndex] ?? 0) + transfer;
  newTotals[second.teamIndex] = (totals[second.teamIndex] ?? 0) - transfer;
  return newTotals;
}

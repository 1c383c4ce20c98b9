import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import random from 'lodash/random';
import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Match } from '@/api/matches';
import { useToast } from '@/context/ToastContext';
import { listDrawHistory } from '@/features/matches/rules/series';
import type { Game } from '@/features/matches/useGameMatches';

import { drawLineup, redrawLineup } from './draw/drawLineup';
import {
  getMinPlayerCount,
  listGroups,
  suggestFormat,
  swapPlayers,
  type Format,
  type Lineup,
} from './draw/lineup';
import type { Player } from './PlayerSummary';
import { useAbsentPlayers } from './useAbsentPlayers';

const MAX_SEED = 2 ** 31 - 1;

export interface TeamDraw {
  players: Player[];
  presentPlayers: Player[];
  format: Format;
  /** False when the present players cannot fill two teams of `format`. */
  canDraw: boolean;
  lineup: Lineup<Player> | null;
  /** True when a player has joined, left or been edited since `lineup` was drawn. */
  isLineupOutdated: boolean;
  togglePresence: (playerId: string) => void;
  selectFormat: (format: Format) => void;
  draw: () => void;
  swap: (first: Player, second: Player) => void;
  clearLineup: () => void;
}

export function useTeamDraw(game: Game, matches: Match[]): TeamDraw {
  const { t } = useTranslation();
  const showToast = useToast();
  const [absentIds, togglePresence] = useAbsentPlayers(game.id);
  const [selectedFormat, setSelectedFormat] = useState<Format | null>(null);
  const [lineup, setLineup] = useState<Lineup<Player> | null>(null);

  const players = game.participants.map(({ id, name, level, role }) => ({
    id,
    level,
    role,
    name: name ?? t('common.formerPlayer'),
  }));
  const presentPlayers = players.filter(({ id }) => !absentIds.includes(id));
  const format = selectedFormat ?? suggestFormat(presentPlayers.length);
  const canFill = (candidate: Format): boolean => presentPlayers.length >= getMinPlayerCount(candidate);
  const isLineupOutdated =
    lineup !== null &&
    xorBy(listGroups(lineup).flat(), presentPlayers, (player) => JSON.stringify(player)).length > 0;

  function drawInFormat(newFormat: Format, previous: Lineup<Player> | null): void {
    setSelectedFormat(newFormat);
    if (!canFill(newFormat)) return setLineup(null);
    const history = listDrawHistory(matches);
    const options = { players: presentPlayers, format: newFormat, seed: random(MAX_SEED), history };
    const newLineup = previous ? redrawLineup(options, previous) : drawLineup(options);
    if (!newLineup) return showToast({ message: t('teams.noOtherDraw') });
    void impactAsync(ImpactFeedbackStyle.Light);
    setLineup(newLineup);
  }

  return {
    players,
    presentPlayers,
    format,
    canDraw: canFill(format),
    lineup,
    isLineupOutdated,
    togglePresence,
    selectFormat(newFormat) {
      if (lineup && newFormat !== format) drawInFormat(newFormat, null);
      else setSelectedFormat(newFormat);
    },
    draw: () => drawInFormat(format, isLineupOutdated ? null : lineup),
    swap(first, second) {
      setLineup((current) => current && swapPlayers(current, first, second));
      AccessibilityInfo.announceForAccessibility(
        t('teams.swap.done', { first: first.name, second: second.name }),
      );
    },
    clearLineup: () => setLineup(null),
  };
}

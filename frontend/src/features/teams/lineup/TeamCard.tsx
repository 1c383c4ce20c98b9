import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Side } from '@/features/matches/rules/scoring';
import { SIDE_STYLES } from '@/features/matches/sideStyles';

import { getLevelTotal } from '../draw/lineup';
import type { Player } from '../PlayerSummary';
import { SwappableRow } from './SwappableRow';
import type { PlayerSwap } from './usePlayerSwap';

const BENCH_STYLE = { faceClass: 'bg-surface-muted', borderClass: 'border-border' };

interface TeamCardProps {
  title: string;
  players: Player[];
  /** Omitted for players who sit out. */
  side?: Side;
  isTotalHidden?: boolean;
  swap: PlayerSwap;
}

export function TeamCard({ title, players, side, isTotalHidden = false, swap }: TeamCardProps): ReactElement {
  const { t } = useTranslation();
  const { faceClass, borderClass } = side ? SIDE_STYLES[side] : BENCH_STYLE;
  const color = side ? 'surface' : 'text';
  return (
    <View
      role="group"
      aria-label={title}
      className={clsx('overflow-hidden rounded-card border-2', faceClass, borderClass)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3.5 pb-2 pt-1.5">
        <Text variant="subtitle" color={color}>
          {title}
        </Text>
        {!isTotalHidden && (
          <Text variant="captionStrong" color={color}>
            {t('teams.levelTotal', { total: getLevelTotal(players) })}
          </Text>
        )}
      </View>
      {players.map((player, index) => (
        <View key={player.id} className={clsx('bg-surface', index > 0 && 'border-t border-border')}>
          <SwappableRow player={player} swap={swap} />
        </View>
      ))}
    </View>
  );
}

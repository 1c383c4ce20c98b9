import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { DrawPlayer } from './draw/lineup';

export interface Player extends DrawPlayer {
  name: string;
}

export function usePlayerLabel({ name, role, level }: Player): string {
  const { t } = useTranslation();
  return [name, t(`common.roles.${role}`), t(`common.levels.${level}`)].join(', ');
}

/** The content of a player's row: avatar, name, role and level. */
export function PlayerSummary({ player, caption }: { player: Player; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  return (
    <View className="min-h-14 flex-1 flex-row items-center gap-2.5 py-1.5">
      <Avatar name={player.name} />
      <View className="flex-1">
        <Text variant="bodyStrong">{player.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {isNarrow && <LevelDots level={player.level} />}
          <Text variant="caption" color="textMuted">
            {caption ?? t(`common.roles.${player.role}`)}
          </Text>
        </View>
      </View>
      {!isNarrow && <LevelDots level={player.level} />}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Player } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';

import { usePlayerDistance } from './usePlayerDistance';

/** `action` replaces the chevron. */
export function PlayerCard({ player, action }: { player: Player; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = usePlayerDistance(player);
  const level = t(`common.levels.${player.level}`);
  const details = [t(`common.roles.${player.role}`), distance].filter(Boolean).join(' · ');

  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-2 p-3">
      <Pressable
        role="button"
        aria-label={`${player.displayName}, ${level}, ${details}`}
        onPress={() => navigation.navigate('Player', { playerId: player.id })}
        className="grow basis-52 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={player.displayName} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subtitle" className="shrink">
              {player.displayName}
            </Text>
            {player.friendshipStatus === 'friends' && <Badge tone="success" label={t('players.friend')} />}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <LevelDots level={player.level} />
            <Text variant="caption" color="textMuted">
              {level}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </View>
        {!action && <Icon name="chevron-right" color="textMuted" />}
      </Pressable>
      {action}
    </Card>
  );
}

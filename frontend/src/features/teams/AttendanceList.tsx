import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

import { PlayerSummary, usePlayerLabel, type Player } from './PlayerSummary';

interface AttendanceListProps {
  players: Player[];
  presentPlayers: Player[];
  onToggle: (playerId: string) => void;
}

export function AttendanceList({ players, presentPlayers, onToggle }: AttendanceListProps): ReactElement {
  const { t } = useTranslation();
  const countLabel = t('teams.attendance.count', { present: presentPlayers.length, total: players.length });
  return (
    <Section title={t('teams.attendance.title')} trailing={<Badge icon="users" label={countLabel} />}>
      <Text color="textMuted" className="-mt-1">
        {t('teams.attendance.hint')}
      </Text>
      <ListCard>
        {players.map((player) => (
          <AttendanceRow
            key={player.id}
            player={player}
            isPresent={presentPlayers.includes(player)}
            onPress={() => onToggle(player.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

interface AttendanceRowProps {
  player: Player;
  isPresent: boolean;
  onPress: () => void;
}

function AttendanceRow({ player, isPresent, onPress }: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="checkbox"
      aria-label={usePlayerLabel(player)}
      aria-checked={isPresent}
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <PlayerSummary player={player} caption={isPresent ? undefined : t('teams.attendance.absent')} />
      <View
        className={clsx(
          'size-7 items-center justify-center rounded-[9px] border-2',
          isPresent ? 'border-primary-border bg-primary' : 'border-border-strong',
        )}
      >
        {isPresent && <Icon name="check" size={18} />}
      </View>
    </Pressable>
  );
}

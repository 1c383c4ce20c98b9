import clsx from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';

import type { TeamId } from '../geometry/types';
import { formatDistance } from '../scene/describeResult';
import type { MeasuredBoule } from '../scene/measureScene';
import { getRankColor } from '../scene/teamStyles';
import { Disc } from './Disc';
import { TeamToggle } from './TeamToggle';

interface BouleRowProps {
  boule: MeasuredBoule;
  isFocused: boolean;
  onToggleFocus: () => void;
  onAssignTeam: (team: TeamId | null) => void;
}

function getBadge(t: TFunction, { point, status }: MeasuredBoule): { label: string; tone: Tone } | null {
  if (point === 'certain') return { label: t('measure.badges.point'), tone: 'primary' };
  if (point === 'doubtful') return { label: t('measure.badges.doubtfulPoint'), tone: 'warning' };
  if (status === 'scoring') return { label: t('measure.badges.closest'), tone: 'primary' };
  return status === 'tied' ? { label: t('measure.badges.tied'), tone: 'warning' } : null;
}

export function BouleRow({ boule, isFocused, onToggleFocus, onAssignTeam }: BouleRowProps): ReactElement {
  const { t } = useTranslation();
  const badge = getBadge(t, boule);
  const distance = formatDistance(t, boule.distanceMm);
  const description = t('measure.measuredBoule', { rank: boule.rank, distance });
  return (
    <View
      role="listitem"
      className={clsx('flex-row items-center gap-2 py-0.5', boule.rank > 1 && 'border-t border-border')}
    >
      <Pressable
        role="button"
        aria-label={badge ? `${description}, ${badge.label}` : description}
        accessibilityHint={t('measure.zoomHint')}
        onPress={onToggleFocus}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Disc label={boule.rank} color={getRankColor(boule.team)} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="subtitle">{distance}</Text>
          {badge && <Badge {...badge} />}
          {isFocused && <Icon name="zoom-out" color="textMuted" />}
        </View>
      </Pressable>
      <TeamToggle boule={boule} onChange={onAssignTeam} />
    </View>
  );
}

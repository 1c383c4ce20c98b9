import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';

import type { TeamId } from '../geometry/types';
import type { MeasuredBoule } from '../scene/measureScene';
import { TEAM_IDS, TEAM_STYLES } from '../scene/teamStyles';

interface TeamToggleProps {
  boule: MeasuredBoule;
  /** Called with null when the selected team is pressed again. */
  onChange: (team: TeamId | null) => void;
}

export function TeamToggle({ boule, onChange }: TeamToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-surface-muted">
      {TEAM_IDS.map((team) => {
        const isSelected = boule.team === team;
        return (
          <Pressable
            key={team}
            role="radio"
            aria-label={t('measure.assignTeam', { rank: boule.rank, team })}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : team)}
            className="h-11 w-12 p-[3px] active:opacity-60"
          >
            <View
              // Android loses the corner radius of a flattened view that gains a background.
              collapsable={false}
              className={clsx(
                'flex-1 items-center justify-center rounded-[13px]',
                isSelected && TEAM_STYLES[team].className,
              )}
            >
              <Text variant="subtitle" color={isSelected ? 'surface' : 'textMuted'}>
                {team}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

import clsx from 'clsx';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LEVELS, type Level } from '@/constants/players';

import { getSelectionClass } from './Chip';
import { FormField } from './FormField';
import { LevelDots } from './LevelDots';
import { Text } from './Text';

// The options wrap in pairs, so a narrow screen shows a 2 × 2 grid. A pair has a fixed height because
// Yoga otherwise measures it as wide as the row.
const LEVEL_PAIRS = chunk(LEVELS, 2);

interface LevelPickerProps {
  value: Level | null;
  onChange: (level: Level) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField label={t('common.level')}>
      <View role="radiogroup" aria-label={t('common.level')} className="flex-row flex-wrap gap-1.5">
        {LEVEL_PAIRS.map((levels) => (
          <View key={levels[0]} className="h-14 grow flex-row gap-1.5">
            {levels.map((level) => (
              <Pressable
                key={level}
                role="radio"
                aria-label={t(`common.levels.${level}`)}
                aria-checked={level === value}
                onPress={() => onChange(level)}
                className={clsx(
                  'grow items-center justify-center gap-1 rounded-control border-2 px-1.5 active:opacity-60',
                  getSelectionClass(level === value),
                )}
              >
                <LevelDots level={level} />
                <Text variant="captionStrong">{t(`common.levels.${level}`)}</Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </FormField>
  );
}

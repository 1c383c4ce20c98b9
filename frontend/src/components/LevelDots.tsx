import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEVEL_SCORES, LEVELS, type Level } from '@/constants/players';

export function LevelDots({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`common.levels.${level}`)} className="flex-row gap-[3px]">
      {LEVELS.map((dotLevel) => (
        <View
          key={dotLevel}
          className={clsx(
            'size-[9px] rounded-full',
            LEVEL_SCORES[dotLevel] <= LEVEL_SCORES[level] ? 'bg-text' : 'bg-text/15',
          )}
        />
      ))}
    </View>
  );
}

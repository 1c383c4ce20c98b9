import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';
import { DateTile } from '@/features/schedule/DateTile';
import type { StartLabels } from '@/features/schedule/describeStart';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

interface GameHeadingProps {
  game: Schemas['GameCore'];
  start: StartLabels;
  distance?: string;
  isMuted?: boolean;
}

/** The top of a game's card: when, where and at what level. */
export function GameHeading({ game, start, distance, isMuted = false }: GameHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  const details = [distance, game.visibility === 'friends' && t('games.visibility.friends')].filter(Boolean);
  return (
    <View className="flex-row items-center gap-3">
      <DateTile start={start} isMuted={isMuted} />
      <View className="flex-1 gap-0.5">
        <Text
          variant={isNarrow ? 'label' : 'subtitle'}
          color={isMuted ? 'textMuted' : 'text'}
          numberOfLines={3}
        >
          {game.field.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <LevelDots level={game.level} />
          <Text color="textMuted" className="shrink">
            {[t(`common.levels.${game.level}`), ...(isNarrow ? [] : details)].join(' · ')}
          </Text>
        </View>
        {isNarrow && details.length > 0 && <Text color="textMuted">{details.join(' · ')}</Text>}
      </View>
    </View>
  );
}

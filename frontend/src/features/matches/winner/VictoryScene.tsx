import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Circle, G, Path } from 'react-native-svg';

import { OUTLINE } from '@/components/illustrations/outline';
import { VillageSquare } from '@/components/illustrations/VillageSquare';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { Confetti } from './Confetti';

const SCENE_HEIGHT_RATIO = 0.33;
const NARROW_SCENE_HEIGHT_RATIO = 0.29;
const CONFETTI_HEIGHT_RATIO = 0.72;

/** The crowned mascot under confetti. */
export function VictoryScene({ isFanny }: { isFanny: boolean }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  const heightPt = useSafeAreaFrame().height * (isNarrow ? NARROW_SCENE_HEIGHT_RATIO : SCENE_HEIGHT_RATIO);
  return (
    <View className={clsx(isFanny && 'mb-6')}>
      <VillageSquare mood="delighted" height={heightPt}>
        <G transform="translate(190 -113) rotate(-5)" {...OUTLINE} strokeWidth={3.5}>
          <Path
            d="M-22 0L-28 -30L-12 -18L0 -38L12 -18L28 -30L22 0Q0 5 -22 0Z"
            fill={colors.spiritLevelAmber}
          />
          <Circle cy={-11} r={4} fill={colors.teamB} strokeWidth={2} />
        </G>
      </VillageSquare>
      <Confetti heightPt={heightPt * CONFETTI_HEIGHT_RATIO} />
      {isFanny && (
        <View className="absolute -bottom-7 -rotate-3 self-center rounded-control border-[3px] border-text bg-primary px-5 py-0.5">
          <Text variant="display" maxFontSizeMultiplier={1}>
            {t('matches.winner.fanny')}
          </Text>
        </View>
      )}
    </View>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { colors } from '@/constants/theme';
import type { Size } from '@/utils/geometry';

import { PhotoImage } from '../overlay/PhotoImage';
import { StageFrame } from '../overlay/StageFrame';
import { coverViewport } from '../overlay/viewTransform';
import { Panel } from './Panel';
import { usePanelHeightPt } from './usePanelHeightPt';
import { VerdictSummary } from './VerdictSummary';

/** The photo's size is unknown until it is decoded, so it is framed as the camera's 3:4 view. */
const ASSUMED_PHOTO_SIZE = { width: 3, height: 4 };
const TYPICAL_BOULE_COUNT = 4;
const SCAN_TIMING = { duration: 900, easing: Easing.inOut(Easing.quad) };

/** Runs on the UI thread, so it keeps moving while the JS thread decodes the photo. */
function ScanLine({ viewport }: { viewport: Size }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, SCAN_TIMING), -1, true)), [progress]);
  const { height } = viewport;
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * height }] }));
  return <Animated.View style={[{ height: 4, backgroundColor: colors.primary }, style]} />;
}

export function AnalysingView({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation();
  const heightPt = usePanelHeightPt(TYPICAL_BOULE_COUNT);
  return (
    <Screen header={<ScreenHeader title={t('measure.title')} />} isScrollable={false}>
      <StageFrame photoUri={photoUri}>
        {(viewport) => (
          <>
            <PhotoImage
              uri={photoUri}
              photoSize={ASSUMED_PHOTO_SIZE}
              view={coverViewport(ASSUMED_PHOTO_SIZE, viewport)}
            />
            <ScanLine viewport={viewport} />
          </>
        )}
      </StageFrame>
      <Panel heightPt={heightPt}>
        <View className="gap-3 px-4 pt-3.5">
          <VerdictSummary
            headline={t('measure.analysing.title')}
            detail={t('measure.analysing.message')}
            color="text"
            mood="happy"
          />
          <SkeletonList rowCount={2} />
        </View>
      </Panel>
    </Screen>
  );
}

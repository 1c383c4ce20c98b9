import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { Mood } from './illustrations/Mascot';
import { VillageSquare } from './illustrations/VillageSquare';
import { useBottomPaddingPt } from './Screen';
import { Text } from './Text';

const ILLUSTRATION_HEIGHT_RATIO = 0.4;
/** On a short screen, the illustration leaves this much for the text, two actions and the tab bar. */
const MIN_CONTENT_HEIGHT_PT = 450;
const MIN_ILLUSTRATION_HEIGHT_PT = 180;

interface IllustratedScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  mood: Mood;
  /** A control drawn over the top left corner, such as BackButton. */
  leading?: ReactNode;
}

/** A full-screen state under the village square. `children` are its actions. */
export function IllustratedScreen({
  title,
  message,
  mood,
  leading,
  children,
}: IllustratedScreenProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomPaddingPt = useBottomPaddingPt();
  const isNarrow = useIsNarrowFrame();
  const illustrationHeightPt = Math.max(
    Math.min(frame.height * ILLUSTRATION_HEIGHT_RATIO, frame.height - MIN_CONTENT_HEIGHT_PT),
    MIN_ILLUSTRATION_HEIGHT_PT,
  );
  return (
    <View className="flex-1 bg-background">
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: bottomPaddingPt }}>
        <VillageSquare mood={mood} height={illustrationHeightPt} />
        <View className="gap-2.5 px-6 pt-6">
          <Text variant={isNarrow ? 'title' : 'display'} role="heading" className="text-center">
            {title}
          </Text>
          <Text variant={isNarrow ? 'body' : 'large'} color="textMuted" className="text-center">
            {message}
          </Text>
          <View className="mt-3 gap-2.5">{children}</View>
        </View>
      </ScrollView>
      <View className="absolute left-4" style={{ top: insets.top + 8 }}>
        {leading}
      </View>
    </View>
  );
}

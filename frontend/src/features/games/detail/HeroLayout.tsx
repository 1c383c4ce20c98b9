import clsx from 'clsx';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { VillageSquare } from '@/components/illustrations/VillageSquare';
import { Screen, useBottomPaddingPt } from '@/components/Screen';
import { BackButton } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { GUTTER_PT } from '@/constants/theme';

const HERO_HEIGHT_RATIO = 0.19;
const TOP_BAR_HEIGHT_PT = 60;

interface HeroLayoutProps extends PropsWithChildren {
  /** Shown in the top bar once the illustration has scrolled away. */
  title: string;
  actions: ReactNode;
  footer?: ReactNode;
}

export function HeroLayout({ title, actions, footer, children }: HeroLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPaddingPt = useBottomPaddingPt();
  const heroHeightPt = Math.round(useSafeAreaFrame().height * HERO_HEIGHT_RATIO);
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <Screen isEdgeToEdge isScrollable={false} footer={footer}>
      <ScrollView
        testID="game-detail"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > heroHeightPt - TOP_BAR_HEIGHT_PT)
        }
      >
        <VillageSquare height={insets.top + heroHeightPt} />
        <View className="gap-4 px-4 pt-4" style={{ paddingBottom: footer ? GUTTER_PT : bottomPaddingPt }}>
          {children}
        </View>
      </ScrollView>
      <View
        pointerEvents={isCollapsed ? 'auto' : 'box-none'}
        className={clsx(
          'absolute inset-x-0 top-0 flex-row items-center justify-between gap-3 border-b-2 px-4 pb-1.5',
          isCollapsed ? 'border-border bg-background' : 'border-transparent bg-transparent',
        )}
        style={{ paddingTop: insets.top + 8 }}
      >
        <BackButton />
        {isCollapsed && (
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1} aria-hidden className="flex-1">
            {title}
          </Text>
        )}
        <View className="flex-row gap-2">{actions}</View>
      </View>
    </Screen>
  );
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Icon } from './Icon';

/** An overflow up to this height is padding. */
const OVERFLOW_TOLERANCE_PT = 12;

/** Fills its parent's height, and shows an arrow on its lower edge while content is hidden below. */
export function HintedScrollView({
  contentContainerClassName,
  children,
}: PropsWithChildren<{ contentContainerClassName: string }>): ReactElement {
  const [viewportHeightPt, setViewportHeightPt] = useState(0);
  const [contentHeightPt, setContentHeightPt] = useState(0);
  const [offsetPt, setOffsetPt] = useState(0);
  const hasContentBelow = contentHeightPt - viewportHeightPt - offsetPt > OVERFLOW_TOLERANCE_PT;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setOffsetPt(nativeEvent.contentOffset.y);
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setViewportHeightPt(nativeEvent.layout.height)}>
      <ScrollView
        contentContainerClassName={contentContainerClassName}
        onContentSizeChange={(_widthPt, heightPt) => setContentHeightPt(heightPt)}
        onScroll={handleScroll}
        scrollEventThrottle={32}
      >
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View
          testID="scroll-hint"
          aria-hidden
          pointerEvents="none"
          className="absolute bottom-0 self-center rounded-t-card bg-border px-3"
        >
          <Icon name="chevron-down" size={18} />
        </View>
      )}
    </View>
  );
}

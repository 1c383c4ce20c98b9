import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_PT } from '@/constants/theme';

/** The padding that keeps content above the home bar. Inside a tab, the tab bar already covers it. */
export function useBottomPaddingPt(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? GUTTER_PT : Math.max(insets.bottom, GUTTER_PT);
}

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  /** True when `children` draw under the status bar. */
  isEdgeToEdge?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isEdgeToEdge = false,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPaddingPt = useBottomPaddingPt();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View className="flex-1" style={{ paddingTop: isEdgeToEdge ? 0 : insets.top }}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            className="flex-1"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
          >
            <View
              className="grow gap-4 px-4 pt-1"
              style={{ paddingBottom: footer ? GUTTER_PT : bottomPaddingPt }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className="gap-2 border-t-2 border-border px-4 pt-3"
            style={{ paddingBottom: bottomPaddingPt }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

import clsx from 'clsx';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MAX_COMPACT_HEIGHT_PT = 700;

interface PhoneFrameProps extends PropsWithChildren {
  width: number;
  height: number;
  hasBezel: boolean;
}

/** Gives the app the frame and safe-area insets of a phone of this size. */
export function PhoneFrame({ width, height, hasBezel, children }: PhoneFrameProps): ReactElement {
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <View className={clsx(hasBezel && 'rounded-[46px] bg-camera-background p-2.5')}>
      <View className={clsx('overflow-clip', hasBezel && 'rounded-[36px]')} style={{ width, height }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={height > MAX_COMPACT_HEIGHT_PT ? NOTCHED_INSETS : COMPACT_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomPaddingPt } from '@/components/Screen';

/** The rounded area under the photo. Without `heightPt`, it is as tall as its content. */
export function Panel({ heightPt, children }: PropsWithChildren<{ heightPt?: number }>): ReactElement {
  const bottomPaddingPt = useBottomPaddingPt();
  return (
    <View
      className="overflow-hidden rounded-t-sheet bg-background"
      style={{ height: heightPt, paddingBottom: bottomPaddingPt }}
    >
      {children}
    </View>
  );
}

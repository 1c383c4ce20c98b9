import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { radii } from '@/constants/theme';

import type { Size } from './viewTransform';

/** The photo's area. It extends under the rounded corners of the panel below, which `viewport` excludes. */
export function StageFrame({ children }: { children: (viewport: Size) => ReactElement }): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-camera-background"
      style={{ marginBottom: -radii.sheet, paddingBottom: radii.sheet }}
    >
      <View testID="stage" className="flex-1" onLayout={handleLayout}>
        {viewport && children(viewport)}
      </View>
    </View>
  );
}

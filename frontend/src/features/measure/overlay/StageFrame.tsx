import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { radii } from '@/constants/theme';

import type { Size } from './viewTransform';

const BACKDROP_BLUR_RADIUS_PT = 28;

interface StageFrameProps {
  /** Blurred, it fills the bands beside a photo that is narrower than the stage. */
  photoUri: string | null;
  children: (viewport: Size) => ReactElement;
}

/** The photo's area. It extends under the rounded corners of the panel below, which `viewport` excludes. */
export function StageFrame({ photoUri, children }: StageFrameProps): ReactElement {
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
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel=""
          blurRadius={BACKDROP_BLUR_RADIUS_PT}
          cachePolicy="memory"
          enforceEarlyResizing
          style={[StyleSheet.absoluteFill, { opacity: 0.7 }]}
        />
      ) : null}
      <View testID="stage" className="flex-1" onLayout={handleLayout}>
        {viewport && children(viewport)}
      </View>
    </View>
  );
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useViewportSize } from '@/hooks/useViewportSize';
import type { Size } from '@/utils/geometry';

const BACKDROP_BLUR_RADIUS_PT = 28;

interface StageFrameProps {
  /** Blurred, it fills the bands beside a photo that is narrower than the stage. */
  photoUri: string | null;
  children: (viewport: Size) => ReactElement;
}

/** The photo's area. It extends under the rounded corners of the panel below, which `viewport` excludes. */
export function StageFrame({ photoUri, children }: StageFrameProps): ReactElement {
  const [viewport, handleLayout] = useViewportSize();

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

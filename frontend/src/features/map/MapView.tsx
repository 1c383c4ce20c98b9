import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mapColors } from '@/constants/theme';
import { useViewportSize } from '@/hooks/useViewportSize';

import { MapScene } from './MapScene';
import type { MapViewProps } from './types';

/** The interactive map. It fills its parent, and draws once it has been laid out. */
export function MapView(props: MapViewProps): ReactElement {
  const [viewport, handleLayout] = useViewportSize();
  return (
    <View
      testID="map"
      onLayout={handleLayout}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: mapColors.land }}
    >
      {viewport && <MapScene {...props} viewport={viewport} />}
    </View>
  );
}

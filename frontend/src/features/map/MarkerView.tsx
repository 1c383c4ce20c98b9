import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';

import type { Cluster } from './clustering';
import { MARKER_TARGET_SIZE_PT } from './footprints';
import { MapAnchor } from './MapAnchor';
import type { MapMarker } from './types';
import { useClusterLabel } from './useClusterLabel';

const VARIANT_CLASSES = {
  single: 'size-4 border-surface bg-success',
  cluster: 'h-6 min-w-6 border-surface bg-success px-0.5',
  selected: 'h-6 min-w-6 border-text bg-primary px-0.5',
} as const;

interface MarkerViewProps {
  cluster: Cluster<MapMarker>;
  isSelected: boolean;
  onPress: () => void;
}

export function MarkerView({ cluster, isSelected, onPress }: MarkerViewProps): ReactElement {
  const accessibilityLabel = useClusterLabel(cluster);
  const markerCount = cluster.items.length;
  const restingVariant = markerCount > 1 ? 'cluster' : 'single';

  return (
    <MapAnchor position={cluster.position} width={MARKER_TARGET_SIZE_PT} height={MARKER_TARGET_SIZE_PT}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        className="flex-1 items-center justify-center active:opacity-70"
      >
        <View
          className={clsx(
            'items-center justify-center rounded-full border-2',
            VARIANT_CLASSES[isSelected ? 'selected' : restingVariant],
          )}
        >
          {markerCount > 1 && (
            <Text
              variant="tab"
              color={isSelected ? 'text' : 'surface'}
              allowFontScaling={false}
              selectable={false}
            >
              {markerCount}
            </Text>
          )}
        </View>
      </Pressable>
    </MapAnchor>
  );
}

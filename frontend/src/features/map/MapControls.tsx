import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { MAX_ZOOM, MIN_ZOOM } from './camera';

/** The size of the top-right corner that the buttons and their margins cover. */
export const CONTROLS_SIZE = { width: 56, height: 162 };

interface MapControlsProps {
  zoom: number;
  onZoom: (zoomDelta: number) => void;
  onRecenter: () => void;
}

/** The tap alternatives to pinching and panning. */
export function MapControls({ zoom, onZoom, onRecenter }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute right-3 top-3 gap-2">
      <IconButton
        icon="plus"
        accessibilityLabel={t('map.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <IconButton
        icon="minus"
        accessibilityLabel={t('map.zoomOut')}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
      <IconButton icon="locate-fixed" accessibilityLabel={t('map.recenter')} onPress={onRecenter} />
    </View>
  );
}

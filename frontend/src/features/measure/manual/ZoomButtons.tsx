import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { Size } from '@/utils/geometry';

import type { Rect } from '../overlay/viewTransform';

const ZOOM_STEP = 1.8;
const BUTTONS_SIZE = { width: 44, height: 94 };
const MARGIN_PT = 8;

export function getZoomButtonsRect(viewport: Size): Rect {
  return {
    x: viewport.width - BUTTONS_SIZE.width - MARGIN_PT,
    y: viewport.height - BUTTONS_SIZE.height - MARGIN_PT,
    ...BUTTONS_SIZE,
  };
}

export function ZoomButtons({
  viewport,
  onZoom,
}: {
  viewport: Size;
  onZoom: (factor: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { x, y, height } = getZoomButtonsRect(viewport);
  return (
    <View className="absolute justify-between" style={{ left: x, top: y, height }}>
      <IconButton
        variant="dark"
        icon="zoom-in"
        accessibilityLabel={t('measure.manual.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
      <IconButton
        variant="dark"
        icon="zoom-out"
        accessibilityLabel={t('measure.manual.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
    </View>
  );
}

import clsx from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { mapColors } from '@/constants/theme';
import { useViewportSize } from '@/hooks/useViewportSize';
import type { Position } from '@/services/location/LocationService';
import type { Size } from '@/utils/geometry';

import { createBounds } from './bounds';
import { CameraProvider } from './MapAnchor';
import { computeScale, projectCoordinates } from './projection';
import { TileGrid } from './TileGrid';
import { TownLabels } from './TownLabels';
import { useTiles } from './useTiles';

const ZOOM = 10;
const PIN_SIZE_PT = 22;

function MiniMapScene({ lat, lng, viewport }: Position & { viewport: Size }): ReactElement {
  const layout = useMemo(() => {
    const { x, y } = projectCoordinates({ lat, lng });
    const scale = computeScale(ZOOM);
    const { width, height } = viewport;
    return {
      center: { x, y, zoom: ZOOM },
      bounds: createBounds({ x, y }, width / scale, height / scale),
      labelArea: { visibleBounds: { left: 4, top: 4, right: width - 4, bottom: height - 4 } },
      obstacles: [createBounds({ x: x * scale, y: y * scale }, PIN_SIZE_PT, PIN_SIZE_PT)],
    };
  }, [lat, lng, viewport]);
  const camera = useSharedValue(layout.center);
  const { tiles } = useTiles(layout.bounds, ZOOM);

  return (
    <CameraProvider value={{ camera, viewport }}>
      <TileGrid tiles={tiles} />
      <TownLabels
        tiles={tiles}
        bounds={layout.bounds}
        area={layout.labelArea}
        zoom={ZOOM}
        obstacles={layout.obstacles}
      />
    </CameraProvider>
  );
}

interface MiniMapProps {
  position: Position;
  /** Sets the size and the corner radius. */
  className?: string;
}

/** A decorative, static thumbnail with one pin. The text beside it names the position. */
export function MiniMap({
  position: { lat, lng },
  className = 'size-20 rounded-control',
}: MiniMapProps): ReactElement {
  const [viewport, handleLayout] = useViewportSize();
  return (
    <View
      testID="mini-map"
      aria-hidden
      onLayout={handleLayout}
      className={clsx('pointer-events-none items-center justify-center overflow-hidden', className)}
      style={{ backgroundColor: mapColors.land }}
    >
      {viewport && <MiniMapScene key={`${lat},${lng}`} lat={lat} lng={lng} viewport={viewport} />}
      <View
        className="rounded-full border-2 border-text bg-primary"
        style={{ width: PIN_SIZE_PT, height: PIN_SIZE_PT }}
      />
    </View>
  );
}

import { useMemo, type ReactElement } from 'react';

import type { Position } from '@/services/location/LocationService';
import type { Point, Size } from '@/utils/geometry';

import { createBounds, expandBounds } from './bounds';
import { MARKER_PADDING_PT } from './footprints';
import { CONTROLS_SIZE } from './MapControls';
import { CREDIT_HEIGHT_PT } from './MapCredit';
import { computeScale, convertKmToWorldUnits, projectCoordinates } from './projection';
import { TileGrid } from './TileGrid';
import type { DisplayTile } from './tileLoader';
import { TownLabels } from './TownLabels';
import type { Bounds } from './types';
import { USER_DOT_SIZE_PT } from './UserDot';

interface BaseMapProps {
  tiles: readonly DisplayTile[];
  bounds: Bounds;
  zoom: number;
  viewport: Size;
  bottomInsetPt: number;
  center: Position;
  radiusKm: number | undefined;
  userPoint: Point | null | undefined;
  pinClusters: readonly { bounds: Bounds }[];
  markerClusters: readonly { bounds: Bounds }[];
}

/** The tiles, the search circle, and the town names, which avoid everything drawn above them. */
export function BaseMap({
  tiles,
  bounds,
  zoom,
  viewport: { width, height },
  bottomInsetPt,
  center: { lat, lng },
  radiusKm,
  userPoint,
  pinClusters,
  markerClusters,
}: BaseMapProps): ReactElement {
  const searchCircle = useMemo(() => {
    if (radiusKm === undefined) return undefined;
    return { ...projectCoordinates({ lat, lng }), radius: convertKmToWorldUnits(radiusKm, lat) };
  }, [lat, lng, radiusKm]);

  const obstacles = useMemo(() => {
    const footprints = [
      ...pinClusters.map((cluster) => cluster.bounds),
      ...markerClusters.map((cluster) => expandBounds(cluster.bounds, -MARKER_PADDING_PT)),
    ];
    if (userPoint) {
      const scale = computeScale(zoom);
      const anchor = { x: userPoint.x * scale, y: userPoint.y * scale };
      footprints.push(createBounds(anchor, USER_DOT_SIZE_PT, USER_DOT_SIZE_PT));
    }
    return footprints;
  }, [pinClusters, markerClusters, userPoint, zoom]);

  const labelArea = useMemo(
    () => ({
      visibleBounds: { left: 0, top: 0, right: width, bottom: height - bottomInsetPt - CREDIT_HEIGHT_PT },
      coveredBounds: {
        left: width - CONTROLS_SIZE.width,
        top: 0,
        right: width,
        bottom: CONTROLS_SIZE.height,
      },
    }),
    [width, height, bottomInsetPt],
  );

  return (
    <>
      <TileGrid tiles={tiles} searchCircle={searchCircle} />
      <TownLabels tiles={tiles} bounds={bounds} zoom={zoom} obstacles={obstacles} area={labelArea} />
    </>
  );
}

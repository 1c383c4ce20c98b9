import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, mapColors } from '@/constants/theme';

import { MapAnchor } from './MapAnchor';
import { computeScale, TILE_SIZE_PT } from './projection';
import type { LayerName, SourceTile, TileAddress } from './tileFormat';
import { buildPathData, computeTileWindow, PATH_UNITS_PER_PT } from './tilePaths';
import type { Point } from './types';

/** Neighbouring tiles overlap, or a hairline would show between them at a fractional scale. */
const OVERLAP_PT = 1;
const VIEW_SIZE_PT = TILE_SIZE_PT + 2 * OVERLAP_PT;
const VIEW_BOX = [-OVERLAP_PT, -OVERLAP_PT, VIEW_SIZE_PT, VIEW_SIZE_PT].map(convertToPathUnits).join(' ');
/** A square around the tile. Under the even-odd rule it turns the rings of the land into water. */
const WATER_FRAME = 'M-99 -99H2199V2199H-99Z';
const AREA_LAYERS = ['grass', 'forest', 'urban', 'builtUp'] as const;

/** In world units. */
export interface SearchCircle extends Point {
  radius: number;
}

function convertToPathUnits(lengthPt: number): number {
  return lengthPt * PATH_UNITS_PER_PT;
}

interface StrokeProps {
  data: string;
  color: string;
  widthPt: number;
  dashesPt?: number[];
}

function Stroke({ data, color, widthPt, dashesPt }: StrokeProps): ReactElement | null {
  if (!data) return null;
  return (
    <Path
      d={data}
      fill="none"
      stroke={color}
      strokeWidth={convertToPathUnits(widthPt)}
      strokeDasharray={dashesPt?.map(convertToPathUnits)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function TileLayers({ address, source }: { address: TileAddress; source: SourceTile }): ReactElement {
  const tileWindow = computeTileWindow(address, source.address);
  const buildRings = (name: LayerName): string =>
    buildPathData(source.layers.get(name) ?? [], true, tileWindow);
  const buildLines = (name: LayerName): string =>
    buildPathData(source.layers.get(name) ?? [], false, tileWindow);
  const [roads, highways, shoreline] = [buildLines('road'), buildLines('highway'), buildRings('shoreline')];
  /** Line widths are given for zoom 11, the zoom of a 10 km radius. */
  const widthScale = Math.max(0.4, 1.28 ** (address.zoom - 11));

  return (
    <G fillRule="evenodd">
      <Path d={WATER_FRAME} fill={mapColors.land} />
      {AREA_LAYERS.map((name) => (
        <Path key={name} d={buildRings(name)} fill={mapColors[name]} />
      ))}
      <Stroke data={buildLines('border')} color={mapColors.border} widthPt={1.3} dashesPt={[5, 4]} />
      <Stroke data={buildLines('river')} color={mapColors.river} widthPt={3.6 * widthScale} />
      <Stroke
        data={buildLines('railway')}
        color={mapColors.railway}
        widthPt={1.2 * widthScale}
        dashesPt={[4, 4]}
      />
      <Stroke data={roads} color={mapColors.roadCasing} widthPt={3 * widthScale + 1.4} />
      <Stroke data={highways} color={mapColors.highwayCasing} widthPt={4.2 * widthScale + 1.6} />
      <Stroke data={roads} color={mapColors.road} widthPt={3 * widthScale} />
      <Stroke data={highways} color={mapColors.road} widthPt={4.2 * widthScale} />
      <Path d={WATER_FRAME + shoreline} fill={mapColors.water} />
      <Stroke data={shoreline} color={mapColors.waterEdge} widthPt={1.3} />
    </G>
  );
}

interface TileViewProps extends TileAddress {
  source: SourceTile | undefined;
  searchCircle?: SearchCircle;
}

/** One display tile. The platform rasterizes it once, and gestures only transform the bitmap. */
export const TileView = memo(function TileView({ zoom, x, y, source, searchCircle }: TileViewProps) {
  const tileCount = 2 ** zoom;
  const pathScale = convertToPathUnits(computeScale(zoom));
  const layers = useMemo(
    () => source && <TileLayers address={{ zoom, x, y }} source={source} />,
    [zoom, x, y, source],
  );

  return (
    <MapAnchor
      position={{ x: (x + 0.5) / tileCount, y: (y + 0.5) / tileCount }}
      width={VIEW_SIZE_PT}
      height={VIEW_SIZE_PT}
      nativeZoom={zoom}
    >
      <Svg width={VIEW_SIZE_PT} height={VIEW_SIZE_PT} viewBox={VIEW_BOX}>
        {layers ?? <Path d={WATER_FRAME} fill={mapColors.water} />}
        {searchCircle && (
          <Circle
            cx={(searchCircle.x - x / tileCount) * pathScale}
            cy={(searchCircle.y - y / tileCount) * pathScale}
            r={searchCircle.radius * pathScale}
            fill={colors.teamA}
            fillOpacity={0.045}
            stroke={colors.teamA}
            strokeOpacity={0.6}
            strokeWidth={convertToPathUnits(1.6)}
            strokeDasharray={[5, 6].map(convertToPathUnits)}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </MapAnchor>
  );
});

import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, mapColors } from '@/constants/theme';
import type { Point } from '@/utils/geometry';

import { MapAnchor } from './MapAnchor';
import { computeScale, TILE_SIZE_PT } from './projection';
import { AREA_LAYER_NAMES, type LayerName, type SourceTile, type TileAddress } from './tileFormat';
import { buildPathData, computeTileWindow, PATH_UNITS_PER_PT } from './tilePaths';

/** Neighbouring tiles overlap, or a hairline would show between them at a fractional scale. */
const OVERLAP_PT = 1;
const VIEW_SIZE_PT = TILE_SIZE_PT + 2 * OVERLAP_PT;
const VIEW_BOX = [-OVERLAP_PT, -OVERLAP_PT, VIEW_SIZE_PT, VIEW_SIZE_PT].map(convertToPathUnits).join(' ');
/** A square around the tile. Under the even-odd rule it inverts the rings that follow it. */
const TILE_FRAME = 'M-99 -99H2199V2199H-99Z';
/** Composites the tile as one layer, so that its edge is antialiased once and not once per path. */
const LAYER_STYLE = { backfaceVisibility: 'hidden' } as const;
/** Factor of the line widths, by zoom level. */
const WIDTH_SCALES: Record<number, number> = {
  8: 0.42,
  9: 0.72,
  10: 0.85,
  11: 1,
  12: 1.25,
  13: 1.55,
  14: 1.9,
  15: 2.3,
};
const OVERVIEW_WIDTH_SCALE = 0.35;
const MIN_ROAD_ZOOM = 6;

/** In world units. */
export interface SearchCircle extends Point {
  radius: number;
}

function convertToPathUnits(lengthPt: number): number {
  return lengthPt * PATH_UNITS_PER_PT;
}

interface FillProps {
  data: string;
  color: string;
  opacity?: number;
}

function Fill({ data, color, opacity = 1 }: FillProps): ReactElement | null {
  return data ? <Path d={data} fill={color} fillOpacity={opacity} fillRule="evenodd" /> : null;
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
  const roads = address.zoom >= MIN_ROAD_ZOOM ? buildLines('road') : '';
  const highways = buildLines('highway');
  const shoreline = buildRings('shoreline');
  const widthScale = WIDTH_SCALES[address.zoom] ?? OVERVIEW_WIDTH_SCALE;

  return (
    <>
      <Fill data={TILE_FRAME} color={mapColors.land} />
      {AREA_LAYER_NAMES.map((name) => (
        <Fill key={name} data={buildRings(name)} color={mapColors[name]} />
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
      <Fill data={TILE_FRAME + shoreline} color={mapColors.water} />
      <Stroke data={shoreline} color={mapColors.waterEdge} widthPt={1.3} />
    </>
  );
}

/** Outlines the circle, and fades the map outside it. */
function SearchArea({ address, circle }: { address: TileAddress; circle: SearchCircle }): ReactElement {
  const pathScale = convertToPathUnits(computeScale(address.zoom));
  const x = (circle.x - address.x / 2 ** address.zoom) * pathScale;
  const y = (circle.y - address.y / 2 ** address.zoom) * pathScale;
  const radius = circle.radius * pathScale;
  const tileSize = convertToPathUnits(TILE_SIZE_PT);
  // At a high zoom the outline has thousands of dashes, so only the tiles near it stroke it.
  const isOutlineNear = Math.abs(Math.hypot(x - tileSize / 2, y - tileSize / 2) - radius) < tileSize;
  const arc = `A${radius} ${radius} 0 0 1`;
  const outline = `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
  return (
    <>
      <Fill data={TILE_FRAME + outline} color={colors.background} opacity={0.18} />
      {isOutlineNear && (
        <Stroke data={outline} color={mapColors.searchOutline} widthPt={1.7} dashesPt={[5, 6]} />
      )}
    </>
  );
}

interface TileViewProps extends TileAddress {
  source: SourceTile | undefined;
  searchCircle?: SearchCircle;
}

/** One display tile. The platform rasterizes it once, and gestures only transform the bitmap. */
export const TileView = memo(function TileView({ zoom, x, y, source, searchCircle }: TileViewProps) {
  const tileCount = 2 ** zoom;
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
      <Svg width={VIEW_SIZE_PT} height={VIEW_SIZE_PT} viewBox={VIEW_BOX} style={LAYER_STYLE}>
        {layers ?? <Fill data={TILE_FRAME} color={mapColors.water} />}
        {searchCircle && <SearchArea address={{ zoom, x, y }} circle={searchCircle} />}
      </Svg>
    </MapAnchor>
  );
});

import { memo, useMemo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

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
/** A square around the tile. Under the even-odd rule it inverts the rings that follow it. */
const TILE_FRAME = 'M-99 -99H2199V2199H-99Z';
/** Composites the tile as one layer, so that its edge is antialiased once and not once per path. */
const LAYER_STYLE = { backfaceVisibility: 'hidden' } as const;
const AREA_LAYERS = ['meadow', 'grass', 'woodland', 'forest', 'suburb', 'city'] as const;
/** Factor of the line widths, by zoom level. */
const WIDTH_SCALES: Record<number, number> = {
  8: 0.42,
  9: 0.72,
  10: 0.85,
  11: 1,
  12: 1.25,
  13: 1.55,
  14: 1.9,
};
const OVERVIEW_WIDTH_SCALE = 0.35;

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
  const widthScale = WIDTH_SCALES[address.zoom] ?? OVERVIEW_WIDTH_SCALE;

  return (
    <G fillRule="evenodd">
      <Path d={TILE_FRAME} fill={mapColors.land} />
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
      <Path d={TILE_FRAME + shoreline} fill={mapColors.water} />
      <Stroke data={shoreline} color={mapColors.waterEdge} widthPt={1.3} />
    </G>
  );
}

/** Outlines the circle, and fades the map outside it. */
function SearchArea({ address, circle }: { address: TileAddress; circle: SearchCircle }): ReactElement {
  const pathScale = convertToPathUnits(computeScale(address.zoom));
  const x = (circle.x - address.x / 2 ** address.zoom) * pathScale;
  const y = (circle.y - address.y / 2 ** address.zoom) * pathScale;
  const radius = circle.radius * pathScale;
  const arc = `A${radius} ${radius} 0 0 1`;
  const outline = `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
  return (
    <>
      <Path d={TILE_FRAME + outline} fillRule="evenodd" fill={colors.background} fillOpacity={0.3} />
      <Stroke data={outline} color={mapColors.searchOutline} widthPt={1.7} dashesPt={[5, 6]} />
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
        {layers ?? <Path d={TILE_FRAME} fill={mapColors.water} />}
        {searchCircle && <SearchArea address={{ zoom, x, y }} circle={searchCircle} />}
      </Svg>
    </MapAnchor>
  );
});

import { memo, useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { colors, fonts, mapColors } from '@/constants/theme';
import type { Point } from '@/utils/geometry';

import { createBounds } from './bounds';
import { estimateTextWidth } from './footprints';
import { LABEL_METRICS, placeLabels, selectTowns, TOWN_DOT_SIZE_PT, type TownLabel } from './labelPlacement';
import { isLabelLegible, type LabelArea } from './labelVisibility';
import { MapAnchor } from './MapAnchor';
import type { DisplayTile } from './tileLoader';
import type { Bounds } from './types';

const RANK_STYLES = {
  city: { fontFamily: fonts.display, color: colors.text },
  town: { fontFamily: fonts.strong, color: colors.textMuted },
  village: { fontFamily: fonts.regular, color: colors.textMuted },
} as const;

const HALO_STYLE = { textShadowColor: mapColors.land, textShadowRadius: 3 };
/** Wider than any name, so that a low width estimate never truncates one. */
const TEXT_WIDTH_PT = 320;

interface TownNameProps extends Pick<TownLabel, 'town' | 'rank' | 'hasDot'> {
  offsetX: number;
  offsetY: number;
  area: LabelArea;
}

const TownName = memo(function TownName({ town, rank, hasDot, offsetX, offsetY, area }: TownNameProps) {
  const { fontSize, height } = LABEL_METRICS[rank];
  const width = estimateTextWidth(town.name, fontSize);

  function isVisibleAt({ x, y }: Point): boolean {
    'worklet';
    return isLabelLegible(createBounds({ x: x + offsetX, y: y + offsetY }, width, height), area);
  }

  const frame = {
    left: TOWN_DOT_SIZE_PT / 2 + offsetX - TEXT_WIDTH_PT / 2,
    top: TOWN_DOT_SIZE_PT / 2 + offsetY - height / 2,
    width: TEXT_WIDTH_PT,
  };
  return (
    <MapAnchor position={town} width={TOWN_DOT_SIZE_PT} height={TOWN_DOT_SIZE_PT} isVisibleAt={isVisibleAt}>
      {hasDot && <View className="flex-1 rounded-full border-[1.5px] border-text-muted bg-surface" />}
      <View className="absolute" style={frame}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          className="text-center"
          style={[RANK_STYLES[rank], HALO_STYLE, { fontSize, lineHeight: height }]}
        >
          {town.name}
        </Text>
      </View>
    </MapAnchor>
  );
});

interface TownLabelsProps {
  tiles: readonly DisplayTile[];
  bounds: Bounds;
  zoom: number;
  obstacles: readonly Bounds[];
  area: LabelArea;
}

export function TownLabels({ tiles, bounds, zoom, obstacles, area }: TownLabelsProps): ReactElement[] {
  const labels = useMemo(
    () => placeLabels(selectTowns(tiles, bounds, zoom), zoom, obstacles),
    [tiles, bounds, zoom, obstacles],
  );
  return labels.map(({ town, rank, hasDot, offset }) => (
    <TownName
      key={`${town.x}_${town.y}`}
      town={town}
      rank={rank}
      hasDot={hasDot}
      offsetX={offset.x}
      offsetY={offset.y}
      area={area}
    />
  ));
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { colors, fonts, illustrationColors } from '@/constants/theme';

import type { Cluster } from './clustering';
import { computePinWidth, PIN_FONT_SIZE_PT, PIN_HEIGHT_PT } from './footprints';
import { MapAnchor } from './MapAnchor';
import type { MapPin } from './types';
import { useClusterLabel } from './useClusterLabel';

const VARIANTS = {
  normal: { fill: colors.surface, stroke: colors.text, textColor: 'text' },
  selected: { fill: colors.primary, stroke: colors.text, textColor: 'text' },
  dimmed: { fill: colors.surfaceMuted, stroke: colors.borderStrong, textColor: 'textMuted' },
} as const;

const TEXT_STYLE = { fontFamily: fonts.strong, fontSize: PIN_FONT_SIZE_PT, lineHeight: 20 };

/** A speech bubble whose tail ends at the bottom centre of the pin. */
function buildBubblePath(width: number): string {
  const middle = width / 2;
  return (
    `M17 4H${width - 17}a16 16 0 0 1 0 32H${middle + 7}L${middle} ${PIN_HEIGHT_PT - 1.5}` +
    `L${middle - 7} 36H17a16 16 0 0 1 0 -32Z`
  );
}

interface PinViewProps {
  cluster: Cluster<MapPin>;
  isSelected: boolean;
  onPress: () => void;
}

export function PinView({ cluster, isSelected, onPress }: PinViewProps): ReactElement {
  const accessibilityLabel = useClusterLabel(cluster);
  const width = computePinWidth(cluster.seed.label);
  const restingVariant = cluster.items.every((pin) => pin.isDimmed) ? 'dimmed' : 'normal';
  const { fill, stroke, textColor } = VARIANTS[isSelected ? 'selected' : restingVariant];

  return (
    <MapAnchor position={cluster.position} width={width} height={PIN_HEIGHT_PT} offsetY={-PIN_HEIGHT_PT / 2}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        className="flex-1 active:opacity-70"
      >
        <Svg width={width} height={PIN_HEIGHT_PT}>
          <Path
            d={buildBubblePath(width)}
            fill={fill}
            stroke={stroke}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={18} cy={20} r={8} fill={illustrationColors.steel} stroke={stroke} strokeWidth={1.8} />
          <Path d="M11 17.5q7 7.5 14.5 3" fill="none" stroke={stroke} strokeWidth={1.1} />
        </Svg>
        <Text
          color={textColor}
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          className="absolute left-7 right-1.5 top-2.5 text-center"
          style={TEXT_STYLE}
        >
          {cluster.seed.label}
        </Text>
        {cluster.items.length > 1 && (
          <View className="absolute -right-2 -top-2 h-[22px] min-w-[22px] items-center justify-center rounded-full border-[1.5px] border-surface bg-text px-1">
            <Text color="surface" variant="tab" allowFontScaling={false} selectable={false}>
              +{cluster.items.length - 1}
            </Text>
          </View>
        )}
      </Pressable>
    </MapAnchor>
  );
}

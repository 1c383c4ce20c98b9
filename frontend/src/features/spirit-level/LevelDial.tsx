import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

import {
  BUBBLE_RADIUS,
  DIAL_SIZE,
  DISTORTION_RING_RADIUS,
  LEVEL_RING_RADIUS,
  RIM_RADIUS,
  type BubbleOffset,
} from './bubbleGeometry';
import type { LevelIndication } from './useSpiritLevel';

const VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;
const OUTLINE_WIDTH = 1.25;
const HIGH_SIDE_ARC_RADIANS = 0.32;

function formatPoint(radius: number, angleRadians: number): string {
  return `${(radius * Math.cos(angleRadians)).toFixed(1)} ${(radius * Math.sin(angleRadians)).toFixed(1)}`;
}

function createCirclePath(radius: number): string {
  return `M${radius} 0A${radius} ${radius} 0 0 1 ${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0Z`;
}

function createArcPath(radius: number, startRadians: number, endRadians: number): string {
  return `M${formatPoint(radius, startRadians)}A${radius} ${radius} 0 0 1 ${formatPoint(radius, endRadians)}`;
}

const TICKS_PATH = range(24)
  .map((index) => {
    const angleRadians = (index * Math.PI) / 12;
    const length = index % 6 === 0 ? 13 : 6;
    return `M${formatPoint(RIM_RADIUS, angleRadians)}L${formatPoint(RIM_RADIUS - length, angleRadians)}`;
  })
  .join('');

interface LevelDialProps {
  sizePt: number;
  status: LevelIndication['status'];
  bubbleOffset: SharedValue<BubbleOffset>;
}

/** The bubble and its rings. The centre stays translucent so that the jack shows through. */
export const LevelDial = memo(function LevelDial({ sizePt, status, bubbleOffset }: LevelDialProps) {
  const scale = sizePt / DIAL_SIZE;
  const isLevel = status === 'level';
  const hasReading = status !== 'starting' && status !== 'unavailable';
  const hasHighSide = status === 'tilted' || status === 'distorted';

  const bubbleStyle = useAnimatedStyle(() => {
    const { x, y } = bubbleOffset.get();
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });
  const highSideStyle = useAnimatedStyle(() => {
    const { x, y } = bubbleOffset.get();
    return { transform: [{ rotate: `${Math.atan2(y, x).toFixed(3)}rad` }] };
  });

  return (
    <View aria-hidden testID="level-dial" style={{ width: sizePt, height: sizePt }}>
      <Svg width={sizePt} height={sizePt} viewBox={VIEW_BOX}>
        {hasReading && (
          <G>
            <OutlinedPath d={createCirclePath(RIM_RADIUS) + TICKS_PATH} width={2} />
            <OutlinedPath d={createCirclePath(DISTORTION_RING_RADIUS)} width={1.25} dashArray="6 9.36" />
          </G>
        )}
        <OutlinedPath
          d={createCirclePath(LEVEL_RING_RADIUS)}
          width={isLevel ? 6 : 2.5}
          color={isLevel ? colors.spiritLevelGreen : colors.surface}
        />
      </Svg>
      {hasHighSide && (
        <Animated.View style={[StyleSheet.absoluteFill, highSideStyle]}>
          <Svg width={sizePt} height={sizePt} viewBox={VIEW_BOX}>
            <OutlinedPath
              d={createArcPath(RIM_RADIUS + 2, -HIGH_SIDE_ARC_RADIANS, HIGH_SIDE_ARC_RADIANS)}
              width={9}
              color={colors.spiritLevelAmber}
            />
          </Svg>
        </Animated.View>
      )}
      {hasReading && (
        <Animated.View testID="level-bubble" style={[StyleSheet.absoluteFill, bubbleStyle]}>
          <Svg width={sizePt} height={sizePt} viewBox={VIEW_BOX}>
            <Bubble isLevel={isLevel} />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
});

function Bubble({ isLevel }: { isLevel: boolean }): ReactElement {
  const color = isLevel ? colors.spiritLevelGreen : colors.spiritLevelAmber;
  return (
    <G>
      <Circle r={BUBBLE_RADIUS} fill={color} fillOpacity={isLevel ? 0.2 : 0.4} />
      <OutlinedPath
        d={createCirclePath(BUBBLE_RADIUS - 1.5)}
        width={isLevel ? 2.5 : 4}
        color={isLevel ? colors.surface : color}
      />
      <Path
        d={createArcPath(BUBBLE_RADIUS - 9, Math.PI * 1.08, Math.PI * 1.42)}
        fill="none"
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

interface OutlinedPathProps {
  d: string;
  width: number;
  color?: string;
  dashArray?: string;
}

/** A stroke with a dark outline, which keeps it readable on pale gravel. */
function OutlinedPath({ d, width, color = colors.surface, dashArray }: OutlinedPathProps): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeDasharray={dashArray}>
      <Path
        d={d}
        stroke={colors.cameraBackground}
        strokeOpacity={0.75}
        strokeWidth={width + 2 * OUTLINE_WIDTH}
      />
      <Path d={d} stroke={color} strokeWidth={width} />
    </G>
  );
}

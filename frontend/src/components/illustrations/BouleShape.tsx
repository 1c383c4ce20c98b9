import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/constants/theme';

import { OUTLINE } from './outline';

const UNIT_RADIUS = 30;

const FINISHES = {
  steel: { fill: illustrationColors.steel, shade: illustrationColors.steelShade },
  dark: { fill: illustrationColors.darkSteel, shade: illustrationColors.darkSteelShade },
} as const;

interface BouleShapeProps {
  x: number;
  y: number;
  radius: number;
  finish?: keyof typeof FINISHES;
}

/** A boule centred on (x, y) with its shadow, for use inside an Svg. */
export function BouleShape({ x, y, radius, finish = 'steel' }: BouleShapeProps): ReactElement {
  const { fill, shade } = FINISHES[finish];
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / UNIT_RADIUS})`}>
      <Ellipse cx={3} cy={29} rx={30} ry={6} fill={illustrationColors.shadow} />
      <Circle r={UNIT_RADIUS} fill={fill} />
      <Path d="M-29 8A30 30 0 0 0 29 8A33 25 0 0 1 -29 8Z" fill={shade} />
      <Path
        d="M-28 -9Q-4 12 29 6 M-30 0Q-6 21 26 15"
        fill="none"
        stroke={colors.text}
        strokeWidth={1.6}
        opacity={0.5}
      />
      <Path
        d="M-17 -14Q-13 -21 -5 -23"
        fill="none"
        stroke={colors.surface}
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.85}
      />
      <Circle r={UNIT_RADIUS} fill="none" {...OUTLINE} strokeWidth={3.4} />
    </G>
  );
}

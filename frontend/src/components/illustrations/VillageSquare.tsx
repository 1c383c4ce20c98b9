import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/constants/theme';

import { BouleShape } from './BouleShape';
import { MascotShape, type Mood } from './Mascot';
import { OUTLINE } from './outline';

// The scene is 390 units wide with the ground's lower edge at y = 0. The sky extends far above it,
// so that the width always sets the scale and `height` only crops the sky.
const VIEW_BOX = '0 -800 390 800';

const GRAVEL = [
  [22, -20],
  [58, -48],
  [128, -10],
  [262, -52],
  [286, -12],
  [352, -22],
  [370, -50],
] as const;

const FLAGS = [
  { x: 112, y: -143, color: colors.teamB },
  { x: 140, y: -136, color: colors.primary },
  { x: 168, y: -132, color: colors.teamA },
  { x: 196, y: -131, color: colors.surface },
  { x: 224, y: -132, color: colors.teamB },
  { x: 252, y: -137, color: colors.primary },
  { x: 280, y: -144, color: colors.teamA },
] as const;

interface VillageSquareProps extends PropsWithChildren {
  height: number;
  /** Draws the mascot large, in the foreground. Without it, the mascot is jack-sized between the boules. */
  mood?: Mood;
}

/** The full-width village square. `children` are SVG elements drawn on top, in scene units. */
export function VillageSquare({ height, mood, children }: VillageSquareProps): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden bg-sky" style={{ height }}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Circle cx={268} cy={-192} r={24} fill={illustrationColors.sun} />
        <Path d="M92 -222a13 13 0 0 1 6 -24a18 18 0 0 1 34 -4a14 14 0 0 1 10 28Z" fill={colors.surface} />
        <Path d="M0 -118Q70 -150 160 -112T390 -128V-60H0Z" fill={illustrationColors.hillFar} />
        <Path d="M0 -96Q90 -118 200 -92T390 -106V-60H0Z" fill={illustrationColors.hill} />
        <House x={mood ? 262 : 176} />
        <Rect y={-70} width={390} height={71} fill={colors.sand} />
        <Path d="M0 -70H390" {...OUTLINE} strokeWidth={2.5} />
        {GRAVEL.map(([x, y]) => (
          <Ellipse key={x} cx={x} cy={y} rx={3} ry={1.8} fill={illustrationColors.gravel} />
        ))}
        <G transform="translate(0 -22)">
          <Path d="M80 -154Q196 -108 312 -154" fill="none" {...OUTLINE} strokeWidth={1.5} />
          {FLAGS.map(({ x, y, color }) => (
            <Path key={x} d={`M${x - 7} ${y}h14l-7 14Z`} fill={color} {...OUTLINE} strokeWidth={1.5} />
          ))}
        </G>
        <PlaneTree x={44} scale={1} />
        <PlaneTree x={352} scale={1.1} />
        {mood ? <LargeMascotGroup mood={mood} /> : <SmallMascotGroup />}
        {children}
      </Svg>
    </View>
  );
}

function LargeMascotGroup({ mood }: { mood: Mood }): ReactElement {
  return (
    <G>
      <Ellipse cx={192} cy={-17} rx={48} ry={8} fill={illustrationColors.shadow} />
      <BouleShape x={94} y={-42} radius={28} />
      <BouleShape x={300} y={-36} radius={24} finish="dark" />
      <G transform="translate(126 -136) scale(1.07)">
        <MascotShape mood={mood} />
      </G>
    </G>
  );
}

function SmallMascotGroup(): ReactElement {
  return (
    <G>
      <Ellipse cx={199} cy={-16} rx={14} ry={3} fill={illustrationColors.shadow} />
      <BouleShape x={140} y={-36} radius={19} />
      <BouleShape x={254} y={-42} radius={17} finish="dark" />
      <G transform="translate(179 -51) scale(0.32)">
        <MascotShape mood="happy" />
      </G>
    </G>
  );
}

function House({ x }: { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} -70)`} {...OUTLINE} strokeWidth={2.5}>
      <Rect x={-30} y={-42} width={68} height={42} fill={illustrationColors.wall} />
      <Path d="M-37 -42L-22 -60H30L45 -42Z" fill={illustrationColors.roof} />
      <Path d="M-19 0V-19a8 8 0 0 1 16 0V0Z" fill={illustrationColors.shutter} />
      <Path d="M9 -30h18v16h-18Z M18 -30v16" fill={illustrationColors.shutter} strokeWidth={2} />
    </G>
  );
}

function PlaneTree({ x, scale }: { x: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(${x} -62) scale(${scale})`}>
      <Path d="M-9 0L-6 -60H6L9 0Z" fill={illustrationColors.trunk} {...OUTLINE} strokeWidth={2.5} />
      <Path
        d="M-2 -14v-8 M2 -33v-6"
        stroke={illustrationColors.trunkPatch}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M-30 -56A22 22 0 0 1 -42 -96A24 24 0 0 1 -6 -122A25 25 0 0 1 38 -104A25 25 0 0 1 30 -56A44 30 0 0 1 -30 -56Z"
        fill={illustrationColors.foliage}
        {...OUTLINE}
        strokeWidth={2.5}
      />
      <Path
        d="M-28 -92q5 -11 17 -10 M10 -72q12 1 18 -9"
        fill="none"
        stroke={illustrationColors.foliageDark}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { colors, illustrationColors } from '@/constants/theme';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { BouleShape } from './BouleShape';
import { MascotShape, type Mood } from './Mascot';

const NARROW_SCALE = 0.7;

/** The mascot between two boules on a patch of sand. */
export function Vignette({ mood }: { mood: Mood }): ReactElement {
  const scale = useIsNarrowFrame() ? NARROW_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={140 * scale} viewBox="0 0 240 140">
        <Circle cx={120} cy={68} r={68} fill={colors.sky} />
        <Circle cx={172} cy={26} r={16} fill={illustrationColors.sun} />
        <Ellipse cx={120} cy={118} rx={118} ry={21} fill={colors.sand} />
        <Ellipse cx={122} cy={120} rx={38} ry={7} fill={illustrationColors.shadow} />
        <BouleShape x={46} y={96} radius={24} />
        <BouleShape x={192} y={98} radius={20} finish="dark" />
        <G transform="translate(70 28) scale(0.84)">
          <MascotShape mood={mood} />
        </G>
      </Svg>
    </View>
  );
}

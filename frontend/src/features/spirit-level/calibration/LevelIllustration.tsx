import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BouleShape } from '@/components/illustrations/BouleShape';
import { MascotShape } from '@/components/illustrations/Mascot';
import { OUTLINE } from '@/components/illustrations/outline';
import { colors, illustrationColors } from '@/constants/theme';

/** The mascot on a builder's level that balances on a boule: tilted until the phone is calibrated. */
export function LevelIllustration({ isCalibrated }: { isCalibrated: boolean }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-160 -140 320 270">
      <Circle cx={108} cy={-100} r={24} fill={illustrationColors.sun} />
      <Path d="M-140 -78a13 13 0 0 1 6 -24a18 18 0 0 1 34 -4a14 14 0 0 1 10 28Z" fill={colors.surface} />
      {/* The ground extends past the view box, to fill a container of any shape. */}
      <Path d="M-480 50Q-320 10 -160 46T160 40T480 46V90H-480Z" fill={illustrationColors.hill} />
      <Rect x={-480} y={76} width={960} height={400} fill={colors.sand} {...OUTLINE} strokeWidth={2.5} />
      <BouleShape x={0} y={78} radius={34} />
      <G transform={`rotate(${isCalibrated ? 0 : -8} 0 44)`}>
        <G transform="translate(-60 -114)">
          <MascotShape mood={isCalibrated ? 'delighted' : 'happy'} />
        </G>
        <G {...OUTLINE} strokeWidth={3.5}>
          <Rect x={-132} y={-3} width={264} height={46} rx={12} fill={illustrationColors.roof} />
          <Circle cx={-106} cy={20} r={7} fill={colors.sky} />
          <Circle cx={106} cy={20} r={7} fill={colors.sky} />
          <Rect
            x={-62}
            y={6}
            width={124}
            height={28}
            rx={14}
            fill={isCalibrated ? colors.spiritLevelGreen : colors.primary}
          />
          <Ellipse cx={isCalibrated ? 0 : 40} cy={20} rx={13} ry={8} fill={colors.surface} strokeWidth={2} />
          <Path d="M-20 6V34 M20 6V34" strokeWidth={2.5} />
        </G>
      </G>
    </Svg>
  );
}

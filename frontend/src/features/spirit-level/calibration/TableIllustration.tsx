import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { MascotShape } from '@/components/illustrations/Mascot';
import { OUTLINE } from '@/components/illustrations/outline';
import { colors, fonts, illustrationColors } from '@/constants/theme';

const PHONE_OFFSET = 80;

/** A table seen from above, with the phone's camera end overhanging the left edge, or the right one. */
export function TableIllustration({ isTurned }: { isTurned: boolean }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-165 -150 330 300">
      <G transform="translate(0 -48)">
        <Rect
          x={-112}
          y={-82}
          width={224}
          height={164}
          rx={14}
          fill={colors.sand}
          {...OUTLINE}
          strokeWidth={3}
        />
        <Path d="M-110 -41H110 M-110 0H110 M-110 41H110" stroke={illustrationColors.gravel} strokeWidth={2} />
        {isTurned ? <TurnArrow /> : <MascotOnTable />}
        <G transform={`translate(0 26) rotate(${isTurned ? 180 : 0}) translate(${-PHONE_OFFSET} 0)`}>
          <PhoneFromAbove />
        </G>
      </G>
      <G transform={`translate(0 88) scale(${isTurned ? -1 : 1} 1)`}>
        <SideView />
      </G>
    </Svg>
  );
}

function MascotOnTable(): ReactElement {
  return (
    <G transform="translate(26 -68) scale(0.6)">
      <MascotShape mood="happy" />
    </G>
  );
}

/** The first position as a dashed outline, and the arc that leads to the second. */
function TurnArrow(): ReactElement {
  return (
    <G>
      <Rect
        x={-PHONE_OFFSET - 64}
        y={-6}
        width={128}
        height={64}
        rx={13}
        fill={colors.surface}
        fillOpacity={0.45}
        {...OUTLINE}
        strokeWidth={2}
        strokeDasharray="5 7"
      />
      <G fill="none" {...OUTLINE}>
        <Path d="M-68 -20Q0 -86 66 -22 M48 -21L68 -20L67 -40" strokeWidth={12} />
        <Path d="M-68 -20Q0 -86 66 -22 M48 -21L68 -20L67 -40" strokeWidth={6} stroke={colors.primary} />
      </G>
      <Text y={-16} textAnchor="middle" fontFamily={fonts.display} fontSize={22} fill={colors.text}>
        180°
      </Text>
    </G>
  );
}

/** Centred on the origin, with the camera end on the left. */
function PhoneFromAbove(): ReactElement {
  return (
    <G>
      <Rect x={-64} y={-32} width={128} height={64} rx={13} fill={colors.text} />
      <Rect x={-59} y={-27} width={118} height={54} rx={9} fill={colors.background} />
      <Rect x={-55} y={-9} width={5} height={18} rx={2.5} fill={colors.text} />
      <Circle cx={2} r={18} fill={colors.successMuted} {...OUTLINE} strokeWidth={2} />
      <Circle cx={2} r={9} fill={colors.spiritLevelGreen} {...OUTLINE} strokeWidth={2} />
      <Circle cx={46} r={6} fill={colors.primary} {...OUTLINE} strokeWidth={2} />
    </G>
  );
}

/** The same position seen from the side, with the camera bump highlighted below the table's surface. */
function SideView(): ReactElement {
  return (
    <G>
      <Circle cx={-128} cy={0} r={25} fill={colors.primary} />
      <G {...OUTLINE} strokeWidth={3}>
        <Path d="M-88 16V46H-74V16 M88 16V46H74V16" fill={illustrationColors.trunk} />
        <Rect x={-112} y={0} width={224} height={16} rx={5} fill={colors.sand} />
        <Rect x={-139} y={-4} width={21} height={12} rx={4} fill={illustrationColors.darkSteel} />
        <Rect x={-144} y={-13} width={128} height={12} rx={6} fill={colors.text} />
      </G>
    </G>
  );
}

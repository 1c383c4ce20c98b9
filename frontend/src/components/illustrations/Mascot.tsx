import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/constants/theme';

import { OUTLINE } from './outline';

export type Mood = 'happy' | 'delighted' | 'sad';

const MOUTH_PATHS: Record<Mood, string> = {
  happy: 'M51 88Q60 96 69 88',
  delighted: 'M49 87Q60 102 71 87Q60 90 49 87Z',
  sad: 'M52 94Q60 87 68 94',
};

export function Mascot({ mood = 'happy', size }: { mood?: Mood; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <MascotShape mood={mood} />
      </Svg>
    </View>
  );
}

/** The mascot in a 120 × 120 box, for use inside an Svg. */
export function MascotShape({ mood }: { mood: Mood }): ReactElement {
  return (
    <G>
      <Path
        d="M25 37Q12 17 21 9Q36 9 46 23Z M95 37Q108 17 99 9Q84 9 74 23Z"
        fill={colors.primary}
        {...OUTLINE}
        strokeWidth={4}
      />
      <Path
        d="M27 27Q22 19 25 16Q32 17 36 22Z M93 27Q98 19 95 16Q88 17 84 22Z"
        fill={illustrationColors.blush}
      />
      <Circle cx={60} cy={64} r={47} fill={colors.primary} />
      <Path d="M15 76A47 47 0 0 0 105 76A52 40 0 0 1 15 76Z" fill={illustrationColors.mascotShade} />
      <Circle cx={60} cy={64} r={47} fill="none" {...OUTLINE} strokeWidth={4} />
      <Path
        d="M30 41Q37 30 49 26"
        fill="none"
        stroke={colors.surface}
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Ellipse cx={28} cy={71} rx={7} ry={5} fill={illustrationColors.blush} />
      <Ellipse cx={92} cy={71} rx={7} ry={5} fill={illustrationColors.blush} />
      <Eyes mood={mood} />
      <Ellipse
        cx={60}
        cy={70}
        rx={15}
        ry={11}
        fill={illustrationColors.snout}
        {...OUTLINE}
        strokeWidth={3.5}
      />
      <Ellipse cx={55} cy={70} rx={2.3} ry={3.6} fill={colors.text} />
      <Ellipse cx={65} cy={70} rx={2.3} ry={3.6} fill={colors.text} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill={mood === 'delighted' ? colors.teamB : 'none'}
        {...OUTLINE}
        strokeWidth={3.5}
      />
    </G>
  );
}

function Eyes({ mood }: { mood: Mood }): ReactElement {
  if (mood === 'delighted') {
    return <Path d="M34 57Q41 47 48 57 M72 57Q79 47 86 57" fill="none" {...OUTLINE} strokeWidth={4} />;
  }
  return (
    <G>
      <Circle cx={41} cy={55} r={6} fill={colors.text} />
      <Circle cx={79} cy={55} r={6} fill={colors.text} />
      <Circle cx={43} cy={53} r={2} fill={colors.surface} />
      <Circle cx={81} cy={53} r={2} fill={colors.surface} />
      {mood === 'sad' && (
        <G>
          <Path d="M34 47L46 42 M86 47L74 42" {...OUTLINE} strokeWidth={3} />
          <Path d="M85 62Q79 71 85 73Q91 71 85 62Z" fill={illustrationColors.tear} />
        </G>
      )}
    </G>
  );
}

import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';

import { LABEL_METRICS, type DistanceLabel } from './layoutLabels';

const { borderWidth, rankDiameter, fontSize, rankFontSize } = LABEL_METRICS;

/** The text has a fixed size because the label's rect was placed for it. The ranked list scales instead. */
export function LabelView({ label }: { label: DistanceLabel }): ReactElement {
  const { x, y, width, height } = label.rect;
  return (
    <View
      testID="distance-label"
      className="absolute flex-row items-center rounded-full border-camera-background pl-0.5 pr-1"
      style={{ left: x, top: y, width, height, borderWidth, backgroundColor: colors[label.fillColor] }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{ width: rankDiameter, height: rankDiameter, backgroundColor: colors[label.rankColor] }}
      >
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fonts.display, fontSize: rankFontSize, color: colors.surface }}
        >
          {label.rank}
        </Text>
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        className="flex-1 text-center"
        style={{ fontFamily: fonts.display, fontSize, color: colors.text }}
      >
        {label.text}
      </Text>
    </View>
  );
}

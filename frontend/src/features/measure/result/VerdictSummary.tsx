import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { VerdictDescription } from '../scene/describeResult';

interface VerdictSummaryProps extends VerdictDescription {
  /** Replaces the mascot. */
  leading?: ReactNode;
}

export function VerdictSummary({
  headline,
  detail,
  color,
  mood,
  leading,
}: VerdictSummaryProps): ReactElement {
  const isNarrow = useIsNarrowFrame();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${headline}. ${detail}`), [headline, detail]);
  return (
    <View className="flex-row items-center gap-3">
      {leading ?? (isNarrow ? null : <Mascot mood={mood} size={60} />)}
      <View className="flex-1">
        <Text
          variant={isNarrow ? 'subtitle' : 'title'}
          role="heading"
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {headline}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'body'} color="textMuted" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

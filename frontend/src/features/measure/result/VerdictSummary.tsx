import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { Text } from '@/components/Text';

import type { VerdictDescription } from '../scene/describeResult';
import { useIsNarrowFrame } from './useIsNarrowFrame';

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
    <View className="min-h-[60px] flex-row items-center gap-3">
      {leading ?? (isNarrow ? null : <Mascot mood={mood} size={56} />)}
      <View className="flex-1">
        <Text variant="title" role="heading" color={color} maxFontSizeMultiplier={1.2}>
          {headline}
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

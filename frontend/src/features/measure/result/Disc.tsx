import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, type ColorName } from '@/constants/theme';

/** A boule's rank or a team's letter, on its colour. */
export function Disc({ label, color }: { label: string | number; color: ColorName }): ReactElement {
  return (
    <View
      className="size-8 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[color] }}
    >
      <Text variant="label" color="surface" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

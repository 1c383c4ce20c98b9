import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Size } from '@/utils/geometry';

import type { Rect } from './viewTransform';

/** The height of a two-line prompt with its margin. */
const RESERVED_HEIGHT_PT = 70;

export function getPromptRect({ width }: Size): Rect {
  return { x: 0, y: 0, width, height: RESERVED_HEIGHT_PT };
}

/** A message over the top of the photo. Touches pass through it. */
export function StagePrompt({ message }: { message: string }): ReactElement {
  return (
    <View className="absolute inset-x-2 top-2 items-center" style={{ pointerEvents: 'none' }}>
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-control border-2 border-camera-background bg-primary-muted px-3 py-2"
      >
        <Icon name="pointer" />
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { Mood } from './illustrations/Mascot';
import { Vignette } from './illustrations/Vignette';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  mood?: Mood;
}

/** An empty or failed list. `children` are its actions. */
export function EmptyState({ title, message, mood = 'happy', children }: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrowFrame();
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-4">
      <Vignette mood={mood} />
      <Text variant={isNarrow ? 'subtitle' : 'title'} role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}

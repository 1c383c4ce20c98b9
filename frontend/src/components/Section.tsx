import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subtitle" role="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

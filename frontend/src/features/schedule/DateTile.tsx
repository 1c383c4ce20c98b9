import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import type { StartLabels } from './describeStart';

export function DateTile({
  start,
  isMuted = false,
}: {
  start: StartLabels;
  isMuted?: boolean;
}): ReactElement {
  return (
    <View
      className={clsx(
        'min-w-[68px] items-center justify-center rounded-control px-2 py-1.5',
        start.isToday && !isMuted ? 'bg-primary-muted' : 'bg-surface-muted',
      )}
    >
      <Text variant="caption" color="textMuted">
        {start.shortDay}
      </Text>
      <Text variant="subtitle" color={isMuted ? 'textMuted' : 'text'}>
        {start.time}
      </Text>
    </View>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-[3px]', className)}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon = 'triangle-alert',
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { className, color } = TONES[tone];
  const isNarrow = useIsNarrowFrame();
  const hasIcon = !isNarrow || !action;
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      className={clsx('min-h-11 flex-row items-center gap-2.5 rounded-control px-3', className)}
    >
      {hasIcon && <Icon name={icon} color={color} />}
      <Text variant="captionStrong" color={color} className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] justify-center active:opacity-60"
        >
          <Text variant="captionStrong" className="text-center underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

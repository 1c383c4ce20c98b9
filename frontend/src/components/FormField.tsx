import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

export function FormField({ label, hint, error, children }: PropsWithChildren<FormFieldProps>): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" className="flex-row items-center gap-1.5">
          <Icon name="circle-alert" size={16} color="danger" />
          <Text variant="captionStrong" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

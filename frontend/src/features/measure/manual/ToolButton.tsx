import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolButton({
  label,
  icon,
  isActive = false,
  isDisabled = false,
  onPress,
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-14 shrink grow items-center justify-center rounded-control border-2 px-1 py-1',
        isActive ? 'border-primary-border bg-primary' : 'border-border bg-surface',
        isDisabled ? 'opacity-40' : 'active:opacity-60',
      )}
    >
      <Icon name={icon} />
      <Text variant="captionStrong" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

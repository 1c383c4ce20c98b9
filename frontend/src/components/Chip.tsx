import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function getSelectionClass(isSelected: boolean): string {
  return isSelected ? 'border-primary-border bg-primary' : 'border-border bg-surface';
}

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** `radio` and `checkbox` expose `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center rounded-full border-2 active:opacity-60',
        trailingIcon ? 'gap-1 pl-3 pr-2' : 'gap-1.5 px-3',
        getSelectionClass(isSelected),
      )}
    >
      {icon && <Icon name={icon} size={17} />}
      <Text variant="bodyStrong" numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} />}
    </Pressable>
  );
}

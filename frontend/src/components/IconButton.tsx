import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  outlined: { className: 'border-2 border-border bg-surface', color: 'text' },
  selected: { className: 'border-2 border-primary-border bg-primary', color: 'text' },
  plain: { className: '', color: 'textMuted' },
  dark: { className: 'bg-camera-control', color: 'surface' },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'size-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        isDisabled ? 'opacity-40' : 'active:opacity-60',
      )}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].color} />
    </Pressable>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { colorClass: 'border-primary-border bg-primary', color: 'text' },
  secondary: { colorClass: 'border-border bg-surface', color: 'text' },
  danger: { colorClass: 'border-team-b-border bg-danger', color: 'surface' },
  quiet: { colorClass: 'border-transparent', color: 'textMuted' },
  quietDanger: { colorClass: 'border-transparent', color: 'danger' },
  disabled: { colorClass: 'border-surface-muted bg-surface-muted', color: 'textMuted' },
} as const satisfies Record<string, { colorClass: string; color: ColorName }>;

const SIZES = {
  large: { contentClass: 'min-h-[49px] px-3', textVariant: 'subtitle' },
  small: { contentClass: 'min-h-[37px] px-3.5', textVariant: 'label' },
} as const;

/** Lowers the button by the height that its bottom border loses, so that its siblings do not move. */
const PRESSED_CLASS = 'active:top-[3px] active:mb-[3px] active:border-b-2';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Layout classes only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { colorClass, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { contentClass, textVariant } = SIZES[size];
  const isPressable = !isDisabled && !isLoading;
  // No child may have `grow`: on a phone, Yoga would extend the button to all the available height.
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={!isPressable}
      onPress={onPress}
      className={clsx(
        'justify-center rounded-control border-2 border-b-[5px]',
        colorClass,
        isPressable && PRESSED_CLASS,
        className,
      )}
    >
      <View className={clsx('flex-row items-center justify-center gap-2 py-1', contentClass)}>
        {isLoading ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text variant={textVariant} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

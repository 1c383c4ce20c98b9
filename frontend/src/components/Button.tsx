import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { faceClass: 'bg-primary', edgeClass: 'bg-primary-border', color: 'text' },
  secondary: { faceClass: 'bg-surface', edgeClass: 'bg-border', color: 'text' },
  danger: { faceClass: 'bg-danger', edgeClass: 'bg-team-b-border', color: 'surface' },
  quiet: { faceClass: '', edgeClass: '', color: 'textMuted' },
  quietDanger: { faceClass: '', edgeClass: '', color: 'danger' },
  disabled: { faceClass: 'bg-surface-muted', edgeClass: 'bg-surface-muted', color: 'textMuted' },
} as const satisfies Record<string, { faceClass: string; edgeClass: string; color: ColorName }>;

const SIZES = {
  large: { faceClass: 'min-h-[49px] px-3', textVariant: 'subtitle' },
  small: { faceClass: 'min-h-[37px] px-3.5', textVariant: 'label' },
} as const;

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
  const { faceClass, edgeClass, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={className}
    >
      {({ pressed }) => (
        <View className={clsx('grow rounded-control p-0.5', edgeClass, pressed ? 'mt-[3px]' : 'pb-[5px]')}>
          <View
            className={clsx(
              'grow flex-row items-center justify-center gap-2 rounded-[14px] py-1',
              faceClass,
              SIZES[size].faceClass,
            )}
          >
            {isLoading ? (
              <ActivityIndicator color={colors[color]} aria-hidden />
            ) : (
              icon && <Icon name={icon} color={color} />
            )}
            <Text variant={SIZES[size].textVariant} color={color} className="shrink text-center">
              {label}
            </Text>
          </View>
        </View>
      )}
    </Pressable>
  );
}

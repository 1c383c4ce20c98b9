import clsx from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';

interface SelectRowProps extends PropsWithChildren {
  icon: IconName;
  accessibilityLabel: string;
  hasError: boolean;
  onPress: () => void;
}

/** A form input that opens a picker. `children` show its value. */
export function SelectRow({
  icon,
  accessibilityLabel,
  hasError,
  onPress,
  children,
}: SelectRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-control border-2 bg-surface px-3.5 py-2 active:opacity-60',
        hasError ? 'border-danger' : 'border-border',
      )}
    >
      <Icon name={icon} size={22} />
      <View className="flex-1">{children}</View>
      <Icon name="chevron-down" />
    </Pressable>
  );
}

import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shows only the icons; the labels remain for screen readers. */
  isIconOnly?: boolean;
  /** Moves options that do not fit to a second row, for labels too long to shrink. */
  canWrap?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isIconOnly = false,
  canWrap = false,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrowFrame();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={clsx('flex-row rounded-control bg-surface-muted p-[3px]', canWrap && 'flex-wrap')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[13px] active:opacity-60',
              !isIconOnly && 'shrink grow px-1.5',
              isSelected && 'bg-primary',
            )}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            {!isIconOnly && (
              <Text
                variant={canWrap && isNarrow ? 'captionStrong' : 'bodyStrong'}
                color={color}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

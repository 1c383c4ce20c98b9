import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { Text } from './Text';

export interface Option {
  key: string | number;
  label: string;
  detail?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** A single-choice list. */
export function OptionList({ label, options }: { label: string; options: Option[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <Pressable
            key={option.key}
            role="radio"
            aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            aria-checked={option.isSelected}
            onPress={option.onSelect}
            className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
          >
            {option.isSelected ? (
              <View className="size-6 items-center justify-center rounded-full border-2 border-primary-border bg-primary">
                <Icon name="check" size={14} />
              </View>
            ) : (
              <View className="size-6 rounded-full border-2 border-border-strong" />
            )}
            <View className="flex-1">
              <Text variant="bodyStrong">{option.label}</Text>
              {option.detail ? (
                <Text variant="caption" color="textMuted">
                  {option.detail}
                </Text>
              ) : null}
            </View>
            {option.trailing}
          </Pressable>
        ))}
      </ListCard>
    </View>
  );
}

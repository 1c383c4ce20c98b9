import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  accessibilityLabel: label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="minus"
        accessibilityLabel={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="display" aria-live="polite" className="min-w-11 text-center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';

import { usePreviewSettings, type PreviewSettings } from '../previewSettings';

interface SettingChoiceProps<Key extends keyof PreviewSettings> {
  label: string;
  settingKey: Key;
  /** Setting values by chip label. */
  options: Record<string, PreviewSettings[Key]>;
}

export function SettingChoice<Key extends keyof PreviewSettings>({
  label,
  settingKey,
  options,
}: SettingChoiceProps<Key>): ReactElement {
  const currentValue = usePreviewSettings((settings) => settings[settingKey]);
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {Object.entries(options).map(([optionLabel, value]) => (
          <Chip
            key={optionLabel}
            role="radio"
            label={optionLabel}
            isSelected={isEqual(value, currentValue)}
            onPress={() => usePreviewSettings.setState({ [settingKey]: value })}
          />
        ))}
      </View>
    </FormField>
  );
}

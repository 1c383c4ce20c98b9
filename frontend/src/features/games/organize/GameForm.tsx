import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { LevelPicker } from '@/components/LevelPicker';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { FieldPickerSheet } from '@/features/courts/FieldPickerSheet';

import { getSuggestedFormat, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from './gameDraft';
import { SelectRow } from './SelectRow';
import { StartInput } from './StartInput';
import type { GameFormState } from './useGameForm';

interface GameFormProps {
  form: GameFormState;
  /** The spots that are already taken, the draft's guests excluded. */
  reservedCount?: number;
}

export function GameForm({
  form: { draft, errors, updateDraft },
  reservedCount = 1,
}: GameFormProps): ReactElement {
  const { t } = useTranslation();
  const [isFieldPickerOpen, setIsFieldPickerOpen] = useState(false);
  const { field, guests } = draft;

  return (
    <>
      <StartInput value={draft} timeZone={field?.timeZone} error={errors.start} onChange={updateDraft} />

      <FormField label={t('organize.where')} error={errors.field}>
        <SelectRow
          icon="map-pin"
          accessibilityLabel={
            field ? t('organize.fieldValue', { field: field.name }) : t('organize.chooseField')
          }
          hasError={errors.field !== undefined}
          onPress={() => setIsFieldPickerOpen(true)}
        >
          <Text variant="label">{field?.name ?? t('organize.chooseField')}</Text>
          <Text variant="caption" color="textMuted">
            {field?.address ?? t('organize.chooseFieldHint')}
          </Text>
        </SelectRow>
      </FormField>

      <LevelPicker value={draft.level} onChange={(level) => updateDraft({ level })} />

      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <FormField
            label={t('organize.players')}
            hint={t(`organize.playersHint.${getSuggestedFormat(draft.maxPlayers)}`)}
            error={errors.maxPlayers}
          />
        </View>
        <Stepper
          accessibilityLabel={t('organize.players')}
          value={draft.maxPlayers}
          min={Math.max(MIN_PLAYER_COUNT, reservedCount + guests.length)}
          max={MAX_PLAYER_COUNT}
          onChange={(maxPlayers) => updateDraft({ maxPlayers })}
        />
      </View>

      {guests.length > 0 && (
        <FormField label={t('organize.guests')}>
          <View className="flex-row flex-wrap gap-1.5">
            {guests.map(({ id, name }) => (
              <View key={id} className="max-w-full">
                <Chip
                  label={name}
                  accessibilityLabel={t('organize.removeGuest', { name })}
                  trailingIcon="x"
                  onPress={() => updateDraft({ guests: guests.filter((guest) => guest.id !== id) })}
                />
              </View>
            ))}
          </View>
        </FormField>
      )}

      <View className="gap-1.5">
        <SegmentedControl
          accessibilityLabel={t('organize.visibility')}
          options={[
            { value: 'public', label: t('games.visibility.public'), icon: 'globe' },
            { value: 'friends', label: t('games.visibility.friends'), icon: 'users-round' },
          ]}
          value={draft.visibility}
          onChange={(visibility) => updateDraft({ visibility })}
        />
        <Text variant="caption" color="textMuted">
          {t(`organize.visibilityHint.${draft.visibility}`)}
        </Text>
      </View>

      <FieldPickerSheet
        isOpen={isFieldPickerOpen}
        onSelect={(selectedField) => updateDraft({ field: selectedField })}
        onClose={() => setIsFieldPickerOpen(false)}
      />
    </>
  );
}

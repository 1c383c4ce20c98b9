import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddressMatches, useDuplicateField } from '@/api/fields';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { ListCard } from '@/components/ListCard';
import { TextField } from '@/components/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

import { FieldRow } from '../FieldRow';
import { CurrentPositionButton } from './CurrentPositionButton';
import type { NewFieldForm } from './useNewFieldForm';

const MAX_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
const MAX_SUGGESTION_COUNT = 3;

interface NewFieldInputsProps {
  form: NewFieldForm;
  origin: Position | null;
  submitLabel: string;
}

export function NewFieldInputs({ form, origin, submitLabel }: NewFieldInputsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { draft, errors, updateDraft } = form;
  // `draft` reaches a sheet's content one render late, and a native input reverts a keystroke until then.
  const [name, setName] = useState(draft.name);
  const [address, setAddress] = useState(draft.address);
  const searchedAddress = useDebouncedValue(draft.address);
  const matches = useAddressMatches(searchedAddress, origin);
  const duplicateField = useDuplicateField(draft.position).data;

  const existingFields = uniqBy(
    [...(duplicateField ? [duplicateField] : []), ...(matches.data?.fields ?? [])],
    'id',
  );
  const towns = draft.position ? [] : (matches.data?.towns ?? []).slice(0, MAX_SUGGESTION_COUNT);
  // While the suggestions describe an older text, the server finds the town in the submitted address.
  const areMatchesCurrent = searchedAddress === draft.address && !matches.isPlaceholderData;
  const selectedTownId = draft.townId ?? towns[0]?.id;

  return (
    <>
      <TextField
        label={t('courts.form.name')}
        placeholder={t('courts.form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={errors.name}
        onChangeText={(text) => {
          setName(text);
          updateDraft({ name: text });
        }}
      />
      <TextField
        label={t('courts.form.address')}
        placeholder={t('courts.form.addressPlaceholder')}
        icon="search"
        autoCorrect={false}
        maxLength={MAX_ADDRESS_LENGTH}
        value={address}
        error={errors.address}
        onChangeText={(text) => {
          setAddress(text);
          updateDraft({ address: text, townId: null });
        }}
      />
      {existingFields.length > 0 && (
        <FormField label={t('courts.form.existingFields')}>
          <ListCard>
            {existingFields.slice(0, MAX_SUGGESTION_COUNT).map((field) => (
              <FieldRow key={field.id} field={field} origin={origin} onPress={form.selectExistingField} />
            ))}
          </ListCard>
        </FormField>
      )}
      {towns.length > 0 && (
        <FormField label={t('courts.form.town')} hint={t('courts.form.townHint')}>
          <View role="radiogroup" aria-label={t('courts.form.town')} className="flex-row flex-wrap gap-1.5">
            {towns.map((town) => (
              <Chip
                key={town.id}
                role="radio"
                label={`${town.name} · ${origin ? formatDistanceKm(computeDistanceKm(origin, town), i18n.language) : town.countryCode}`}
                isSelected={town.id === selectedTownId}
                onPress={() => updateDraft({ townId: town.id })}
              />
            ))}
          </View>
        </FormField>
      )}
      <CurrentPositionButton position={draft.position} onChange={(position) => updateDraft({ position })} />
      {errors.form && <Banner tone="danger" message={errors.form} />}
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={() => form.submitField(areMatchesCurrent ? selectedTownId : undefined)}
      />
    </>
  );
}

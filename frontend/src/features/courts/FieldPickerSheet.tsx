import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Field } from '@/api/types';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonList';
import { useSearchArea } from '@/features/location/useSearchArea';
import type { Position } from '@/services/location/LocationService';

import { FieldRow } from './FieldRow';
import { NewFieldInputs } from './newField/NewFieldInputs';
import { useNewFieldForm } from './newField/useNewFieldForm';
import { useCourts } from './useCourts';

const MAX_SUGGESTION_COUNT = 5;

interface FieldPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called before `onClose`. */
  onSelect: (field: Field) => void;
}

/** Picks a favorite, a nearby field or a new field by address. */
export function FieldPickerSheet({ isOpen, onClose, onSelect }: FieldPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { origin } = useSearchArea();
  const [isCreating, setIsCreating] = useState(false);
  const form = useNewFieldForm(selectField);

  function closeSheet(): void {
    setIsCreating(false);
    onClose();
  }

  function selectField(field: Field): void {
    onSelect(field);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(isCreating ? 'courts.picker.newField' : 'courts.picker.title')}
      onClose={closeSheet}
    >
      {isCreating ? (
        <NewFieldInputs form={form} origin={origin} submitLabel={t('courts.picker.useField')} />
      ) : (
        <>
          <Button
            label={t('courts.picker.newFieldByAddress')}
            icon="plus"
            variant="secondary"
            onPress={() => setIsCreating(true)}
          />
          <KnownFields origin={origin} onSelect={selectField} />
        </>
      )}
    </Sheet>
  );
}

function KnownFields({
  origin,
  onSelect,
}: {
  origin: Position | null;
  onSelect: (field: Field) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { favorites, suggestions, nearbyQuery } = useCourts(origin);
  const groups: { title: string; icon: IconName; fields: Field[] }[] = [
    { title: t('courts.favorites'), icon: 'star', fields: favorites },
    { title: t('courts.nearby'), icon: 'map-pin', fields: suggestions.slice(0, MAX_SUGGESTION_COUNT) },
  ];
  return (
    <>
      <OfflineBanner />
      {groups
        .filter(({ fields }) => fields.length > 0)
        .map(({ title, icon, fields }) => (
          <Section key={title} title={title}>
            <ListCard>
              {fields.map((field) => (
                <FieldRow key={field.id} field={field} origin={origin} icon={icon} onPress={onSelect} />
              ))}
            </ListCard>
          </Section>
        ))}
      {nearbyQuery.isLoading && <SkeletonList rowCount={2} />}
    </>
  );
}

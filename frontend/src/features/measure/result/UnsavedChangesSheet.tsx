import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { MeasurementSaver } from './useSaveMeasurement';

interface UnsavedChangesSheetProps {
  saver: MeasurementSaver;
  /** False while the scene lacks a jack or a boule. */
  canSave: boolean;
  onLeave: () => void;
  onClose: () => void;
}

export function UnsavedChangesSheet({
  saver,
  canSave,
  onLeave,
  onClose,
}: UnsavedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveAndLeave(): Promise<void> {
    if (await saver.saveMeasurement()) onLeave();
    else setHasSaveFailed(true);
  }

  return (
    <Sheet isOpen title={t('measure.unsaved.title')} onClose={onClose}>
      <Text variant="large" color="textMuted">
        {t('measure.unsaved.message')}
      </Text>
      {hasSaveFailed && <Banner tone="danger" message={t('measure.saveFailed')} />}
      <View className="gap-2">
        {canSave && (
          <Button label={t('measure.unsaved.save')} isLoading={saver.isSaving} onPress={saveAndLeave} />
        )}
        <Button
          label={t('measure.unsaved.stay')}
          variant={canSave ? 'secondary' : 'primary'}
          onPress={onClose}
        />
        <Button
          label={t('measure.unsaved.discard')}
          variant="quietDanger"
          isDisabled={saver.isSaving}
          onPress={onLeave}
        />
      </View>
    </Sheet>
  );
}

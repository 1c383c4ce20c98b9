import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';

import { deleteMeasurement } from '../storage/measurementStore';

interface DeleteSheetProps {
  measurementId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({ measurementId, onDeleted, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function confirmDeletion(): void {
    setStatus('deleting');
    deleteMeasurement(files, measurementId).then(onDeleted, (error: unknown) => {
      console.warn(`Failed to delete measurement id=${measurementId}`, error);
      setStatus('failed');
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('measure.saved.deleteTitle')}
      message={t('measure.saved.deleteMessage')}
      confirmLabel={t('common.delete')}
      error={status === 'failed' ? t('measure.saved.deleteFailed') : undefined}
      isLoading={status === 'deleting'}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

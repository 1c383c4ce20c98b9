import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetFavorite } from '@/api/fields';
import type { Field } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import type { Position } from '@/services/location/LocationService';

import { NewFieldInputs } from './newField/NewFieldInputs';
import { useNewFieldForm } from './newField/useNewFieldForm';

interface AddCourtButtonProps {
  origin: Position | null;
  isMainAction: boolean;
}

/** Opens the Add court form, and makes its result a favorite. */
export function AddCourtButton({ origin, isMainAction }: AddCourtButtonProps): ReactElement {
  const { t } = useTranslation();
  const { requireSignIn } = useSession();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const setFavorite = useSetFavorite();
  const [isOpen, setIsOpen] = useState(false);
  const form = useNewFieldForm(addFavorite);

  function addFavorite(field: Field): void {
    setIsOpen(false);
    setFavorite.mutate(
      { field, isFavorite: true },
      {
        onSuccess: () => showToast({ message: t('courts.added') }),
        onError: (error) =>
          showToast({
            tone: 'error',
            message: getErrorMessage(error),
            action: { label: t('common.retry'), onPress: () => addFavorite(field) },
          }),
      },
    );
  }

  return (
    <>
      <Button
        label={t('courts.addCourt')}
        icon="plus"
        variant={isMainAction ? 'primary' : 'quiet'}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} title={t('courts.addCourt')} onClose={() => setIsOpen(false)}>
        <NewFieldInputs form={form} origin={origin} submitLabel={t('courts.form.addToFavorites')} />
      </Sheet>
    </>
  );
}

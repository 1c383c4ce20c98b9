import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from '@/api/errors';
import { useCreateField } from '@/api/fields';
import type { Field } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { useSession } from '@/context/SessionContext';
import type { Position } from '@/services/location/LocationService';

export interface FieldDraft {
  /** Identifies this content to the server, so that a retry creates no second field. */
  id: string;
  name: string;
  address: string;
  /** Set by "I'm here". Without it, the field is placed at its town. */
  position: Position | null;
  townId: number | null;
}

export interface NewFieldForm {
  draft: FieldDraft;
  errors: { name?: string; address?: string; form?: string };
  isSubmitting: boolean;
  updateDraft: (changes: Partial<FieldDraft>) => void;
  /** `suggestedTownId` applies when the user picked neither a town nor a position. */
  submitField: (suggestedTownId: number | undefined) => void;
  selectExistingField: (field: Field) => void;
}

function createDraft(): FieldDraft {
  return { id: randomUUID(), name: '', address: '', position: null, townId: null };
}

/** Holds the form outside its sheet, so that its content survives a dismissal and a sign-in. */
export function useNewFieldForm(onComplete: (field: Field) => void): NewFieldForm {
  const { t } = useTranslation();
  const { requireSignIn } = useSession();
  const getErrorMessage = useErrorMessage();
  const creation = useCreateField();
  const [draft, setDraft] = useState(createDraft);
  const [errors, setErrors] = useState<NewFieldForm['errors']>({});

  function updateDraft(changes: Partial<FieldDraft>): void {
    setDraft((current) => ({ ...current, ...changes, id: randomUUID() }));
    setErrors({});
  }

  function completeForm(field: Field): void {
    setDraft(createDraft());
    onComplete(field);
  }

  async function createField(suggestedTownId: number | undefined): Promise<void> {
    const { id, name, address, position, townId } = draft;
    const location = position ?? { townId: townId ?? suggestedTownId };
    try {
      completeForm(
        await creation.mutateAsync({ id, name: name.trim(), address: address.trim(), ...location }),
      );
    } catch (error) {
      const inputName = classifyError(error).code === 'address_not_found' ? 'address' : 'form';
      setErrors({ [inputName]: getErrorMessage(error) });
    }
  }

  function submitField(suggestedTownId: number | undefined): void {
    const name = draft.name.trim() ? undefined : t('courts.form.nameRequired');
    const address = draft.address.trim() || draft.position ? undefined : t('courts.form.addressRequired');
    setErrors({ name, address });
    if (!name && !address) requireSignIn(() => void createField(suggestedTownId));
  }

  return {
    draft,
    errors,
    isSubmitting: creation.isPending,
    updateDraft,
    submitField,
    selectExistingField: completeForm,
  };
}

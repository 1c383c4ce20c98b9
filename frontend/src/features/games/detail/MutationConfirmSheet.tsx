import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorMessage } from '@/api/useErrorMessage';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/context/ToastContext';

interface MutationConfirmSheetProps<Data, Variables> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  mutation: UseMutationResult<Data, Error, Variables>;
  variables: Variables;
  onClose: () => void;
}

/** Confirms a destructive mutation. It stays open with the error when the mutation fails. */
export function MutationConfirmSheet<Data, Variables>({
  mutation,
  variables,
  successMessage,
  onClose,
  ...text
}: MutationConfirmSheetProps<Data, Variables>): ReactElement {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function handleSuccess(): void {
    showToast({ message: successMessage });
    onClose();
  }

  return (
    <ConfirmSheet
      {...text}
      isOpen
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

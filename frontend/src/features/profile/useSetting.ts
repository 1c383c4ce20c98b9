import type { UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { useToast } from '@/context/ToastContext';

/** One property of the profile as a control shows it: changed at once, and restored with a toast on failure. */
export function useSetting<Changes, Key extends keyof Changes>(
  mutation: UseMutationResult<Schemas['Profile'], Error, Changes>,
  key: Key,
  savedValue: NonNullable<Changes[Key]>,
): [NonNullable<Changes[Key]>, (value: Changes[Key]) => void] {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function setValue(value: Changes[Key]): void {
    mutation.mutate({ [key]: value } as Changes, {
      onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    });
  }

  return [mutation.isPending ? (mutation.variables[key] ?? savedValue) : savedValue, setValue];
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from './errors';

/** Returns `getErrorMessage`, which translates any error of an API call. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => t([`errors.codes.${classifyError(error).code}`, 'errors.codes.unknown']),
    [t],
  );
}

import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { classifyError, type FailureCode } from '@/api/errors';
import { useErrorMessage } from '@/api/useErrorMessage';

const INPUT_NAMES = ['displayName', 'email', 'password', 'referralCode', 'code', 'style'] as const;

const INPUT_NAMES_BY_CODE: Partial<Record<FailureCode, (typeof INPUT_NAMES)[number]>> = {
  email_taken: 'email',
  invalid_credentials: 'password',
  invalid_code: 'code',
  invalid_referral_code: 'referralCode',
};

/** Returns `showServerError`, which puts a refusal beside its input and any other failure in `errors.root`. */
export function useServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const { code, fields } = classifyError(error);
    const name = INPUT_NAMES_BY_CODE[code] ?? INPUT_NAMES.find((inputName) => inputName in fields);
    if (!name || !(name in form.getValues()))
      return form.setError('root', { message: getErrorMessage(error) });
    const message = code === 'validation_failed' ? t(`auth.invalid.${name}`) : getErrorMessage(error);
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  };
}

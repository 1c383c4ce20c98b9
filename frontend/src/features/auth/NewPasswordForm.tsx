import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequestEmailCode, useResetPassword } from '@/api/account';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { MascotNote } from '@/components/MascotNote';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SubmitFooter } from '@/components/SubmitFooter';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

import { createResetSchema } from './formSchemas';
import { PASSWORD_INPUT_PROPS } from './inputProps';
import { useServerErrors } from './useServerErrors';

interface NewPasswordFormProps {
  /** The address that the code was sent to. */
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { startSession } = useSession();
  const resetPassword = useResetPassword();
  const requestCode = useRequestEmailCode();
  const form = useForm({
    resolver: zodResolver(createResetSchema(t)),
    defaultValues: { code: '', password: '' },
  });
  const showServerError = useServerErrors(form);
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit((values) =>
    resetPassword.mutateAsync({ ...values, email }).then((session) => {
      showToast({ message: t('auth.reset.done') });
      return startSession(session);
    }, showServerError),
  );

  function resendCode(): void {
    requestCode.mutate(
      { email },
      {
        onSuccess: () => {
          form.resetField('code');
          showToast({ message: t('auth.reset.resent') });
        },
        onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.reset.codeTitle')} />}
      footer={
        <SubmitFooter
          label={t('auth.reset.submit')}
          error={errors.root?.message}
          isLoading={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <MascotNote mood="delighted" message={t('auth.reset.sent', { email })} />
      <ControlledTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        icon="key-round"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <ControlledTextField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <View className="gap-1">
        <Button
          variant="secondary"
          size="small"
          label={t('auth.reset.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="quiet" size="small" label={t('auth.reset.changeEmail')} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

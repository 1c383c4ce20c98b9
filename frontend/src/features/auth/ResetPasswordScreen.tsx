import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestEmailCode } from '@/api/account';
import { ControlledTextField } from '@/components/ControlledTextField';
import { MascotNote } from '@/components/MascotNote';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SubmitFooter } from '@/components/SubmitFooter';

import { createCodeRequestSchema } from './formSchemas';
import { EMAIL_INPUT_PROPS } from './inputProps';
import { NewPasswordForm } from './NewPasswordForm';
import { useServerErrors } from './useServerErrors';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestEmailCode();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(createCodeRequestSchema(t)),
    defaultValues: { email: route.params.email },
  });
  const showServerError = useServerErrors(form);
  const { errors, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit((values) =>
    requestCode.mutateAsync(values).then(() => setRecipient(values.email), showServerError),
  );

  if (recipient) return <NewPasswordForm email={recipient} onChangeEmail={() => setRecipient(null)} />;
  return (
    <Screen
      header={<ScreenHeader title={t('auth.reset.title')} />}
      footer={
        <SubmitFooter
          label={t('auth.reset.sendCode')}
          error={errors.root?.message}
          isLoading={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <MascotNote message={t('auth.reset.intro')} />
      <ControlledTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}

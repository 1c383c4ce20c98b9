import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegister } from '@/api/account';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { LevelPicker } from '@/components/LevelPicker';
import { MascotNote } from '@/components/MascotNote';
import { RolePicker } from '@/components/RolePicker';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SubmitFooter } from '@/components/SubmitFooter';
import { useSession } from '@/context/SessionContext';
import { useLanguage } from '@/locales/useLanguage';

import type { SignUpValues } from './formSchemas';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { useServerErrors } from './useServerErrors';

interface SignUpFormProps {
  form: UseFormReturn<SignUpValues>;
  modeSwitch: ReactElement;
  isReferred: boolean;
}

export function SignUpForm({ form, modeSwitch, isReferred }: SignUpFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const navigation = useNavigation();
  const { startSession, isSignedIn } = useSession();
  const register = useRegister();
  const showServerError = useServerErrors(form);
  const { control } = form;
  const { errors, isSubmitting, isDirty } = useFormState({ control });
  const submitForm = form.handleSubmit(({ referralCode, ...values }) =>
    register
      .mutateAsync({ ...values, locale, referralCode: referralCode || undefined })
      .then(startSession, showServerError),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('auth.signUpTitle')} />}
      footer={
        <SubmitFooter
          label={t('auth.signUp')}
          error={errors.root?.message}
          isLoading={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      {modeSwitch}
      {isReferred && <MascotNote mood="delighted" message={t('auth.referred')} />}
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        {...NAME_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <ControlledTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <ControlledTextField
        control={control}
        name="referralCode"
        label={t('auth.referralCode')}
        icon="gift"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="quiet"
        size="small"
        icon="shield-check"
        label={t('auth.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DiscardGuard hasChanges={isDirty && !isSignedIn} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLogIn } from '@/api/account';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { Vignette } from '@/components/illustrations/Vignette';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SubmitFooter } from '@/components/SubmitFooter';
import { useSession } from '@/context/SessionContext';

import type { SignInValues } from './formSchemas';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { useServerErrors } from './useServerErrors';

interface SignInFormProps {
  form: UseFormReturn<SignInValues>;
  modeSwitch: ReactElement;
}

export function SignInForm({ form, modeSwitch }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSession, isExpired } = useSession();
  const logIn = useLogIn();
  const showServerError = useServerErrors(form);
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const submitForm = form.handleSubmit((values) =>
    logIn.mutateAsync(values).then(startSession, showServerError),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('auth.signInTitle')} />}
      footer={
        <SubmitFooter
          label={t('auth.signIn')}
          error={errors.root?.message}
          isLoading={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      {modeSwitch}
      {isExpired && <Banner icon="log-out" message={t('errors.codes.unauthorized')} />}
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
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        variant="quiet"
        size="small"
        className="-mt-2 self-center"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <View className="grow items-center justify-center">
        <Vignette mood="happy" />
      </View>
    </Screen>
  );
}

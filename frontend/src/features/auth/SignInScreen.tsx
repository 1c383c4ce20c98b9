import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, useRoute, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useSession } from '@/context/SessionContext';

import { createSignInSchema, createSignUpSchema, type SignInValues, type SignUpValues } from './formSchemas';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

type SignInParams = {
  mode?: Mode;
  referralCode?: string;
};

export function SignInScreen({ route }: StaticScreenProps<SignInParams | undefined>): ReactElement {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const { isSignedIn, cancelSignIn } = useSession();

  useEffect(() => cancelSignIn, [cancelSignIn]);

  // Closes this screen with any screen above it, such as the password reset.
  useEffect(() => {
    if (!isSignedIn) return;
    navigation.dispatch(({ routes }) =>
      StackActions.pop(routes.length - routes.findIndex(({ key }) => key === routeKey)),
    );
  }, [isSignedIn, navigation, routeKey]);

  // A referral link can arrive while the screen is open.
  return <AccountForms key={route.params?.referralCode} {...route.params} />;
}

/** Owns both forms, so that a change of mode loses nothing that was typed. */
function AccountForms({ mode: initialMode = 'signIn', referralCode = '' }: SignInParams): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>(referralCode ? 'signUp' : initialMode);
  const signInForm = useForm<SignInValues>({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const signUpForm = useForm<SignUpValues>({
    resolver: zodResolver(createSignUpSchema(t)),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      level: 'beginner',
      role: 'both',
      referralCode,
    },
  });

  function changeMode(nextMode: Mode): void {
    if (nextMode === mode) return;
    if (nextMode === 'signIn') signInForm.setValue('email', signUpForm.getValues('email'));
    else signUpForm.setValue('email', signInForm.getValues('email'));
    setMode(nextMode);
  }

  const modeSwitch = (
    <SegmentedControl
      accessibilityLabel={t('auth.mode')}
      options={MODES.map((value) => ({ value, label: t(`auth.modes.${value}`) }))}
      value={mode}
      onChange={changeMode}
    />
  );

  return mode === 'signUp' ? (
    <SignUpForm form={signUpForm} modeSwitch={modeSwitch} isReferred={referralCode !== ''} />
  ) : (
    <SignInForm form={signInForm} modeSwitch={modeSwitch} />
  );
}

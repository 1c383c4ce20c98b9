import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { IllustratedScreen } from './IllustratedScreen';

interface SignedOutScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  /** BackButton, on a stack screen. */
  leading?: ReactNode;
}

/** Replaces a screen that needs an account. `children` follow its two actions. */
export function SignedOutScreen({ children, ...props }: SignedOutScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IllustratedScreen mood="happy" {...props}>
      <Button
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
      />
      <Button label={t('auth.signIn')} variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      {children}
    </IllustratedScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

type SignInScreenProps = StaticScreenProps<{ mode?: 'signIn' | 'signUp'; referralCode?: string } | undefined>;

export function SignInScreen({ route }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(route.params?.mode === 'signUp' ? 'auth.createAccount' : 'auth.signIn');
  return <Screen header={<ScreenHeader title={title} />} />;
}

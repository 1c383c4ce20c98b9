import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ScreenHeader';
import { SignedOutScreen } from '@/components/SignedOutScreen';

export function SignedOutPlayersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedOutScreen
      title={t('players.signedOutTitle')}
      message={t('players.signedOutMessage')}
      leading={<BackButton />}
    />
  );
}

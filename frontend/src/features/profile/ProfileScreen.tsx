import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from '@/components/IllustratedScreen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return <IllustratedScreen mood="happy" title={t('common.tabs.Profile')} message={t('common.loading')} />;
}

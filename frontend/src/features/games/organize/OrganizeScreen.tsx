import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from '@/components/IllustratedScreen';

export function OrganizeScreen(): ReactElement {
  const { t } = useTranslation();
  return <IllustratedScreen mood="happy" title={t('common.tabs.Organize')} message={t('common.loading')} />;
}

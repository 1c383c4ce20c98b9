import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from '@/components/IllustratedScreen';

export function CourtsScreen(): ReactElement {
  const { t } = useTranslation();
  return <IllustratedScreen mood="happy" title={t('common.tabs.Courts')} message={t('common.loading')} />;
}

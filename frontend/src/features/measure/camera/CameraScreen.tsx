import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from '@/components/IllustratedScreen';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  return <IllustratedScreen mood="happy" title={t('common.tabs.Measure')} message={t('common.loading')} />;
}

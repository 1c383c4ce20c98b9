import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { useToast } from '@/context/ToastContext';

import { buildDirectionsUrl } from './directions';

/** Returns `openDirections`, which hands a field to the phone's map app. */
export function useOpenDirections(): (field: Schemas['Field']) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (field) => {
    Linking.openURL(buildDirectionsUrl(field, Platform.OS)).catch(() =>
      showToast({ tone: 'error', message: t('courts.directionsFailed') }),
    );
  };
}

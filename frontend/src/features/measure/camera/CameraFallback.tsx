import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IllustratedScreen } from '@/components/IllustratedScreen';
import { BackButton } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

const VARIANTS = {
  undetermined: { textKey: 'permission', mood: 'happy' },
  denied: { textKey: 'denied', mood: 'sad' },
  blocked: { textKey: 'denied', mood: 'sad' },
  unavailable: { textKey: 'unavailable', mood: 'sad' },
} as const;

interface CameraFallbackProps {
  reason: keyof typeof VARIANTS;
  isInMatch: boolean;
  onRequestPermission: () => void;
  onRetry: () => void;
}

/** Shown instead of the viewfinder: why the camera cannot run, and what to do about it. */
export function CameraFallback({
  reason,
  isInMatch,
  onRequestPermission,
  onRetry,
}: CameraFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera } = useServices();
  const showToast = useToast();
  const { textKey, mood } = VARIANTS[reason];

  function openSettings(): void {
    camera.openSettings().catch(() => showToast({ tone: 'error', message: t('camera.settingsFailed') }));
  }

  return (
    <IllustratedScreen
      mood={mood}
      title={t(`camera.${textKey}.title`)}
      message={t(`camera.${textKey}.message`)}
      leading={isInMatch && <BackButton />}
    >
      {(reason === 'undetermined' || reason === 'denied') && (
        <Button icon="camera" label={t('camera.allow')} onPress={onRequestPermission} />
      )}
      {(reason === 'denied' || reason === 'blocked') && (
        <Button
          icon="settings"
          label={t('common.openSettings')}
          variant={reason === 'blocked' ? 'primary' : 'secondary'}
          onPress={openSettings}
        />
      )}
      {reason === 'unavailable' && <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />}
      {!isInMatch && (
        <Button
          icon="history"
          label={t('camera.savedMeasurements')}
          variant="secondary"
          onPress={() => navigation.navigate('SavedMeasurements')}
        />
      )}
    </IllustratedScreen>
  );
}

import type { TFunction } from 'i18next';

import { getLevelHint } from '@/features/spirit-level/levelText';
import type { HandsFreeMode } from '@/features/spirit-level/useHandsFree';
import type { LevelIndication } from '@/features/spirit-level/useSpiritLevel';

export interface CameraHint {
  message: string;
  detail?: string;
  isWarning?: boolean;
}

interface CameraHintInput {
  indication: LevelIndication;
  handsFreeMode: HandsFreeMode;
  isCapturing: boolean;
}

/** The most urgent instruction for the current state. */
export function getCameraHint(
  { indication, handsFreeMode, isCapturing }: CameraHintInput,
  t: TFunction,
): CameraHint {
  if (isCapturing) return { message: t('camera.capturing') };
  const message = getLevelHint(indication, t);
  switch (indication.status) {
    case 'distorted':
    case 'upright':
      return { message, detail: t('spiritLevel.distortionWarning'), isWarning: true };
    case 'unavailable':
      return { message, detail: t('spiritLevel.noSensorWarning'), isWarning: true };
    case 'level':
      if (handsFreeMode === 'off') return { message };
      return { message: t(`spiritLevel.handsFree.${handsFreeMode === 'armed' ? 'counting' : 'disarmed'}`) };
    default:
      return { message, detail: handsFreeMode === 'armed' ? t('spiritLevel.handsFree.armed') : undefined };
  }
}

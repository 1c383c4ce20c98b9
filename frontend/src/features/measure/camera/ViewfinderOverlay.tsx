import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DIAL_SIZE } from '@/features/spirit-level/bubbleGeometry';
import { Countdown } from '@/features/spirit-level/Countdown';
import { LevelDial } from '@/features/spirit-level/LevelDial';
import type { HandsFree } from '@/features/spirit-level/useHandsFree';
import type { SpiritLevel } from '@/features/spirit-level/useSpiritLevel';

import { getCameraHint, type CameraHint } from './getCameraHint';
import type { CaptureStatus } from './usePhotoCapture';

/** Kept free above and below the dial, for the countdown and the hint. */
const MESSAGE_AREA_HEIGHT_PT = 92;
const MIN_DIAL_SIZE_PT = 150;
const MAX_HINT_FONT_SCALE = 1.3;

interface ViewfinderOverlayProps {
  level: SpiritLevel;
  handsFree: HandsFree;
  captureStatus: CaptureStatus;
}

/** Everything that is drawn over the camera's image. */
export function ViewfinderOverlay({ level, handsFree, captureStatus }: ViewfinderOverlayProps): ReactElement {
  const { t } = useTranslation();
  const [heightPt, setHeightPt] = useState(0);
  const dialSizePt = Math.min(DIAL_SIZE, Math.max(MIN_DIAL_SIZE_PT, heightPt - 2 * MESSAGE_AREA_HEIGHT_PT));
  const { indication, bubbleOffset } = level;
  const isCapturing = captureStatus === 'capturing';

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
    >
      {heightPt > 0 && (
        <LevelDial sizePt={dialSizePt} status={indication.status} bubbleOffset={bubbleOffset} />
      )}
      <View className="absolute inset-x-3 top-3">
        {handsFree.remainingStepCount !== null ? (
          <View className="items-center">
            <Countdown remainingStepCount={handsFree.remainingStepCount} />
          </View>
        ) : (
          captureStatus === 'failed' && (
            <Banner tone="danger" icon="camera-off" message={t('camera.captureFailed')} />
          )
        )}
      </View>
      <View className="absolute inset-x-3 bottom-3 items-center">
        <Hint {...getCameraHint({ indication, handsFreeMode: handsFree.mode, isCapturing }, t)} />
      </View>
    </View>
  );
}

function Hint({ message, detail, isWarning = false }: CameraHint): ReactElement {
  const textProps = {
    color: isWarning ? 'text' : 'surface',
    maxFontSizeMultiplier: MAX_HINT_FONT_SCALE,
    className: isWarning ? undefined : 'text-center',
  } as const;
  return (
    <View
      accessible
      className={clsx(
        'max-w-full flex-row items-center gap-2 rounded-control px-3 py-2',
        isWarning ? 'border-2 border-spirit-level-amber bg-warning-muted' : 'bg-camera-background/90',
      )}
    >
      {isWarning && <Icon name="triangle-alert" color="warning" />}
      <View className="shrink">
        <Text variant="bodyStrong" {...textProps}>
          {message}
        </Text>
        {detail && (
          <Text variant="caption" {...textProps}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

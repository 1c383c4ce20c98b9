import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { useServices } from '@/context/ServicesContext';
import { LevelPill } from '@/features/spirit-level/LevelPill';
import { useHandsFree } from '@/features/spirit-level/useHandsFree';
import { useLevelFeedback } from '@/features/spirit-level/useLevelFeedback';
import { useSpiritLevel } from '@/features/spirit-level/useSpiritLevel';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { VIEWFINDER_ASPECT_RATIO } from '@/services/camera/Camera';

import type { Capture } from '../routeParams';
import { CameraControl } from './CameraControl';
import { ShutterButton } from './ShutterButton';
import { usePhotoCapture } from './usePhotoCapture';
import { ViewfinderOverlay } from './ViewfinderOverlay';

interface LiveCameraProps {
  isInMatch: boolean;
  onCaptured: (capture: Capture) => void;
  onUnavailable: () => void;
}

export function LiveCamera({ isInMatch, onCaptured, onUnavailable }: LiveCameraProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const viewfinderHeightPt = useSafeAreaFrame().width / VIEWFINDER_ASPECT_RATIO;
  const { Viewfinder } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isActive = useIsScreenActive();
  const level = useSpiritLevel(isActive);
  const levelStatus = level.indication.status;
  useLevelFeedback(level.indication);
  const { viewfinderRef, status, canCapture, handleViewfinderReady, startCapture } = usePhotoCapture({
    isActive,
    startGravityCapture: level.startGravityCapture,
    onCaptured,
  });
  const handsFree = useHandsFree({ status: levelStatus, canCapture, onCapture: startCapture });

  const torchProps = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    label: t('camera.torch'),
    isOn: isTorchOn,
    onPress: () => setIsTorchOn(!isTorchOn),
  } as const;

  return (
    <View
      className="flex-1 bg-camera-background"
      style={{ paddingTop: insets.top, paddingBottom: isInMatch ? insets.bottom : 0 }}
    >
      {isActive && <StatusBar style="light" />}
      <View className="flex-row items-center justify-between gap-2 px-4 py-2">
        {isInMatch ? (
          <IconButton
            variant="dark"
            icon="chevron-left"
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <CameraControl {...torchProps} isLabelHidden />
        )}
        <LevelPill level={level} />
        <IconButton
          variant="dark"
          icon="crosshair"
          accessibilityLabel={t('spiritLevel.calibration.open')}
          onPress={() => navigation.navigate('Calibration')}
        />
      </View>

      {/* A short screen crops the viewfinder's top and bottom equally, so its shape and centre hold. */}
      <View className="shrink justify-center overflow-hidden" style={{ height: viewfinderHeightPt }}>
        <View style={{ height: viewfinderHeightPt }}>
          {isActive && (
            <Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              onReady={handleViewfinderReady}
              onUnavailable={onUnavailable}
            />
          )}
        </View>
        <ViewfinderOverlay level={level} handsFree={handsFree} captureStatus={status} />
      </View>

      <View className="grow flex-row items-center px-1 py-2.5">
        <CameraControl
          icon="timer"
          label={t('spiritLevel.handsFree.label')}
          isOn={handsFree.mode !== 'off'}
          isDisabled={handsFree.mode === 'off' && (levelStatus === 'unavailable' || !canCapture)}
          onPress={handsFree.toggle}
        />
        <ShutterButton
          isLevel={levelStatus === 'level'}
          isBusy={status === 'capturing'}
          isDisabled={!canCapture}
          onPress={startCapture}
        />
        {isInMatch ? (
          <CameraControl {...torchProps} />
        ) : (
          <CameraControl
            icon="history"
            label={t('camera.saved')}
            onPress={() => navigation.navigate('SavedMeasurements')}
          />
        )}
      </View>
    </View>
  );
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import type { Calibration } from './calibration';
import { CalibrationLayout } from './CalibrationLayout';
import { StepProgress } from './StepProgress';
import { TableIllustration } from './TableIllustration';
import { useCalibrationSession } from './useCalibrationSession';

interface CalibrationStepsProps {
  onSave: (calibration: Calibration) => Promise<void>;
  onSensorTimeout: () => void;
}

/** The two readings. There is no haptic between them: a vibration would count as handling the phone. */
export function CalibrationSteps({ onSave, onSensorTimeout }: CalibrationStepsProps): ReactElement {
  const { t } = useTranslation();
  const { step, isReading, error, result, takeReading, restart } = useCalibrationSession(onSensorTimeout);
  const [unsavedResult, setUnsavedResult] = useState<Calibration | null>(null);
  const hasSaveFailed = result !== null && result === unsavedResult;
  const errorKey = hasSaveFailed ? 'storage' : error;

  function saveResult(calibration: Calibration): void {
    onSave(calibration).then(
      () => notificationAsync(NotificationFeedbackType.Success),
      () => setUnsavedResult(calibration),
    );
  }

  const handleResult = useEffectEvent(saveResult);
  useEffect(() => {
    if (result) handleResult(result);
  }, [result]);

  return (
    <CalibrationLayout
      illustration={<TableIllustration isTurned={step === 'second'} />}
      progress={
        <StepProgress stepIndex={step === 'first' ? 0 : 1} isReading={isReading || result !== null} />
      }
      title={t(`spiritLevel.calibration.${step}.title`)}
      message={t(`spiritLevel.calibration.${step}.message`)}
      error={errorKey ? t(`spiritLevel.calibration.errors.${errorKey}`) : undefined}
      headerAction={
        step === 'second'
          ? { icon: 'rotate-ccw', label: t('spiritLevel.calibration.restart'), onPress: restart }
          : undefined
      }
    >
      {hasSaveFailed ? (
        <Button label={t('common.retry')} onPress={() => saveResult(result)} />
      ) : (
        <Button
          label={t(isReading ? 'spiritLevel.calibration.reading' : `spiritLevel.calibration.${step}.action`)}
          isLoading={isReading || result !== null}
          onPress={takeReading}
        />
      )}
    </CalibrationLayout>
  );
}

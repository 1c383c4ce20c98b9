import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IllustratedScreen } from '@/components/IllustratedScreen';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/context/ToastContext';

import { formatDegrees } from '../levelText';
import { computeOffsetDegrees, type Calibration } from './calibration';
import { CalibrationLayout } from './CalibrationLayout';
import { CalibrationSteps } from './CalibrationSteps';
import { deleteCalibration, loadCalibration, saveCalibration } from './calibrationStorage';
import { LevelIllustration } from './LevelIllustration';

export function CalibrationScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [view, setView] = useState<'loading' | 'summary' | 'steps' | 'unavailable'>('loading');
  const [calibration, setCalibration] = useState<Calibration | null>(null);
  const handleSensorTimeout = useCallback(() => setView('unavailable'), []);

  useEffect(() => {
    void loadCalibration().then((storedCalibration) => {
      setCalibration(storedCalibration);
      setView('summary');
    });
  }, []);

  async function storeCalibration(nextCalibration: Calibration | null): Promise<void> {
    await (nextCalibration ? saveCalibration(nextCalibration) : deleteCalibration());
    setCalibration(nextCalibration);
    setView('summary');
  }

  function showStorageError(): void {
    showToast({ tone: 'error', message: t('spiritLevel.calibration.errors.storage') });
  }

  function resetCalibration(): void {
    const restoreCalibration = (): void => void storeCalibration(calibration).catch(showStorageError);
    storeCalibration(null).then(
      () =>
        showToast({
          message: t('spiritLevel.calibration.resetDone'),
          action: { label: t('common.undo'), onPress: restoreCalibration },
        }),
      showStorageError,
    );
  }

  if (view === 'loading')
    return <Screen header={<ScreenHeader title={t('spiritLevel.calibration.title')} />} />;
  if (view === 'steps')
    return <CalibrationSteps onSave={storeCalibration} onSensorTimeout={handleSensorTimeout} />;
  if (view === 'unavailable') {
    return (
      <IllustratedScreen
        mood="sad"
        title={t('spiritLevel.calibration.unavailable.title')}
        message={t('spiritLevel.calibration.unavailable.message')}
        leading={<BackButton />}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </IllustratedScreen>
    );
  }
  if (!calibration) {
    return (
      <CalibrationLayout
        illustration={<LevelIllustration isCalibrated={false} />}
        title={t('spiritLevel.calibration.intro.title')}
        message={t('spiritLevel.calibration.intro.message')}
      >
        <Button label={t('spiritLevel.calibration.intro.action')} onPress={() => setView('steps')} />
      </CalibrationLayout>
    );
  }
  const offset = formatDegrees(computeOffsetDegrees(calibration), i18n.language);
  return (
    <CalibrationLayout
      illustration={<LevelIllustration isCalibrated />}
      title={t('spiritLevel.calibration.calibrated.title')}
      message={t('spiritLevel.calibration.calibrated.message', { offset })}
      headerAction={{ icon: 'trash-2', label: t('spiritLevel.calibration.reset'), onPress: resetCalibration }}
    >
      <Button icon="check" label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        variant="secondary"
        label={t('spiritLevel.calibration.calibrated.action')}
        onPress={() => setView('steps')}
      />
    </CalibrationLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useToast } from '@/context/ToastContext';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { CircleId } from '../scene/types';
import type { MeasurementSaver } from './useSaveMeasurement';

interface ResultActionsProps {
  circleToCheck: CircleId | null;
  saver: MeasurementSaver;
  onAdjust: () => void;
  onConfirmCircle: (id: CircleId) => void;
  /** Set when the photo was taken for a match. */
  onAddEnd?: () => void;
}

export function ResultActions({
  circleToCheck,
  saver,
  onAdjust,
  onConfirmCircle,
  onAddEnd,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isNarrow = useIsNarrowFrame();
  const size = isNarrow ? 'small' : 'large';

  async function saveMeasurement(): Promise<void> {
    if (await saver.saveMeasurement()) showToast({ message: t('measure.saveSucceeded') });
    else showToast({ tone: 'error', message: t('measure.saveFailed') });
  }

  function getMainAction(): ButtonProps {
    if (circleToCheck !== null) {
      return { label: t('measure.check.confirm'), onPress: () => onConfirmCircle(circleToCheck) };
    }
    if (onAddEnd) return { label: t('measure.end.add'), onPress: onAddEnd };
    if (saver.isSaved) return { label: t('common.done'), onPress: () => navigation.goBack() };
    return { label: t('common.save'), isLoading: saver.isSaving, onPress: saveMeasurement };
  }

  return (
    <>
      <Button
        label={t(circleToCheck === null ? 'measure.adjust' : 'measure.check.fix')}
        variant="secondary"
        icon={isNarrow ? undefined : 'move'}
        size={size}
        onPress={onAdjust}
        className="grow"
      />
      <Button {...getMainAction()} size={size} className="shrink grow" />
    </>
  );
}

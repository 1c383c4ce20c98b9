import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServices } from '@/context/ServicesContext';
import { usePosition } from '@/features/location/usePosition';
import type { Position } from '@/services/location/LocationService';

/** A phone set to approximate location reports an uncertainty of kilometres. */
const MAX_UNCERTAINTY_METERS = 150;

interface CurrentPositionButtonProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function CurrentPositionButton({ position, onChange }: CurrentPositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const { requestPermission } = usePosition();
  const positionRequest = useMutation({
    mutationFn: async () => {
      if ((await location.getPermission()) !== 'granted') await requestPermission();
      const { lat, lng, accuracyMeters } = await location.getPrecisePosition();
      if (accuracyMeters !== null && accuracyMeters > MAX_UNCERTAINTY_METERS) {
        throw new Error(`accuracyMeters must be <= ${MAX_UNCERTAINTY_METERS}, got ${accuracyMeters}`);
      }
      onChange({ lat, lng });
    },
  });

  if (position) {
    return (
      <Banner
        tone="success"
        icon="locate-fixed"
        message={t('courts.form.positionSet')}
        action={{ label: t('common.undo'), onPress: () => onChange(null) }}
      />
    );
  }
  return (
    <>
      <Button
        label={t('courts.form.useMyPosition')}
        icon="locate-fixed"
        variant="secondary"
        size="small"
        isLoading={positionRequest.isPending}
        onPress={() => positionRequest.mutate()}
      />
      {positionRequest.isError && <Banner message={t('courts.form.positionFailed')} />}
    </>
  );
}

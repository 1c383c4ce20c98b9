import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Field } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import type { Position } from '@/services/location/LocationService';

import { FavoriteButton } from './FavoriteButton';
import { FieldRow } from './FieldRow';
import type { Courts } from './useCourts';

const MAX_LISTED_COUNT = 20;

interface NearbyPitchesProps {
  courts: Courts;
  origin: Position | null;
  onSelect: (field: Field) => void;
}

export function NearbyPitches({
  courts: { suggestions, nearbyQuery },
  origin,
  onSelect,
}: NearbyPitchesProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (nearbyQuery.isPending) return <SkeletonList />;
  if (!nearbyQuery.data) {
    const action = { label: t('common.retry'), onPress: () => void nearbyQuery.refetch() };
    return (
      <Banner tone="neutral" icon="cloud-off" message={getErrorMessage(nearbyQuery.error)} action={action} />
    );
  }
  if (suggestions.length === 0)
    return <Banner tone="neutral" icon="map-pin" message={t('courts.noNearbyMessage')} />;
  return (
    <>
      <ListCard>
        {suggestions.slice(0, MAX_LISTED_COUNT).map((field) => (
          <FieldRow
            key={field.id}
            field={field}
            origin={origin}
            trailing={<FavoriteButton field={field} />}
            onPress={onSelect}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('courts.credit')}
      </Text>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Mascot } from '@/components/illustrations/Mascot';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import type { Position } from '@/services/location/LocationService';

import { CourtCard } from './CourtCard';
import type { Courts } from './useCourts';

export function FavoriteCourts({
  courts,
  origin,
}: {
  courts: Courts;
  origin: Position | null;
}): ReactElement {
  const { t } = useTranslation();
  const { favorites, favoritesQuery } = courts;

  if (favoritesQuery.isLoading) return <SkeletonList rowCount={1} />;
  if (favorites.length === 0) {
    return (
      <Card variant="muted" className="flex-row items-center gap-3 p-3.5">
        <Mascot size={60} />
        <View className="flex-1">
          <Text variant="subtitle">{t('courts.noFavoritesTitle')}</Text>
          <Text color="textMuted">{t('courts.noFavoritesMessage')}</Text>
        </View>
      </Card>
    );
  }
  return (
    <View className="gap-3">
      {favorites.map((field) => (
        <CourtCard key={field.id} field={field} origin={origin} />
      ))}
    </View>
  );
}

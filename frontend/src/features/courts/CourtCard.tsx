import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Field } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MiniMap } from '@/features/map/MiniMap';
import type { Position } from '@/services/location/LocationService';

import { formatFieldDistance } from './describeField';
import { FavoriteButton } from './FavoriteButton';
import { useOpenDirections } from './useOpenDirections';

interface CourtCardProps {
  field: Field;
  origin: Position | null;
  /** `selected` is the card over the map: it has no thumbnail, and its action is the screen's main one. */
  variant?: 'listed' | 'selected';
}

export function CourtCard({ field, origin, variant = 'listed' }: CourtCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  return (
    <Card testID="court-card" className="gap-3 p-3">
      <View className="flex-row items-start gap-3">
        {variant === 'listed' && <MiniMap position={field} className="size-[72px] rounded-control" />}
        <View className="flex-1 items-start gap-0.5">
          <Text variant="subtitle">{field.name}</Text>
          <Text variant="caption" color="textMuted">
            {field.address}
          </Text>
          {origin && <Badge icon="navigation" label={formatFieldDistance(field, origin, i18n.language)} />}
        </View>
        <FavoriteButton field={field} />
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          size="small"
          variant={variant === 'selected' ? 'primary' : 'secondary'}
          icon="calendar-plus"
          label={t('courts.organizeHere')}
          accessibilityLabel={t('courts.organizeAt', { name: field.name })}
          className="flex-1"
          onPress={() => navigation.navigate('Tabs', { screen: 'Organize', params: { fieldId: field.id } })}
        />
        <IconButton
          icon="signpost"
          accessibilityLabel={t('courts.directionsTo', { name: field.name })}
          onPress={() => openDirections(field)}
        />
      </View>
    </Card>
  );
}

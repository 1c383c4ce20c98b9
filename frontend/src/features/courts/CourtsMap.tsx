import unionBy from 'lodash/unionBy';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Field } from '@/api/types';
import { MapView } from '@/features/map/MapView';
import type { MapMarker } from '@/features/map/types';
import type { Position } from '@/services/location/LocationService';

import { CourtCard } from './CourtCard';
import type { Courts } from './useCourts';

function createMarker({ id, lat, lng, name }: Field): MapMarker {
  return { id, lat, lng, accessibilityLabel: name };
}

interface CourtsMapProps {
  courts: Courts;
  center: Position;
  origin: Position | null;
  userPosition: Position | null;
  selectedId: string | null;
  onSelect: (fieldId: string | null) => void;
}

/** Favorites and the selected pitch are labelled pins; the other pitches are small markers. */
export function CourtsMap({
  courts,
  center,
  origin,
  userPosition,
  selectedId,
  onSelect,
}: CourtsMapProps): ReactElement {
  const { favorites, suggestions } = courts;
  const [cardHeightPt, setCardHeightPt] = useState(0);
  const selectedField = [...favorites, ...suggestions].find(({ id }) => id === selectedId);
  const pins = useMemo(
    () =>
      unionBy(selectedField ? [selectedField] : [], favorites, 'id').map((field) => ({
        ...createMarker(field),
        label: field.name,
      })),
    [selectedField, favorites],
  );
  const markers = useMemo(
    () => suggestions.filter(({ id }) => id !== selectedId).map(createMarker),
    [suggestions, selectedId],
  );

  return (
    <View className="flex-1">
      <MapView
        center={center}
        userPosition={userPosition}
        pins={pins}
        markers={markers}
        selectedPinId={selectedId}
        onSelectPin={onSelect}
        onSelectMarker={onSelect}
        onClearSelection={() => onSelect(null)}
        bottomInsetPt={selectedField ? cardHeightPt : 0}
      />
      {selectedField && (
        <View
          className="absolute inset-x-0 bottom-0 px-4 pb-3"
          onLayout={({ nativeEvent }) => setCardHeightPt(nativeEvent.layout.height)}
        >
          <CourtCard key={selectedField.id} field={selectedField} origin={origin} variant="selected" />
        </View>
      )}
    </View>
  );
}

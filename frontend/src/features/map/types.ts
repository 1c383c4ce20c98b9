import type { Position } from '@/services/location/LocationService';

/** A small dot of the secondary layer. */
export interface MapMarker extends Position {
  id: string;
  accessibilityLabel: string;
}

/** A labelled bubble. Keep `label` short: a long one is truncated. */
export interface MapPin extends MapMarker {
  label: string;
  isDimmed?: boolean;
}

export interface MapViewProps {
  /** The camera frames this position again when it moves by 500 m or when `radiusKm` changes. */
  center: Position;
  /** Draws the search circle around `center`, and sets the initial zoom. */
  radiusKm?: number;
  userPosition?: Position | null;
  /** In order of priority: a cluster shows the label of its first pin. */
  pins?: readonly MapPin[];
  selectedPinId?: string | null;
  onSelectPin?: (id: string) => void;
  markers?: readonly MapMarker[];
  selectedMarkerId?: string | null;
  onSelectMarker?: (id: string) => void;
  /** Called on a tap that hits neither a pin nor a marker. */
  onClearSelection?: () => void;
  /** Height in points of whatever the screen draws over the bottom of the map. */
  bottomInsetPt?: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

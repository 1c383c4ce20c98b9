import type { Position } from '@/services/location/LocationService';

export const DEMO_POSITIONS = {
  Marseille: { lat: 43.2965, lng: 5.3698 },
  Paris: { lat: 48.8566, lng: 2.3522 },
  Brussels: { lat: 50.8467, lng: 4.3525 },
  'Saint-Cirq-Lapopie': { lat: 44.4644, lng: 1.6696 },
} satisfies Record<string, Position>;

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export function moveNorth({ lat, lng }: Position, distanceKm: number): Position {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}

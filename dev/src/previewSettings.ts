import { create } from 'zustand';

import type { LocationPermission, Position } from '@/services/location/LocationService';

import { DEMO_POSITIONS } from './demoPositions';

/** The simulated state of the phone. Stand-ins read it; the control panel and Playwright write it. */
export interface PreviewSettings {
  apiUrl: string;
  isOnline: boolean;
  locationPermission: LocationPermission;
  /** Null simulates disabled location services. */
  position: Position | null;
  textScale: number;
  isDiskFull: boolean;
}

declare global {
  interface Window {
    /** Set before the page loads, to override the defaults. */
    initialPreviewSettings?: Partial<PreviewSettings>;
    setPreviewSettings: (settings: Partial<PreviewSettings>) => void;
  }
}

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:5100',
  isOnline: true,
  locationPermission: 'granted',
  position: DEMO_POSITIONS.Marseille,
  textScale: 1,
  isDiskFull: false,
};

export const usePreviewSettings = create<PreviewSettings>(() => ({
  ...DEFAULT_SETTINGS,
  ...window.initialPreviewSettings,
}));

window.setPreviewSettings = usePreviewSettings.setState;

import { create } from 'zustand';

import type { Position } from '@/services/location/LocationService';
import type { PushPermission } from '@/services/push/PushService';

import type { DevicePermission } from '../../frontend/src/services/permission';
import { DEMO_POSITIONS } from './demoPositions';
import type { Tilt, Tremor } from './simulatedMotion';

/** The simulated state of the phone. Stand-ins read it; the control panel and Playwright write it. */
export interface PreviewSettings {
  apiUrl: string;
  isOnline: boolean;
  cameraPermission: DevicePermission;
  cameraCondition: 'working' | 'missing' | 'captureFails' | 'captureHangs';
  /** The name of a file in samples/, or the URI of any other photo. */
  photo: string;
  /** Null holds the phone in the pose of `photo`. */
  tilt: Tilt | null;
  tremor: Tremor;
  /** 0 simulates a phone without an accelerometer. */
  sensorRateHz: number;
  /** The sensor's error along the screen's x axis. */
  sensorOffsetG: number;
  locationPermission: DevicePermission;
  /** Null simulates disabled location services. */
  position: Position | null;
  pushPermission: PushPermission;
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
  cameraPermission: 'undetermined',
  cameraCondition: 'working',
  photo: 'scene-1032.jpg',
  tilt: null,
  tremor: 'none',
  sensorRateHz: 60,
  sensorOffsetG: 0,
  locationPermission: 'granted',
  position: DEMO_POSITIONS.Marseille,
  pushPermission: 'requestable',
  textScale: 1,
  isDiskFull: false,
};

export const usePreviewSettings = create<PreviewSettings>(() => ({
  ...DEFAULT_SETTINGS,
  ...window.initialPreviewSettings,
}));

window.setPreviewSettings = usePreviewSettings.setState;

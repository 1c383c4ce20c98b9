import { useServices } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

import { createDetector, type Detector } from './detection/createDetector';

const detectors = new WeakMap<Services, Detector>();

function getDetector(services: Services): Detector {
  const detector = detectors.get(services) ?? createDetector(services);
  detectors.set(services, detector);
  return detector;
}

/** The app's only detector, so that the models load once. */
export function useDetector(): Detector {
  return getDetector(useServices());
}

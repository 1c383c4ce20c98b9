import type { Services } from '@/services/Services';

import { usePreviewSettings } from './previewSettings';
import { standInMapTiles } from './standIns/standInMapTiles';
import { standInNetwork } from './standIns/standInNetwork';

export function createStandInServices(): Services {
  return {
    apiUrl: usePreviewSettings.getState().apiUrl,
    network: standInNetwork,
    mapTiles: standInMapTiles,
  };
}

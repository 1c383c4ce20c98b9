import type { Services } from '@/services/Services';

import { usePreviewSettings } from './previewSettings';
import { standInFiles } from './standIns/standInFiles';
import { StandInDatePicker } from './standIns/StandInDatePicker';
import { standInLocation } from './standIns/standInLocation';
import { standInMapTiles } from './standIns/standInMapTiles';
import { standInNetwork } from './standIns/standInNetwork';
import { standInShare } from './standIns/standInShare';

export function createStandInServices(): Services {
  return {
    apiUrl: usePreviewSettings.getState().apiUrl,
    network: standInNetwork,
    location: standInLocation,
    DatePicker: StandInDatePicker,
    mapTiles: standInMapTiles,
    files: standInFiles,
    share: standInShare,
  };
}

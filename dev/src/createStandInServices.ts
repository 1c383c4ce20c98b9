import { deviceImageRenderer } from '@/services/imageRenderer/deviceImageRenderer';
import type { Services } from '@/services/Services';

import { usePreviewSettings } from './previewSettings';
import { standInAccelerometer } from './standIns/standInAccelerometer';
import { standInCamera } from './standIns/standInCamera';
import { standInFiles } from './standIns/standInFiles';
import { StandInDatePicker } from './standIns/StandInDatePicker';
import { standInLocation } from './standIns/standInLocation';
import { standInImageDecoder } from './standIns/standInImageDecoder';
import { standInMapTiles } from './standIns/standInMapTiles';
import { standInModelRuntime } from './standIns/standInModelRuntime';
import { standInNetwork } from './standIns/standInNetwork';
import { standInPush } from './standIns/standInPush';
import { standInPhotoPicker } from './standIns/standInPhotoPicker';
import { standInTransport } from './standIns/standInTransport';
import { standInShare } from './standIns/standInShare';

export function createStandInServices(): Services {
  return {
    apiUrl: usePreviewSettings.getState().apiUrl,
    network: standInNetwork,
    push: standInPush,
    accelerometer: standInAccelerometer,
    camera: standInCamera,
    photoPicker: standInPhotoPicker,
    transport: standInTransport,
    imageDecoder: standInImageDecoder,
    modelRuntime: standInModelRuntime,
    location: standInLocation,
    DatePicker: StandInDatePicker,
    mapTiles: standInMapTiles,
    files: standInFiles,
    // Skia runs in the browser too.
    imageRenderer: deviceImageRenderer,
    share: standInShare,
  };
}

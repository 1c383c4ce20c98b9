import { deviceImageRenderer } from '@/services/imageRenderer/deviceImageRenderer';
import type { Services } from '@/services/Services';

import { usePreviewSettings } from './previewSettings';
import { standInAccelerometer } from './standIns/standInAccelerometer';
import { standInCamera } from './standIns/standInCamera';
import { StandInDatePicker } from './standIns/StandInDatePicker';
import { standInFiles } from './standIns/standInFiles';
import { standInImageDecoder } from './standIns/standInImageDecoder';
import { standInLocation } from './standIns/standInLocation';
import { standInMapTiles } from './standIns/standInMapTiles';
import { standInModelRuntime } from './standIns/standInModelRuntime';
import { standInNetwork } from './standIns/standInNetwork';
import { standInPhotoPicker } from './standIns/standInPhotoPicker';
import { standInPush } from './standIns/standInPush';
import { standInShare } from './standIns/standInShare';
import { standInTransport } from './standIns/standInTransport';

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

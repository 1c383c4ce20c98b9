import Constants from 'expo-constants';
import { z } from 'zod';

import { deviceAccelerometer } from './accelerometer/deviceAccelerometer';
import { deviceCamera } from './camera/deviceCamera';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { deviceFiles } from './files/deviceFiles';
import { deviceImageDecoder } from './imageDecoder/deviceImageDecoder';
import { deviceImageRenderer } from './imageRenderer/deviceImageRenderer';
import { deviceLocation } from './location/deviceLocation';
import { deviceMapTiles } from './mapTiles/deviceMapTiles';
import { deviceModelRuntime } from './modelRuntime/deviceModelRuntime';
import { deviceNetwork } from './network/deviceNetwork';
import { devicePhotoPicker } from './photoPicker/devicePhotoPicker';
import { createDevicePush } from './push/createDevicePush';
import type { Services } from './Services';
import { deviceShare } from './share/deviceShare';
import { deviceTransport } from './transport/deviceTransport';

const appConfigSchema = z.object({ apiUrl: z.url() });

export function createDeviceServices(): Services {
  return {
    apiUrl: appConfigSchema.parse(Constants.expoConfig?.extra).apiUrl,
    network: deviceNetwork,
    push: createDevicePush(),
    accelerometer: deviceAccelerometer,
    camera: deviceCamera,
    photoPicker: devicePhotoPicker,
    transport: deviceTransport,
    imageDecoder: deviceImageDecoder,
    modelRuntime: deviceModelRuntime,
    location: deviceLocation,
    DatePicker: DeviceDatePicker,
    mapTiles: deviceMapTiles,
    files: deviceFiles,
    imageRenderer: deviceImageRenderer,
    share: deviceShare,
  };
}

import Constants from 'expo-constants';
import { z } from 'zod';

import { deviceFiles } from './files/deviceFiles';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { deviceLocation } from './location/deviceLocation';
import { deviceMapTiles } from './mapTiles/deviceMapTiles';
import { deviceNetwork } from './network/deviceNetwork';
import type { Services } from './Services';
import { deviceShare } from './share/deviceShare';

const appConfigSchema = z.object({ apiUrl: z.url() });

export function createDeviceServices(): Services {
  return {
    apiUrl: appConfigSchema.parse(Constants.expoConfig?.extra).apiUrl,
    network: deviceNetwork,
    location: deviceLocation,
    DatePicker: DeviceDatePicker,
    mapTiles: deviceMapTiles,
    files: deviceFiles,
    share: deviceShare,
  };
}

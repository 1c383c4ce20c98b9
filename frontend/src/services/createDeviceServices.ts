import Constants from 'expo-constants';
import { z } from 'zod';

import { deviceMapTiles } from './mapTiles/deviceMapTiles';
import { deviceNetwork } from './network/deviceNetwork';
import type { Services } from './Services';

const appConfigSchema = z.object({ apiUrl: z.url() });

export function createDeviceServices(): Services {
  return {
    apiUrl: appConfigSchema.parse(Constants.expoConfig?.extra).apiUrl,
    network: deviceNetwork,
    mapTiles: deviceMapTiles,
  };
}

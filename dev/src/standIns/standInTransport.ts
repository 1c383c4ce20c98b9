import { AxiosError } from 'axios';

import { deviceTransport } from '@/services/transport/deviceTransport';
import type { Transport } from '@/services/transport/Transport';

import { usePreviewSettings } from '../previewSettings';

/** The device's transport, with HTTP blocked in airplane mode. The app closes its socket by itself. */
export const standInTransport: Transport = {
  ...deviceTransport,
  httpAdapter: (config) =>
    usePreviewSettings.getState().isOnline
      ? deviceTransport.httpAdapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
};

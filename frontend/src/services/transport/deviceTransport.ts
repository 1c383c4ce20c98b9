import { getAdapter } from 'axios';
import { io } from 'socket.io-client';

import type { Transport } from './Transport';

const MAX_RECONNECTION_DELAY_MS = 15_000;

export const deviceTransport: Transport = {
  httpAdapter: (config) => getAdapter('xhr')(config),
  openSocket: (apiUrl, token) =>
    io(apiUrl, {
      path: '/ws',
      transports: ['websocket'],
      auth: token ? { token } : {},
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    }),
};

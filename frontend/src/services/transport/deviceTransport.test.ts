import { io } from 'socket.io-client';

import { deviceTransport } from './deviceTransport';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

it.each([
  { token: 'token-1', auth: { token: 'token-1' } },
  { token: null, auth: {} },
])('opens a WebSocket on /ws with token=$token', ({ token, auth }) => {
  deviceTransport.openSocket('https://api.test', token);

  expect(io).toHaveBeenLastCalledWith(
    'https://api.test',
    expect.objectContaining({ path: '/ws', transports: ['websocket'], auth }),
  );
});

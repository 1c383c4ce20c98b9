import type { AxiosAdapter } from 'axios';

/** The part of a Socket.IO client that the app uses. It connects on creation and reconnects by itself. */
export interface ServerSocket {
  readonly connected: boolean;
  /** False after the server has refused or closed the connection, which stops automatic reconnection. */
  readonly active: boolean;
  on(event: 'connect' | 'connect_error' | 'disconnect', listener: () => void): unknown;
  onAny(listener: (event: string, payload: unknown) => void): unknown;
  emit(event: string, payload: unknown): unknown;
  connect(): unknown;
  disconnect(): unknown;
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket(apiUrl: string, token: string | null): ServerSocket;
}

import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import type { ServerEvents } from '@/api/RealtimeClient';
import type { ServerSocket } from '@/services/transport/Transport';

/** Stands in for the Socket.IO client. The `simulate` methods trigger server-side events. */
export class FakeSocket implements ServerSocket {
  connected = false;
  active = false;
  /** The token of each socket that the app has opened. */
  readonly openedTokens: (string | null)[] = [];
  readonly emitted: { event: string; payload: unknown }[] = [];
  private readonly emitter = new EventEmitter();

  readonly open = (_apiUrl: string, token: string | null) => {
    this.emitter.removeAllListeners();
    this.openedTokens.push(token);
    this.connect();
    return this;
  };

  on(event: string, listener: () => void) {
    this.emitter.on(event, listener);
  }

  onAny(listener: (event: string, payload: unknown) => void) {
    this.emitter.on('message', listener);
  }

  emit(event: string, payload: unknown) {
    this.emitted.push({ event, payload });
  }

  connect() {
    this.active = true;
  }

  disconnect() {
    this.connected = false;
    this.active = false;
    this.emitter.emit('disconnect');
  }

  async simulateConnect() {
    this.connected = true;
    await act(async () => this.emitter.emit('connect'));
  }

  async simulateDrop() {
    this.connected = false;
    await act(async () => this.emitter.emit('disconnect'));
  }

  async simulateRevocation() {
    await act(async () => this.disconnect());
  }

  async simulateEvent<Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) {
    await act(async () => this.emitter.emit('message', event, payload));
  }
}

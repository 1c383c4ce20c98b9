import type { ServerSocket } from '@/services/transport/Transport';

import type { Schemas } from './types';

export type ServerEvents = Schemas['ServerEvents'];

export type Subscription =
  | { event: 'area.subscribe'; payload: Schemas['AreaSubscription'] }
  | { event: 'game.subscribe'; payload: Schemas['GameSubscription'] };

interface Listener {
  event: string;
  handle: (payload: unknown) => void;
}

interface RealtimeOptions {
  openSocket: (token: string | null) => ServerSocket;
  onConnect: () => void;
  /** Called when the server refuses or closes the connection, as it does for a revoked session. */
  onRefusal: () => void;
}

const REFUSAL_RETRY_DELAY_MS = 10_000;

/** Keeps one socket open while the phone is online and a listener or a subscription exists. */
export class RealtimeClient {
  private readonly listeners = new Set<Listener>();
  private readonly subscriptions = new Set<Subscription>();
  private socket: ServerSocket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private token: string | null = null;
  private isOnline = true;

  constructor(private readonly options: RealtimeOptions) {}

  setToken(token: string | null): void {
    if (token === this.token) return;
    this.token = token;
    this.closeSocket();
    this.updateSocket();
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.updateSocket();
  }

  addListener<Event extends keyof ServerEvents>(
    event: Event,
    handle: (payload: ServerEvents[Event]) => void,
  ): () => void {
    const listener = { event, handle } as Listener;
    this.listeners.add(listener);
    this.updateSocket();
    return () => {
      this.listeners.delete(listener);
      this.updateSocket();
    };
  }

  addSubscription(subscription: Subscription): () => void {
    this.subscriptions.add(subscription);
    this.emit(subscription.event, subscription.payload);
    this.updateSocket();
    return () => {
      this.subscriptions.delete(subscription);
      if (subscription.event === 'game.subscribe') this.leaveGame(subscription.payload.gameId);
      this.updateSocket();
    };
  }

  private leaveGame(gameId: string): void {
    const isStillSubscribed = [...this.subscriptions].some(
      ({ event, payload }) => event === 'game.subscribe' && payload.gameId === gameId,
    );
    if (!isStillSubscribed) this.emit('game.unsubscribe', { gameId });
  }

  private emit(event: keyof Schemas['ClientEvents'], payload: object): void {
    if (this.socket?.connected) this.socket.emit(event, payload);
  }

  private updateSocket(): void {
    const isNeeded = this.isOnline && this.listeners.size + this.subscriptions.size > 0;
    if (!isNeeded) this.closeSocket();
    else if (!this.socket) this.openSocket();
  }

  private openSocket(): void {
    const socket = this.options.openSocket(this.token);
    this.socket = socket;
    socket.on('connect', () => {
      this.subscriptions.forEach(({ event, payload }) => this.emit(event, payload));
      this.options.onConnect();
    });
    socket.on('connect_error', () => this.handleDrop(socket));
    socket.on('disconnect', () => this.handleDrop(socket));
    socket.onAny((event, payload) => {
      for (const listener of [...this.listeners]) if (listener.event === event) listener.handle(payload);
    });
  }

  private handleDrop(socket: ServerSocket): void {
    if (socket !== this.socket || socket.active) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    this.options.onRefusal();
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.retryTimer);
    socket?.disconnect();
  }
}

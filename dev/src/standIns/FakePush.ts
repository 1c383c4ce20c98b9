import { createStore } from 'zustand';

import type {
  PushAlert,
  PushEvent,
  PushPermission,
  PushService,
  Reminder,
} from '@/services/push/PushService';

export interface FakePushState {
  permission: PushPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: PushPermission;
  promptCount: number;
  sessionToken: string | null;
  scheduled: Reminder[];
  delivered: PushAlert[];
}

/** Keeps notifications in memory and fires their events locally. */
export class FakePush implements PushService {
  readonly store;
  private readonly handlers = new Set<(event: PushEvent) => void>();
  private launchEvent: PushEvent | null = null;

  constructor(
    initialState: Partial<FakePushState> = {},
    private readonly logAlert?: (alert: PushAlert) => void,
  ) {
    this.store = createStore<FakePushState>(() => ({
      permission: 'requestable',
      promptAnswer: 'granted',
      promptCount: 0,
      sessionToken: null,
      scheduled: [],
      delivered: [],
      ...initialState,
    }));
  }

  get state(): FakePushState {
    return this.store.getState();
  }

  async getPermission(): Promise<PushPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    const { permission, promptAnswer, promptCount } = this.state;
    if (permission === 'requestable')
      this.store.setState({ permission: promptAnswer, promptCount: promptCount + 1 });
    return this.state.permission;
  }

  async openSettings(): Promise<void> {
    this.store.setState({ permission: 'granted' });
  }

  async register(sessionToken: string): Promise<void> {
    this.store.setState({ sessionToken });
  }

  async unregister(): Promise<void> {
    this.store.setState({ sessionToken: null, scheduled: [], delivered: [] });
  }

  async show(alert: PushAlert): Promise<void> {
    if (this.state.sessionToken === null || this.state.permission !== 'granted') return;
    this.logAlert?.(alert);
    this.store.setState({ delivered: [...this.state.delivered.filter(({ id }) => id !== alert.id), alert] });
    this.handlers.forEach((handler) => handler({ type: 'delivered', gameId: alert.gameId }));
  }

  async schedule(reminder: Reminder): Promise<void> {
    if (this.state.sessionToken === null) return;
    this.store.setState({
      scheduled: [...this.state.scheduled.filter(({ id }) => id !== reminder.id), reminder],
    });
  }

  async cancelAllExcept(reminderIds: string[]): Promise<void> {
    this.store.setState({ scheduled: this.state.scheduled.filter(({ id }) => reminderIds.includes(id)) });
  }

  onReceive(handler: (event: PushEvent) => void): () => void {
    this.handlers.add(handler);
    if (this.launchEvent) handler(this.launchEvent);
    this.launchEvent = null;
    return () => this.handlers.delete(handler);
  }

  deliverDueReminders(nowMs: number): void {
    const dueReminders = this.state.scheduled.filter(({ fireAtMs }) => fireAtMs <= nowMs);
    if (dueReminders.length === 0) return;
    this.store.setState({ scheduled: this.state.scheduled.filter(({ fireAtMs }) => fireAtMs > nowMs) });
    dueReminders.forEach((reminder) => void this.show(reminder));
  }

  /** Simulates a tap. With no subscriber, it is the tap that launches the app. */
  openAlert({ gameId }: Pick<PushAlert, 'gameId'>): void {
    const event: PushEvent = { type: 'opened', gameId };
    if (this.handlers.size === 0) this.launchEvent = event;
    this.handlers.forEach((handler) => handler(event));
  }
}

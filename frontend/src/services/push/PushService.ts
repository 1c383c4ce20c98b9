/** `requestable` can be asked for with the system prompt; `blocked` changes only in the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export const PUSH_CHANNELS = ['reminders', 'invitations', 'updates'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

export interface PushAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  channel: PushChannel;
  title: string;
  body: string;
  /** The game that a tap opens. */
  gameId: string | null;
}

export interface Reminder extends PushAlert {
  fireAtMs: number;
}

export interface PushEvent {
  /** `delivered` is only reported while the app is in the foreground. */
  type: 'delivered' | 'opened';
  gameId: string | null;
}

/** Local notifications. Calls take effect in order, and are skipped when notifications are unavailable. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Starts delivery for the session of `token`. Until then, `show` and `schedule` do nothing. */
  register(token: string): Promise<void>;
  /** Stops delivery, and removes every scheduled and displayed notification. */
  unregister(): Promise<void>;
  show(alert: PushAlert): Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  /** Cancels each scheduled reminder whose id is not in `reminderIds`. */
  cancelAllExcept(reminderIds: string[]): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  onReceive(handler: (event: PushEvent) => void): () => void;
}

export interface Network {
  /** Calls `listener` with the current connectivity and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

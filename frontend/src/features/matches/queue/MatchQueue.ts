import { classifyError } from '@/api/errors';
import type { Match, MatchesApi } from '@/api/matches';
import { Store } from '@/utils/Store';

import { sendOperation, type Operation } from './operations';
import {
  EMPTY_QUEUE,
  readQueue,
  removeQueue,
  writeQueue,
  type QueueData,
  type Refusal,
} from './queueStorage';

export const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** Five rounds of 12 parallel singles matches. */
const MAX_CONFIRMED_MATCH_COUNT = 60;

export interface QueueState extends QueueData {
  isLoaded: boolean;
  /** Consecutive failed attempts to send the first operation. */
  failureCount: number;
}

export interface MatchQueueOptions {
  accountId: string;
  api: MatchesApi;
  onRefusal: (refusal: Refusal) => void;
  onStorageError: () => void;
  /** Called when the server has answered the last queued operation of a game. */
  onGameSynced: (gameId: string) => void;
}

/** The writes of one account to its matches: stored on the phone first, then sent one at a time, in order. */
export class MatchQueue {
  readonly state = new Store<QueueState>({ ...EMPTY_QUEUE, isLoaded: false, failureCount: 0 });
  /** Settles after the initial read and every write so far. It never rejects. */
  private storageTask: Promise<void>;
  private isSendingEnabled = false;
  private isSending = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: MatchQueueOptions) {
    this.storageTask = this.load();
  }

  enqueue(operations: Operation[]): void {
    this.update({ operations: [...this.state.get().operations, ...operations] });
    void this.flush();
  }

  /** Sending must be disabled while offline, and while another account or none is signed in. */
  setIsSendingEnabled(isSendingEnabled: boolean): void {
    this.isSendingEnabled = isSendingEnabled;
    void this.flush();
  }

  /** Sends until the queue is empty or an attempt fails. A failure schedules a retry with exponential backoff. */
  async flush(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.isSending) return;
    this.isSending = true;
    try {
      let operation: Operation | undefined;
      do {
        await this.waitForStorage();
        operation = this.isSendingEnabled ? this.state.get().operations[0] : undefined;
      } while (operation && (await this.send(operation)));
    } finally {
      this.isSending = false;
    }
  }

  async hasOperations(): Promise<boolean> {
    await this.storageTask;
    return this.state.get().operations.length > 0;
  }

  dismissRefusals(gameId: string): void {
    this.update({
      refusals: this.state.get().refusals.filter(({ operation }) => operation.gameId !== gameId),
    });
  }

  /** Refetches the playing matches that the game does not list: another phone may have abandoned them. */
  reconcile(gameId: string, listedMatches: Match[]): void {
    if (!this.isSendingEnabled) return;
    for (const match of this.state.get().confirmedMatches) {
      const isListed = listedMatches.some(({ id }) => id === match.id);
      if (match.gameId === gameId && match.state === 'playing' && !isListed) void this.refreshMatch(match.id);
    }
  }

  async clear(): Promise<void> {
    await this.waitForStorage();
    this.state.set({ ...EMPTY_QUEUE, isLoaded: true, failureCount: 0 });
    await removeQueue(this.options.accountId);
  }

  /** Also waits for the writes that start in the meantime. */
  private async waitForStorage(): Promise<void> {
    const task = this.storageTask;
    await task;
    if (task !== this.storageTask) await this.waitForStorage();
  }

  private async load(): Promise<void> {
    const stored = await readQueue(this.options.accountId);
    const operations = [...stored.operations, ...this.state.get().operations];
    this.state.set({ ...stored, operations, isLoaded: true, failureCount: 0 });
  }

  private update(changes: Partial<QueueState>): void {
    this.state.set({ ...this.state.get(), ...changes });
    this.storageTask = this.storageTask
      .then(() => {
        const { operations, confirmedMatches, refusals } = this.state.get();
        return writeQueue(this.options.accountId, { operations, confirmedMatches, refusals });
      })
      .catch((error: unknown) => {
        console.warn(`Failed to write the match queue of accountId ${this.options.accountId}`, error);
        if (this.state.get().operations.length > 0) this.options.onStorageError();
      });
  }

  /** Resolves to false when `operation` must be retried. */
  private async send(operation: Operation): Promise<boolean> {
    try {
      const match = await sendOperation(this.options.api, operation);
      this.settle(operation, { confirmedMatches: this.mergeConfirmedMatch(match) });
    } catch (error) {
      const { code, isRetryable } = classifyError(error);
      // An unknown code did not come from the API (a proxy's error page, for one), so it is no refusal.
      if (isRetryable || code === 'unknown') {
        this.scheduleRetry();
        return false;
      }
      await this.handleRefusal({ operation, code });
    }
    return true;
  }

  private scheduleRetry(): void {
    const state = this.state.get();
    this.state.set({ ...state, failureCount: state.failureCount + 1 });
    if (!this.isSendingEnabled) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** state.failureCount, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }

  private async handleRefusal(refusal: Refusal): Promise<void> {
    const { operation } = refusal;
    const isCreation = operation.type === 'createMatch';
    if (!isCreation) await this.refreshMatch(operation.matchId);
    const { operations, refusals } = this.state.get();
    // The later operations of a match that does not exist could only be refused too.
    const remaining = operations.filter(({ matchId }) => !isCreation || matchId !== operation.matchId);
    if (this.settle(operation, { operations: remaining, refusals: [...refusals, refusal] })) {
      this.options.onRefusal(refusal);
    }
  }

  /** Removes `operation` and applies `changes` in one write. Returns false if the queue was cleared meanwhile. */
  private settle(operation: Operation, changes: Partial<QueueData>): boolean {
    const state = this.state.get();
    if (!state.operations.includes(operation)) return false;
    const operations = (changes.operations ?? state.operations).filter((other) => other !== operation);
    this.update({ ...changes, operations, failureCount: 0 });
    if (operations.every(({ gameId }) => gameId !== operation.gameId))
      this.options.onGameSynced(operation.gameId);
    return true;
  }

  private async refreshMatch(matchId: string): Promise<void> {
    try {
      const match = await this.options.api.getMatch(matchId);
      if (this.isSendingEnabled) this.update({ confirmedMatches: this.mergeConfirmedMatch(match) });
    } catch (error) {
      console.warn(`Failed to refetch matchId ${matchId}: ${classifyError(error).code}`);
    }
  }

  private mergeConfirmedMatch(match: Match): Match[] {
    const { confirmedMatches } = this.state.get();
    if (confirmedMatches.every(({ id }) => id !== match.id)) {
      return [...confirmedMatches, match].slice(-MAX_CONFIRMED_MATCH_COUNT);
    }
    return confirmedMatches.map((other) =>
      other.id === match.id && other.version < match.version ? match : other,
    );
  }
}

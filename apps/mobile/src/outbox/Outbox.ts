import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { isRetryableError } from '@/api/errors';
import { getErrorText } from '@/api/errorText';
import type { DeviceServices } from '@/device/deviceServices';
import { readAccountValue, writeAccountValue } from '@/lib/accountStorage';
import { getBackoffDelay } from '@/lib/backoff';
import { generateUuid } from '@/lib/uuid';

export interface OutboxEntry<Payload> {
  id: string;
  payload: Payload;
  createdAt: string;
  status: 'pending' | 'failed';
  /** Why the server refused the entry, in words for users. Null while pending. */
  errorText: string | null;
}

export interface OutboxOptions<Payload> {
  name: string;
  /** Must be idempotent: an entry whose response is lost is sent again. */
  send: (payload: Payload, deviceServices: DeviceServices) => Promise<unknown>;
  /** Called once a sent or discarded entry has left storage, when no replay can need its files. */
  onRemove?: (payload: Payload, deviceServices: DeviceServices) => unknown;
}

/** One object for each `open`, so that work from an earlier one can tell that it is obsolete. */
interface Account {
  userId: string;
  deviceServices: DeviceServices;
  sendMutex: Mutex;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

type EntriesUpdate<Payload> = (entries: OutboxEntry<Payload>[]) => OutboxEntry<Payload>[];

/** A persisted queue of one account's writes, sent one at a time and in order. */
export class Outbox<Payload> {
  readonly store = createStore<{ entries: OutboxEntry<Payload>[] }>(() => ({ entries: [] }));

  private readonly storageMutex = new Mutex();
  private account: Account | null = null;

  constructor(private readonly options: OutboxOptions<Payload>) {}

  /** Loads the account's stored entries. */
  async open(userId: string, deviceServices: DeviceServices): Promise<void> {
    const entries = await this.storageMutex.runExclusive(() =>
      readAccountValue<OutboxEntry<Payload>[]>(userId, this.storageKey),
    );
    this.account = { userId, deviceServices, sendMutex: new Mutex(), failureCount: 0 };
    this.store.setState({ entries: entries ?? [] });
  }

  /** Stops sending. Stored entries remain for the account's next `open`. */
  close(): void {
    clearTimeout(this.account?.retryTimer);
    this.account = null;
    this.store.setState({ entries: [] });
  }

  getEntries(): OutboxEntry<Payload>[] {
    return this.store.getState().entries;
  }

  /** Resolves once the entry is stored, which is before it is sent. */
  async enqueue(payload: Payload): Promise<void> {
    const entry: OutboxEntry<Payload> = {
      id: generateUuid(),
      payload,
      createdAt: new Date().toISOString(),
      status: 'pending',
      errorText: null,
    };
    await this.updateEntries((entries) => [...entries, entry]);
    void this.flush();
  }

  async retry(entryId: string): Promise<void> {
    await this.updateEntry(entryId, { status: 'pending', errorText: null });
    void this.flush();
  }

  async discard(...entryIds: string[]): Promise<void> {
    if (entryIds.length > 0) {
      await this.removeEntries(this.getEntries().filter(({ id }) => entryIds.includes(id)));
    }
  }

  discardAll(): Promise<void> {
    return this.removeEntries(this.getEntries());
  }

  /** Sends the pending entries now, without waiting for the backoff. */
  async flush(): Promise<void> {
    const { account } = this;
    await account?.sendMutex.runExclusive(async () => {
      clearTimeout(account.retryTimer);
      try {
        await this.sendPendingEntries(account);
      } catch {
        // A retryable send error or a storage error: the entry is still first in the queue.
        this.scheduleRetry(account);
      }
    });
  }

  private get storageKey(): string {
    return `outbox/${this.options.name}`;
  }

  private getAccount(): Account {
    if (this.account === null) {
      throw new Error(`Outbox "${this.options.name}" is closed`);
    }
    return this.account;
  }

  private async sendPendingEntries(account: Account): Promise<void> {
    while (account === this.account && onlineManager.isOnline()) {
      const entry = this.getEntries().find(({ status }) => status === 'pending');
      if (!entry) {
        return;
      }
      const errorText = await this.sendEntry(entry.payload, account);
      if (account !== this.account) {
        return;
      }
      account.failureCount = 0;
      await (errorText === null
        ? this.removeEntries([entry])
        : this.updateEntry(entry.id, { status: 'failed', errorText }));
    }
  }

  /** Returns the text of the server's refusal, or null on success. Throws retryable errors. */
  private async sendEntry(payload: Payload, account: Account): Promise<string | null> {
    try {
      await this.options.send(payload, account.deviceServices);
      return null;
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
      return getErrorText(error);
    }
  }

  private scheduleRetry(account: Account): void {
    if (account === this.account) {
      const delayMs = getBackoffDelay(account.failureCount);
      account.retryTimer = setTimeout(() => void this.flush(), delayMs);
      account.failureCount += 1;
    }
  }

  private async removeEntries(removedEntries: OutboxEntry<Payload>[]): Promise<void> {
    const { deviceServices } = this.getAccount();
    const removedIds = new Set(removedEntries.map(({ id }) => id));
    await this.updateEntries((entries) => entries.filter(({ id }) => !removedIds.has(id)));
    // A failed clean-up must not delay the queue.
    await Promise.allSettled(
      removedEntries.map(async ({ payload }) => this.options.onRemove?.(payload, deviceServices)),
    );
  }

  private updateEntry(entryId: string, changes: Partial<OutboxEntry<Payload>>): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    );
  }

  /** Writes to storage first, so that the app never shows an entry that a restart would lose. */
  private async updateEntries(update: EntriesUpdate<Payload>): Promise<void> {
    const account = this.getAccount();
    await this.storageMutex.runExclusive(async () => {
      if (account !== this.account) {
        throw new Error(`Outbox "${this.options.name}" was closed before the write`);
      }
      const entries = update(this.getEntries());
      await writeAccountValue(account.userId, this.storageKey, entries);
      if (account === this.account) {
        this.store.setState({ entries });
      }
    });
  }
}

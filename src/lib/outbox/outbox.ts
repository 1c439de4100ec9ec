import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../api/client';
import { ApiError, getErrorCode, isRefusal } from '../../api/errors';
import type { KeyValueStorage } from '../../native/storage';
import { computeBackoffMs } from '../backoff';
import { coalesceRuns } from '../coalesce';
import { createEntryStorage, type OutboxEntry } from './entries';
import { planWrite, type OutboxWrite } from './writes';

interface OutboxOptions {
  api: ApiClient;
  /** The storage of the profile that api is signed in as. */
  storage: KeyValueStorage;
  /** Runs before the entry is removed, so that a screen never shows the record in neither place. */
  onSent(write: OutboxWrite, response: unknown): Promise<unknown>;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** A timeout ends a run, so a large upload must not come before the steps, which earn points. */
function sortForSending(entries: OutboxEntry[]): OutboxEntry[] {
  const isSentLast = (entry: OutboxEntry) => planWrite(entry.write).isSentLast;
  return [...entries.filter(entry => !isSentLast(entry)), ...entries.filter(isSentLast)];
}

export function createOutbox({ api, storage, onSent }: OutboxOptions) {
  const entryStorage = createEntryStorage(storage);
  const store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const listEntries = () => store.getState().entries;
  let lastId = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function save(entry: OutboxEntry) {
    await entryStorage.save(entry);
    const others = listEntries().filter(other => other.id !== entry.id);
    store.setState({ entries: [...others, entry].sort((first, second) => first.id - second.id) });
  }

  async function discard(id: number) {
    await entryStorage.remove(id);
    store.setState({ entries: listEntries().filter(entry => entry.id !== id) });
  }

  const isWaiting = (id: number) =>
    listEntries().some(entry => entry.id === id && !entry.rejection);

  async function sendEntry(entry: OutboxEntry) {
    try {
      await onSent(entry.write, await planWrite(entry.write).send(api));
      await discard(entry.id);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (isWaiting(entry.id)) {
        await save({ ...entry, rejection: { code: error.code, fieldErrors: error.fieldErrors } });
      }
    }
  }

  /** Returns the last error, or undefined when nothing needs a retry. */
  async function sendWaitingEntries(): Promise<unknown> {
    const blockedRecordKeys = new Set<string>();
    let lastError: unknown;
    for (const entry of sortForSending(listEntries())) {
      const { recordKey } = planWrite(entry.write);
      if (isStopped || !isWaiting(entry.id) || blockedRecordKeys.has(recordKey)) {
        continue;
      }
      try {
        await sendEntry(entry);
      } catch (error) {
        // A server error may be specific to this record. Any other failure would repeat for all.
        if (getErrorCode(error) !== 'internal') {
          return error;
        }
        blockedRecordKeys.add(recordKey);
        lastError = error;
      }
    }
    return lastError;
  }

  const flush = coalesceRuns(async () => {
    clearTimeout(retryTimer);
    const error = await sendWaitingEntries();
    failureCount = error ? failureCount + 1 : 0;
    if (error && !isStopped) {
      const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
      retryTimer = setTimeout(flush, Math.max(computeBackoffMs(failureCount), retryAfterMs));
    }
  });

  return {
    store,
    discard,
    /** Tries each waiting entry once. It never rejects: what fails is retried with backoff. */
    flush,
    async load() {
      const entries = await entryStorage.list();
      lastId = entries.at(-1)?.id ?? 0;
      store.setState({ entries });
    },
    /** Resolves once the write is stored on the phone. */
    async enqueue(write: OutboxWrite) {
      lastId += 1;
      await save({ id: lastId, write });
      void flush();
    },
    async retry({ id, write }: OutboxEntry) {
      await save({ id, write });
      await flush();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

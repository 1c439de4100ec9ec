import { v4 as createUuid } from 'uuid';

import { getErrorCode, isRefusal } from '../api/errors';
import type { SecureStorage } from '../native/storage';
import { createMutex } from './mutex';

interface PendingRequest<Request> {
  idempotencyKey: string;
  request: Request;
  /** The server has accepted it, but no caller has received the result. */
  isAccepted?: true;
}

/**
 * Sends a request that must take effect at most once. Its key is stored before
 * it is sent, and stays until a caller has received the result or the refusal.
 */
export function createIdempotentRequest<Request, Result>(
  storage: SecureStorage,
  storageKey: string,
  send: (request: Request, idempotencyKey: string) => Promise<Result>,
) {
  // Without the lock, a slow replay could remove the key of a newer request.
  const runExclusively = createMutex();
  let runningSubmission: Promise<Result> | undefined;

  const savePending = (pending: PendingRequest<Request>) =>
    storage.setItem(storageKey, JSON.stringify(pending));
  const removePending = () => storage.removeItem(storageKey);

  async function readPending(): Promise<PendingRequest<Request> | undefined> {
    const json = await storage.getItem(storageKey);
    return json === null ? undefined : JSON.parse(json);
  }

  /** Resolves to undefined when the server refuses the request. */
  function replay({ request, idempotencyKey }: PendingRequest<Request>) {
    return send(request, idempotencyKey).catch(error => {
      if (!isRefusal(error)) {
        throw error;
      }
      return undefined;
    });
  }

  async function resolvePending(): Promise<Result | undefined> {
    const pending = await readPending();
    if (!pending) {
      return undefined;
    }
    const result = await replay(pending);
    await removePending();
    return result;
  }

  async function deliverPending(): Promise<void> {
    const pending = await readPending();
    if (pending && !pending.isAccepted) {
      const result = await replay(pending);
      await (result ? savePending({ ...pending, isAccepted: true }) : removePending());
    }
  }

  async function sendNew(request: Request): Promise<Result> {
    const idempotencyKey = createUuid();
    await savePending({ idempotencyKey, request });
    try {
      const result = await send(request, idempotencyKey);
      await removePending();
      return result;
    } catch (error) {
      const code = getErrorCode(error);
      if (isRefusal(error) || code === 'offline' || code === 'rate_limited') {
        await removePending();
      }
      throw error;
    }
  }

  return {
    /** Replays a request whose outcome is unknown. Resolves to undefined when there is none or it was refused. */
    resolvePending: () => runExclusively(resolvePending),
    /** Replays that request in the background. Its result is left for resolvePending or submit to report. */
    deliverPending: () => runExclusively(deliverPending),
    /** When an earlier request turns out to have succeeded, its result is returned and request is not sent. */
    submit(request: Request): Promise<Result> {
      runningSubmission ??= runExclusively(
        async () => (await resolvePending()) ?? sendNew(request),
      ).finally(() => {
        runningSubmission = undefined;
      });
      return runningSubmission;
    },
  };
}

import { v4 as createUuid } from 'uuid';

import { getErrorCode, isRefusal } from '../api/errors';
import type { SecureStorage } from '../native/storage';

interface PendingRequest<Request> {
  idempotencyKey: string;
  request: Request;
}

/**
 * Sends a request that must take effect at most once. Its key is stored before
 * it is sent, and stays until the server has accepted or refused it.
 */
export function createIdempotentRequest<Request, Result>(
  storage: SecureStorage,
  storageKey: string,
  send: (request: Request, idempotencyKey: string) => Promise<Result>,
) {
  let runningSubmission: Promise<Result> | undefined;

  /** Replays a request whose outcome is unknown. Resolves to undefined when there is none or it was refused. */
  async function resolvePending(): Promise<Result | undefined> {
    const json = await storage.getItem(storageKey);
    if (json === null) {
      return undefined;
    }
    const pending: PendingRequest<Request> = JSON.parse(json);
    const result = await send(pending.request, pending.idempotencyKey).catch(error => {
      if (!isRefusal(error)) {
        throw error;
      }
      return undefined;
    });
    await storage.removeItem(storageKey);
    return result;
  }

  async function sendNew(request: Request): Promise<Result> {
    const pending: PendingRequest<Request> = { idempotencyKey: createUuid(), request };
    await storage.setItem(storageKey, JSON.stringify(pending));
    try {
      const result = await send(request, pending.idempotencyKey);
      await storage.removeItem(storageKey);
      return result;
    } catch (error) {
      const code = getErrorCode(error);
      if (isRefusal(error) || code === 'offline' || code === 'rate_limited') {
        await storage.removeItem(storageKey);
      }
      throw error;
    }
  }

  return {
    resolvePending,
    /** When an earlier request turns out to have succeeded, its result is returned and request is not sent. */
    submit(request: Request): Promise<Result> {
      runningSubmission ??= resolvePending()
        .then(earlierResult => earlierResult ?? sendNew(request))
        .finally(() => {
          runningSubmission = undefined;
        });
      return runningSubmission;
    },
  };
}

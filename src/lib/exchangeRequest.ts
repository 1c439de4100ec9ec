import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { createExchange } from '../api/exchanges';
import type { Schemas } from '../api/types';
import type { KeyValueStorage } from '../native/storage';
import { createIdempotentRequest } from './idempotentRequest';
import { queryRoots } from './query/roots';

export const pendingExchangeKey = 'pending-exchange';
/** Stored while no exchange is known to wait for staff, so that opening the app need not list them. */
export const exchangesSettledKey = 'exchanges-settled';

const staleQueries = [queryRoots.points, queryRoots.exchanges, queryRoots.rewardOptions];

/** Spends points at most once for each confirmation. */
export function createExchangeRequest(
  api: ApiClient,
  storage: KeyValueStorage,
  queryClient: QueryClient,
) {
  async function send(body: Schemas['ExchangeRequest'], idempotencyKey: string) {
    await storage.removeItem(exchangesSettledKey);
    try {
      return await createExchange(api, body, idempotencyKey);
    } finally {
      // A refusal too means that the balance or the options are out of date.
      for (const queryKey of staleQueries) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }
  }
  return createIdempotentRequest(storage, pendingExchangeKey, send);
}

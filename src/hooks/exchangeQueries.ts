import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { createExchange, getExchange, listExchanges } from '../api/exchanges';
import type { Schemas } from '../api/types';
import { createIdempotentRequest } from '../lib/idempotentRequest';
import { createRewardOptionsQuery } from '../lib/query/rewardOptionsQuery';
import { queryRoots } from '../lib/query/roots';
import { useAccount, useDeviceFlag } from './services';

const exchangeKeys = {
  list: [...queryRoots.exchanges, 'list'] as const,
  detail: (exchangeId: string) => [...queryRoots.exchanges, 'detail', exchangeId] as const,
};

export function useRewardOptionsQuery(municipality: Schemas['MunicipalityCode']) {
  return useQuery(createRewardOptionsQuery(useAccount().api, municipality));
}

export function useExchangesQuery() {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: exchangeKeys.list,
    queryFn: ({ pageParam }) => listExchanges(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: list => list.pages.flatMap(page => page.exchanges),
  });
}

/** Gift codes have cash value, so they stay out of the unencrypted query cache on disk. */
export function useExchangeQuery(exchangeId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: exchangeKeys.detail(exchangeId),
    queryFn: () => getExchange(api, exchangeId),
    staleTime: 0,
    meta: { persist: false },
  });
}

/**
 * `submission` sends a new exchange. `replay` repeats one whose outcome is
 * unknown: on mount, after a failed submission and when the phone reconnects.
 * While `replay.error` is set, the outcome is still unknown.
 */
export function useExchangeMutations() {
  const { api, storage, queryClient } = useAccount();
  const isOnline = useDeviceFlag('isOnline');
  const request = useMemo(
    () =>
      createIdempotentRequest(
        storage,
        'pending-exchange',
        (body: Schemas['ExchangeRequest'], idempotencyKey) =>
          createExchange(api, body, idempotencyKey),
      ),
    [api, storage],
  );

  function invalidateQueries() {
    const { points, exchanges, rewardOptions } = queryRoots;
    for (const queryKey of [points, exchanges, rewardOptions]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  const replay = useMutation({
    mutationFn: request.resolvePending,
    onSuccess: exchange => exchange && invalidateQueries(),
  });
  const { mutate: startReplay } = replay;
  const submission = useMutation({
    mutationFn: request.submit,
    onError: () => startReplay(),
    onSettled: invalidateQueries,
  });
  useEffect(() => startReplay(), [startReplay, isOnline]);

  return { submission, replay };
}

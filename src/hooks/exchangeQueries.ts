import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getExchange, listExchanges } from '../api/exchanges';
import type { Schemas } from '../api/types';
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
  const { exchangeRequest } = useAccount();
  const isOnline = useDeviceFlag('isOnline');
  const replay = useMutation({ mutationFn: exchangeRequest.resolvePending });
  const { mutate: startReplay } = replay;
  const submission = useMutation({
    mutationFn: exchangeRequest.submit,
    onError: () => startReplay(),
  });
  useEffect(() => startReplay(), [startReplay, isOnline]);

  return { submission, replay };
}

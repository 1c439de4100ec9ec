import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '../api/types';
import { getWalk, listWalks } from '../api/walks';
import type { OutboxEntry } from '../lib/outbox/entries';
import { queryRoots } from '../lib/query/roots';
import { useOutboxEntries } from './outbox';
import { useAccount } from './services';

export type WalkListItem = Schemas['WalkSummary'] & { isUnsent: boolean };

// A stored walk never changes, so its key is outside the root that an upload invalidates.
const walkKeys = {
  history: queryRoots.walks,
  detail: (walkId: string) => ['walk', walkId] as const,
};

function listUnsentWalks(entries: OutboxEntry[]): Schemas['Walk'][] {
  return entries.flatMap(({ write }) => (write.kind === 'createWalk' ? [write.walk] : []));
}

/** The server's walks with this phone's unsent additions and deletions, newest first. */
export function useWalkHistory() {
  const { api } = useAccount();
  const entries = useOutboxEntries();
  const query = useInfiniteQuery({
    queryKey: walkKeys.history,
    queryFn: ({ pageParam }) => listWalks(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });

  const walks = useMemo(() => {
    const walksById = new Map<string, WalkListItem>();
    listUnsentWalks(entries).forEach(walk => walksById.set(walk.id, { ...walk, isUnsent: true }));
    query.data?.pages
      .flatMap(page => page.walks)
      .forEach(walk => walksById.set(walk.id, { ...walk, isUnsent: false }));
    entries.forEach(({ write }) => write.kind === 'deleteWalk' && walksById.delete(write.walkId));
    return [...walksById.values()].sort(
      (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
  }, [entries, query.data]);

  return { query, walks };
}

export function useWalkQuery(walkId: string) {
  const { api } = useAccount();
  const unsentWalk = listUnsentWalks(useOutboxEntries()).find(walk => walk.id === walkId);
  const query = useQuery({
    queryKey: walkKeys.detail(walkId),
    queryFn: () => getWalk(api, walkId),
    initialData: unsentWalk,
    staleTime: Infinity,
    // Routes are too large for the stored cache, which is a single value.
    meta: { persist: false },
  });
  return { query, isUnsent: unsentWalk !== undefined };
}

export function useDeleteWalkMutation(walkId: string) {
  const { outbox } = useAccount();
  return useMutation({
    async mutationFn() {
      // The deletion is sent even for an unsent walk, whose upload may have lost only its response.
      await outbox.enqueue({ kind: 'deleteWalk', walkId });
      const uploads = outbox.store
        .getState()
        .entries.filter(({ write }) => write.kind === 'createWalk' && write.walk.id === walkId);
      await Promise.all(uploads.map(upload => outbox.discard(upload.id)));
    },
  });
}

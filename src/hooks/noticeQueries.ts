import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '../api/types';
import { createNoticeListQuery, createNoticeQuery } from '../lib/query/noticeQueries';
import { dropLaterPages } from '../lib/query/paging';
import { queryRoots } from '../lib/query/roots';
import { mergeNoticePages } from '../models/notices';
import { useOutboxEntries } from './outbox';
import { useAccount, useServices } from './services';

/** The loaded notices, in which a notice that was read offline is already read. */
export function useNoticeList() {
  const query = useInfiniteQuery(createNoticeListQuery(useAccount().api));
  const unsentReadIds = useOutboxEntries().flatMap(({ write }) =>
    write.kind === 'markNoticeRead' ? [write.noticeId] : [],
  );
  return { query, ...mergeNoticePages(query.data?.pages ?? [], unsentReadIds) };
}

/** Drops the older pages on unmount, because every refetch for Home's bell would load them all. */
export function useTrimNoticeListOnUnmount(): void {
  const { queryClient } = useAccount();
  useEffect(() => () => dropLaterPages(queryClient, queryRoots.notices), [queryClient]);
}

export function useNoticeQuery(noticeId: string) {
  return useQuery(createNoticeQuery(useAccount().api, noticeId));
}

/** Records that the notice is on the screen, and removes its notification. */
export function useMarkNoticeRead(notice: Schemas['Notice'] | undefined): void {
  const { outbox } = useAccount();
  const { notifier } = useServices().device;
  const noticeId = notice?.read === false ? notice.id : undefined;
  useEffect(() => {
    if (noticeId) {
      // If the phone cannot store the reading, the notice just stays unread.
      void Promise.allSettled([
        outbox.enqueue({ kind: 'markNoticeRead', noticeId }),
        notifier.cancel(noticeId),
      ]);
    }
  }, [noticeId, notifier, outbox]);
}

import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import { getNotice, listNotices } from '../../api/notices';
import type { Schemas } from '../../api/types';
import { queryRoots } from './roots';

const maxPrefetchCount = 5;
const detailRoot = [...queryRoots.notices, 'detail'] as const;

export function createNoticeListQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: [...queryRoots.notices, 'list'],
    queryFn: ({ pageParam }) => listNotices(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function createNoticeQuery(api: ApiClient, noticeId: string) {
  return queryOptions({
    queryKey: [...detailRoot, noticeId],
    queryFn: () => getNotice(api, noticeId),
  });
}

/** Downloads the newest unread notices for reading offline, and drops those that left the list. */
export async function updateOfflineNotices(
  api: ApiClient,
  queryClient: QueryClient,
  notices: Schemas['NoticeSummary'][],
): Promise<void> {
  queryClient.removeQueries({
    queryKey: detailRoot,
    type: 'inactive',
    predicate: ({ queryKey }) => !notices.some(({ id }) => id === queryKey.at(-1)),
  });
  const unread = notices.filter(notice => !notice.read).slice(0, maxPrefetchCount);
  await Promise.all(
    unread.map(({ id }) => queryClient.ensureQueryData(createNoticeQuery(api, id))),
  );
}

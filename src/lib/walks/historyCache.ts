import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { toWalkSummary } from '../../models/walk/payload';
import type { OutboxWrite } from '../outbox/writes';
import { queryRoots } from '../query/roots';

/** Applies a sent walk or deletion to the cached history, so that it is also right offline. */
export function applySentWalkWrite(queryClient: QueryClient, write: OutboxWrite): void {
  if (write.kind !== 'createWalk' && write.kind !== 'deleteWalk') {
    return;
  }
  const walkId = write.kind === 'createWalk' ? write.walk.id : write.walkId;
  const added = write.kind === 'createWalk' ? [toWalkSummary(write.walk)] : [];
  queryClient.setQueryData<InfiniteData<Schemas['WalkPage']>>(
    queryRoots.walks,
    history =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({
          ...page,
          walks: [...(index === 0 ? added : []), ...page.walks.filter(({ id }) => id !== walkId)],
        })),
      },
  );
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../../native/storage';

export const queryCacheKey = 'query-cache';

/** A query opts out with `meta: { persist: false }`. One whose refetch failed keeps its last data. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

export function createQueryPersistence(queryClient: QueryClient, storage: KeyValueStorage) {
  let isSaving = false;
  const persister = createAsyncStoragePersister({
    key: queryCacheKey,
    throttleTime: 250,
    // A throttled write can fire after sign-out, and must not bring erased data back.
    storage: {
      ...storage,
      setItem: (key, value) => (isSaving ? storage.setItem(key, value) : undefined),
    },
  });

  return {
    async restore() {
      // The library discards an unreadable cache before it rejects; the server has the same data.
      await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => {});
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    startSaving() {
      isSaving = true;
      const unsubscribe = persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: { shouldDehydrateQuery },
      });
      return () => {
        isSaving = false;
        unsubscribe();
      };
    },
  };
}

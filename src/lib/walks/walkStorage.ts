import type { ActiveWalk } from '../../models/walk/activeWalk';
import type { RoutePoint } from '../../models/walk/route';
import type { KeyValueStorage } from '../../native/storage';
import { createScopedStorage } from '../scopedStorage';
import type { ChunkedRoute } from './chunkedRoute';

interface StoredHead {
  walk: ActiveWalk;
  sealedChunkCount: number;
  openChunk: RoutePoint[];
}

const headKey = 'head';
const getChunkKey = (index: number) => `chunk-${index}`;

/**
 * Stores the walk in progress as one small head and write-once chunks. The head is
 * written last and removed first, so it never names a missing chunk. Calls must not overlap.
 */
export function createWalkStorage(profileStorage: KeyValueStorage) {
  const storage = createScopedStorage(profileStorage, 'walk/');
  let stored = { walkId: '', chunkCount: 0 };

  return {
    async load(): Promise<{ walk: ActiveWalk; route: ChunkedRoute } | undefined> {
      const json = await storage.getItem(headKey);
      if (json === null) {
        return undefined;
      }
      const { walk, sealedChunkCount, openChunk }: StoredHead = JSON.parse(json);
      const keys = Array.from({ length: sealedChunkCount }, (_, index) => getChunkKey(index));
      const values = await storage.getMany(keys);
      stored = { walkId: walk.id, chunkCount: sealedChunkCount };
      return {
        walk,
        route: { sealedChunks: keys.map(key => JSON.parse(values[key] ?? '[]')), openChunk },
      };
    },

    async save(walk: ActiveWalk, { sealedChunks, openChunk }: ChunkedRoute) {
      const firstIndex = stored.walkId === walk.id ? stored.chunkCount : 0;
      for (let index = firstIndex; index < sealedChunks.length; index++) {
        await storage.setItem(getChunkKey(index), JSON.stringify(sealedChunks[index]));
      }
      stored = { walkId: walk.id, chunkCount: sealedChunks.length };
      const head: StoredHead = { walk, sealedChunkCount: sealedChunks.length, openChunk };
      await storage.setItem(headKey, JSON.stringify(head));
    },

    async clear() {
      await storage.removeItem(headKey);
      await storage.removeMany(await storage.getAllKeys());
    },
  };
}

import type { Schemas } from '../../api/types';
import type { KeyValueStorage } from '../../native/storage';
import { createScopedStorage } from '../scopedStorage';
import type { OutboxWrite } from './writes';

export interface OutboxEntry {
  /** Rises in the order of the writes. */
  id: number;
  write: OutboxWrite;
  /** Set when the server refused the write. It then waits for the resident. */
  rejection?: { code: string; fieldErrors: Schemas['FieldError'][] };
}

/** Stores one key per entry, so that a large walk never makes other entries unreadable. */
export function createEntryStorage(profileStorage: KeyValueStorage) {
  const storage = createScopedStorage(profileStorage, 'outbox/');
  return {
    save: (entry: OutboxEntry) => storage.setItem(String(entry.id), JSON.stringify(entry)),
    remove: (id: number) => storage.removeItem(String(id)),
    async list(): Promise<OutboxEntry[]> {
      const values = await storage.getMany(await storage.getAllKeys());
      return Object.values(values)
        .flatMap((json): OutboxEntry[] => (json === null ? [] : [JSON.parse(json)]))
        .sort((first, second) => first.id - second.id);
    },
  };
}

import type { KeyValueStorage } from '../native/storage';

/** Returns the part of storage whose keys start with prefix. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string) => prefix + key;
  return {
    getItem: key => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: key => storage.removeItem(addPrefix(key)),
    removeMany: keys => storage.removeMany(keys.map(addPrefix)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    async getMany(keys) {
      const values = await storage.getMany(keys.map(addPrefix));
      return Object.fromEntries(keys.map(key => [key, values[addPrefix(key)] ?? null]));
    },
  };
}

interface ProfileStorage extends KeyValueStorage {
  /** Removes every key, and drops the later writes of work that is still running. */
  erase(): Promise<void>;
}

export function createProfileStorage(storage: KeyValueStorage, profileId: string): ProfileStorage {
  const scoped = createScopedStorage(storage, `profiles/${profileId}/`);
  let isErased = false;
  return {
    ...scoped,
    setItem: async (key, value) => (isErased ? undefined : scoped.setItem(key, value)),
    async erase() {
      isErased = true;
      await scoped.removeMany(await scoped.getAllKeys());
    },
  };
}

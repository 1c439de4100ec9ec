import type { KeyValueStorage } from '../../src/native/storage';

/** Keeps values in a plain object, which outlives the services of a simulated restart. */
export function createObjectStorage(values: Record<string, string> = {}): KeyValueStorage {
  return {
    getItem: async key => values[key] ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    getAllKeys: async () => Object.keys(values),
    setItem: async (key, value) => {
      values[key] = value;
    },
    removeItem: async key => {
      delete values[key];
    },
    removeMany: async keys => keys.forEach(key => delete values[key]),
  };
}

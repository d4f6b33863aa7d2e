import type { KeyValueStore } from '../../src/services/files/keyValueStore';

interface MemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}

import type { KeyValueStore } from '@/platform/keyValueStore';

/** Stores with different ids share no key. */
export function createLocalStorageStore(id: string): KeyValueStore {
  const prefix = `${id}:`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    clear() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(prefix)) localStorage.removeItem(key);
      }
    },
  };
}

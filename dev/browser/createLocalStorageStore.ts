import type { KeyValueStore } from '@/platform/keyValueStore';

export function createLocalStorageStore(): KeyValueStore {
  return {
    getString: (key) => localStorage.getItem(key) ?? undefined,
    setString: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
    clear: () => localStorage.clear(),
  };
}

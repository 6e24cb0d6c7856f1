import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../keyValueStore';

export function createKeyValueStore(id: string): KeyValueStore {
  const storage = createMMKV({ id });
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    clear: () => storage.clearAll(),
  };
}

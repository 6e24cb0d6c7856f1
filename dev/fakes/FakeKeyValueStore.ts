import type { KeyValueStore } from '@/platform/keyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  setString(key: string, value: string) {
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }

  clear() {
    this.values.clear();
  }
}

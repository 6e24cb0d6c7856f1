/** Synchronous storage for small values that are not records. Never holds an API key. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  clear(): void;
}

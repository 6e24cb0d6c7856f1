import type { z } from 'zod/v3';

import type { KeyValueStore } from '@/platform/keyValueStore';

interface StorageContext {
  keyValueStore: KeyValueStore;
}

/** Declares a JSON value in the key-value store. `schema` receives undefined while it is unset. */
export function defineStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
) {
  return {
    read({ keyValueStore }: StorageContext): Value {
      const json = keyValueStore.getString(key);
      return schema.parse(json === undefined ? undefined : JSON.parse(json));
    },
    write({ keyValueStore }: StorageContext, value: Value): void {
      keyValueStore.setString(key, JSON.stringify(schema.parse(value)));
    },
    remove({ keyValueStore }: StorageContext): void {
      keyValueStore.remove(key);
    },
  };
}

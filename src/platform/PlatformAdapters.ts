import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DatabaseDriver } from './database';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { Locale } from './locale';

/** Every device capability that the app uses. Each entry point supplies its own set. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  databaseDriver: DatabaseDriver;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  locale: Locale;
}

import type { KeyValueStore } from '@/platform/keyValueStore';

import { FakeClock } from './FakeClock';

const OFFSET_KEY = 'clockOffsetMs';

/** Runs at the real rate, at an offset from the real time that survives a reload. */
export class OffsetClock extends FakeClock {
  constructor(private readonly keyValueStore: KeyValueStore) {
    super(new Date());
  }

  override getNow() {
    return new Date(Date.now() + Number(this.keyValueStore.getString(OFFSET_KEY) ?? 0));
  }

  override setNow(now: Date | string) {
    this.keyValueStore.setString(OFFSET_KEY, String(new Date(now).getTime() - Date.now()));
  }

  override advance(durationMs: number) {
    this.setNow(new Date(this.getNow().getTime() + durationMs));
  }
}

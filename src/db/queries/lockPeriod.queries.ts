import type { Database } from '../database';
import { lockPeriods } from '../schema/lockPeriods';

export function selectLockPeriods(db: Database) {
  return db.select().from(lockPeriods).all();
}

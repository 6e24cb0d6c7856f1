import { sql } from 'drizzle-orm';

import type { IsoInstant } from '@/domain/time/wallClock';

import type { Database } from '../database';
import { doseLogs } from '../schema/doseLogs';
import { sites } from '../schema/sites';

/** Oldest edit first. Two offline devices can each have written a row for one name. */
export function selectSiteRecords(db: Database) {
  return db.select().from(sites).orderBy(sites.updatedAt, sites.id).all();
}

/** One index seek for each name, whatever the length of the history. */
export function selectLastUseBySite(db: Database, names: string[]): Map<string, IsoInstant | null> {
  const rows = db.values<[string, IsoInstant | null]>(sql`
    select name.value, (
      select ${doseLogs.takenAt} from ${doseLogs}
      where ${doseLogs.site} = name.value and ${doseLogs.status} = 'taken'
      order by ${doseLogs.takenAt} desc limit 1
    ) as last_used_at
    from json_each(${JSON.stringify(names)}) as name`);
  return new Map(rows);
}

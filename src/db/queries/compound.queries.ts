import { eq, getTableColumns } from 'drizzle-orm';

import type { Compound } from '@/domain/compound/compound';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { compounds } from '../schema/compounds';
import { doseLogs } from '../schema/doseLogs';
import { vials } from '../schema/vials';

const { updatedAt: _updatedAt, ...compoundColumns } = getTableColumns(compounds);

/** All compounds, archived ones included, oldest first. */
export function selectCompounds(db: Database): Compound[] {
  return db
    .select(compoundColumns)
    .from(compounds)
    .orderBy(compounds.createdAt, compounds.name)
    .all();
}

/** Throws `recordNotFound` for an unknown id. */
export function selectCompound(db: Database, compoundId: string): Compound {
  const compound = db
    .select(compoundColumns)
    .from(compounds)
    .where(eq(compounds.id, compoundId))
    .get();
  if (!compound) throw createRecordNotFoundError(compounds, compoundId);
  return compound;
}

/** Whether any log or vial holds an amount in the compound's unit. */
export function hasUnitRecords(db: Database, compoundId: string): boolean {
  return [doseLogs, vials].some((table) =>
    db.select({ id: table.id }).from(table).where(eq(table.compoundId, compoundId)).limit(1).get(),
  );
}

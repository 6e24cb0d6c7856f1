import { and, desc, eq, getTableColumns, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/groupBy';
import { IN_STOCK_STATES, type Vial, type VialBalance, type VialRecord } from '@/domain/stock/vial';
import type { VialLedger } from '@/domain/stock/vialLedger';
import type { CompoundVials } from '@/domain/stock/vialOrder';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { doseLogs } from '../schema/doseLogs';
import { vialBalances, vialDeductions, vialEvents, vials } from '../schema/vials';

const { updatedAt: _vialUpdatedAt, ...recordColumns } = getTableColumns(vials);
const { updatedAt: _eventUpdatedAt, ...eventColumns } = getTableColumns(vialEvents);
const {
  vialId: _vialId,
  compoundId: _compoundId,
  ...balanceColumns
} = getTableColumns(vialBalances);

function selectVialsWhere(db: Database, condition: SQL | undefined) {
  return db
    .select({ ...recordColumns, ...balanceColumns })
    .from(vialBalances)
    .innerJoin(vials, eq(vials.id, vialBalances.vialId))
    .where(condition);
}

export function selectVials(db: Database, vialIds: string[]): Vial[] {
  return vialIds.length === 0
    ? []
    : selectVialsWhere(db, inArray(vialBalances.vialId, vialIds)).all();
}

/** Throws `recordNotFound` for an unknown id. */
export function selectVial(db: Database, vialId: string): Vial {
  const [vial] = selectVials(db, [vialId]);
  if (!vial) throw createRecordNotFoundError(vials, vialId);
  return vial;
}

/** Empty and discarded vials, the most recently used first. */
export function selectClosedVials(db: Database, compoundId: string, limit: number): Vial[] {
  return selectVialsWhere(
    db,
    and(eq(vialBalances.compoundId, compoundId), notInArray(vialBalances.state, IN_STOCK_STATES)),
  )
    .orderBy(desc(vialBalances.lastUsedAt), desc(vialBalances.vialId))
    .limit(limit)
    .all();
}

/** The ids of the compounds that have any vial. */
export function selectTrackedCompoundIds(db: Database): Set<string> {
  const rows = db.selectDistinct({ compoundId: vials.compoundId }).from(vials).all();
  return new Set(rows.map(({ compoundId }) => compoundId));
}

export function selectCompoundVials(db: Database, compoundId: string): CompoundVials {
  const inStockVials = selectVialsWhere(
    db,
    and(eq(vialBalances.compoundId, compoundId), inArray(vialBalances.state, IN_STOCK_STATES)),
  ).all();
  return { inStockVials, lastClosedVial: selectClosedVials(db, compoundId, 1)[0] };
}

export function selectVialRecords(db: Database, vialIds: string[]): VialRecord[] {
  return db.select(recordColumns).from(vials).where(inArray(vials.id, vialIds)).all();
}

export function selectVialIds(db: Database, compoundId: string): string[] {
  const rows = db.select({ id: vials.id }).from(vials).where(eq(vials.compoundId, compoundId));
  return rows.all().map(({ id }) => id);
}

export function selectLedgers<Subject extends VialRecord>(
  db: Database,
  subjects: readonly Subject[],
): VialLedger<Subject>[] {
  if (subjects.length === 0) return [];
  const ids = subjects.map(({ id }) => id);
  const events = db.select(eventColumns).from(vialEvents).where(inArray(vialEvents.vialId, ids));
  const deductions = db.select().from(vialDeductions).where(inArray(vialDeductions.vialId, ids));
  const eventsByVial = groupBy(events.all(), ({ vialId }) => vialId);
  const deductionsByVial = groupBy(deductions.all(), ({ vialId }) => vialId);
  return subjects.map((vial) => ({
    vial,
    events: eventsByVial.get(vial.id) ?? [],
    deductions: deductionsByVial.get(vial.id) ?? [],
  }));
}

/** Returns the ids of the vials that the matching logs draw from. */
function insertDeductions(db: Database, logCondition: SQL): string[] {
  const rows = db.values<[string]>(sql`
    insert or replace into ${vialDeductions}
      (dose_log_id, vial_id, compound_id, amount_micros, drawn_at, local_date)
    select ${doseLogs.id}, entry.value ->> 'vialId', ${doseLogs.compoundId},
      entry.value ->> 'amountMicros', entry.value ->> 'drawnAt', ${doseLogs.localDate}
    from ${doseLogs}, json_each(${doseLogs.deductions}) as entry
    where ${logCondition}
    returning vial_id`);
  return rows.map(([vialId]) => vialId);
}

/** Returns the ids of the vials that the logs drew from before, or draw from now. */
export function reindexLogDeductions(db: Database, doseLogIds: string[]): string[] {
  const removedRows = db
    .delete(vialDeductions)
    .where(inArray(vialDeductions.doseLogId, doseLogIds))
    .returning({ vialId: vialDeductions.vialId })
    .all();
  const addedVialIds = insertDeductions(db, inArray(doseLogs.id, doseLogIds));
  return [...removedRows.map(({ vialId }) => vialId), ...addedVialIds];
}

/** Also removes the compound's balances, which the caller must compute again. */
export function reindexCompoundDeductions(db: Database, compoundId: string): void {
  db.delete(vialBalances).where(eq(vialBalances.compoundId, compoundId)).run();
  db.delete(vialDeductions).where(eq(vialDeductions.compoundId, compoundId)).run();
  insertDeductions(db, eq(doseLogs.compoundId, compoundId));
}

/** Returns the compound id of each removed row. */
export function deleteBalances(db: Database, vialIds: string[]): string[] {
  return db
    .delete(vialBalances)
    .where(inArray(vialBalances.vialId, vialIds))
    .returning({ compoundId: vialBalances.compoundId })
    .all()
    .map(({ compoundId }) => compoundId);
}

export function insertBalance(db: Database, vial: VialRecord, balance: VialBalance): void {
  db.insert(vialBalances)
    .values({ vialId: vial.id, compoundId: vial.compoundId, ...balance })
    .run();
}

export function updateVialState(db: Database, vialId: string, state: Vial['state']): void {
  db.update(vialBalances).set({ state }).where(eq(vialBalances.vialId, vialId)).run();
}

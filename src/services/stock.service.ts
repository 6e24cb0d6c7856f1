import type { Database } from '@/db/database';
import {
  deleteBalances,
  insertBalance,
  reindexCompoundDeductions,
  reindexLogDeductions,
  selectCompoundVials,
  selectLedgers,
  selectVialIds,
  selectVialRecords,
  selectVials,
  updateVialState,
} from '@/db/queries/vial.queries';
import { runInTransaction } from '@/db/runInTransaction';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import {
  planDeductions,
  type DeductionPlan,
  type DeductionRequest,
} from '@/domain/stock/planDeductions';
import { computeBalance } from '@/domain/stock/vialLedger';
import { findActiveVial } from '@/domain/stock/vialOrder';

import type { ServiceContext } from './context';

/** Keeps each statement under SQLite's limit on bound parameters. */
const MAX_IDS_PER_STATEMENT = 500;

export const NO_DEDUCTIONS: DeductionPlan = { deductions: [], stockNotice: null };

function updateActiveVial(db: Database, compoundId: string): void {
  const stock = selectCompoundVials(db, compoundId);
  const activeVial = findActiveVial(stock);
  for (const vial of stock.inStockVials) {
    const inactiveState = vial.firstUsedDate === null ? 'unopened' : 'standby';
    const state = vial === activeVial ? 'active' : inactiveState;
    if (state !== vial.state) updateVialState(db, vial.id, state);
  }
}

interface StockChanges {
  /** Logs that were inserted, updated or deleted. */
  doseLogIds?: readonly string[];
  /** Vials that were inserted, updated or deleted, or that have a new event. */
  vialIds?: readonly string[];
}

/** Updates the derived tables after the given records changed, at a cost independent of history. */
export function refreshStock(
  { db }: ServiceContext,
  { doseLogIds = [], vialIds = [] }: StockChanges,
): void {
  runInTransaction(db, () => {
    const drawnVialIds = splitIntoChunks(doseLogIds, MAX_IDS_PER_STATEMENT).flatMap((ids) =>
      reindexLogDeductions(db, ids),
    );
    const changedVialIds = [...new Set([...vialIds, ...drawnVialIds])];
    const compoundIds = new Set<string>();
    for (const ids of splitIntoChunks(changedVialIds, MAX_IDS_PER_STATEMENT)) {
      for (const compoundId of deleteBalances(db, ids)) compoundIds.add(compoundId);
      for (const ledger of selectLedgers(db, selectVialRecords(db, ids))) {
        insertBalance(db, ledger.vial, computeBalance(ledger));
        compoundIds.add(ledger.vial.compoundId);
      }
    }
    for (const compoundId of compoundIds) updateActiveVial(db, compoundId);
  });
}

/** Rebuilds the compounds' derived tables from their vials, events and logs alone. */
export function recomputeStock(context: ServiceContext, compoundIds: Iterable<string>): void {
  const { db } = context;
  runInTransaction(db, () => {
    const vialIds = [...compoundIds].flatMap((compoundId) => {
      reindexCompoundDeductions(db, compoundId);
      return selectVialIds(db, compoundId);
    });
    refreshStock(context, { vialIds });
  });
}

/** Reads only. A compound without vials is not tracked, and draws nothing. */
export function planDoseDeductions(
  { db, clock }: ServiceContext,
  compoundId: string,
  request: Omit<DeductionRequest, 'now'>,
): DeductionPlan {
  const stock = selectCompoundVials(db, compoundId);
  if (stock.inStockVials.length === 0 && !stock.lastClosedVial) return NO_DEDUCTIONS;

  const { previousLog, vialId } = request;
  const ownVialIds = vialId ? [vialId] : (previousLog?.deductions ?? []).map((d) => d.vialId);
  const ownVials = selectVials(db, ownVialIds).filter((vial) => vial.compoundId === compoundId);
  const ledgers = new Map(
    selectLedgers(db, [...stock.inStockVials, ...ownVials]).map((ledger) => {
      const deductions = ledger.deductions.filter(({ doseLogId }) => doseLogId !== previousLog?.id);
      return [ledger.vial.id, { ...ledger, deductions }];
    }),
  );
  return planDeductions({ ...stock, ledgers }, { ...request, now: clock.getNow() });
}

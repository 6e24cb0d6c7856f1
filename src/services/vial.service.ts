import { z } from 'zod/v3';

import { selectCompound } from '@/db/queries/compound.queries';
import { selectCompoundVials, selectLedgers, selectVial } from '@/db/queries/vial.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { vialEvents, vials } from '@/db/schema/vials';
import { createInvalidInputError, parseInput } from '@/domain/parseInput';
import { getInstantAfterMovements } from '@/domain/stock/planDeductions';
import { isInStock, type Vial, type VialEvent } from '@/domain/stock/vial';
import { getMinimumTotalMicros } from '@/domain/stock/vialLedger';
import {
  balanceMicrosSchema,
  vialCountSchema,
  vialFieldsSchema,
  type VialFields,
} from '@/domain/stock/vialRules';
import { toLocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';
import { refreshStock } from './stock.service';

function parseVialFields({ clock }: ServiceContext, input: VialFields) {
  const fields = parseInput(vialFieldsSchema, input);
  if (fields.openedDate !== null && fields.openedDate > toLocalDate(clock.getNow())) {
    throw createInvalidInputError('openedDate', 'Choose today or an earlier date.');
  }
  return fields;
}

function appendEvent(
  context: ServiceContext,
  vial: Vial,
  event: Pick<VialEvent, 'type' | 'balanceMicros'>,
): void {
  const now = context.clock.getNow();
  const stock = selectCompoundVials(context.db, vial.compoundId);
  const occurredAt = getInstantAfterMovements(
    { ...stock, inStockVials: [...stock.inStockVials, vial] },
    now.toISOString(),
  );
  insertRecord(context, vialEvents, {
    id: context.createId(),
    vialId: vial.id,
    occurredAt,
    localDate: toLocalDate(now),
    ...event,
  });
  refreshStock(context, { vialIds: [vial.id] });
}

/** The threshold applies to the compound's total stock, so the vials in stock share one value. */
function shareThreshold(context: ServiceContext, compoundId: string, lowThresholdMicros: number) {
  for (const vial of selectCompoundVials(context.db, compoundId).inStockVials) {
    if (vial.lowThresholdMicros === lowThresholdMicros) continue;
    updateRecord(context, vials, vial.id, { lowThresholdMicros });
  }
}

function changeVial(context: ServiceContext, vialId: string, change: (vial: Vial) => void): void {
  assertFeatureAllowed(context, 'inventory');
  runInTransaction(context.db, () => change(selectVial(context.db, vialId)));
}

export interface AddVialsInput extends VialFields {
  compoundId: string;
  vialCount?: number;
  /** What is left in the opened vial. Ignored without `openedDate`. */
  remainingMicros?: number;
}

/** `openedDate` applies to the first vial, which becomes active. Returns the new ids. */
export function addVials(context: ServiceContext, input: AddVialsInput): string[] {
  assertFeatureAllowed(context, 'inventory');
  const fields = parseVialFields(context, input);
  const { vialCount } = parseInput(z.object({ vialCount: vialCountSchema.default(1) }), input);
  return runInTransaction(context.db, () => {
    const compoundId = selectCompound(context.db, input.compoundId).id;
    const createdAt = context.clock.getNow().toISOString();
    const vialIds = Array.from({ length: vialCount }, () => context.createId());
    shareThreshold(context, compoundId, fields.lowThresholdMicros);
    for (const [index, id] of vialIds.entries()) {
      const openedDate = index === 0 ? fields.openedDate : null;
      insertRecord(context, vials, { ...fields, id, compoundId, openedDate, createdAt });
    }
    refreshStock(context, { vialIds });
    const [vialId] = vialIds;
    if (fields.openedDate !== null && vialId) {
      activateVial(context, vialId);
      const { remainingMicros = fields.totalMicros } = input;
      if (remainingMicros !== fields.totalMicros) correctVial(context, { vialId, remainingMicros });
    }
    return vialIds;
  });
}

export function updateVial(context: ServiceContext, input: VialFields & { id: string }): void {
  changeVial(context, input.id, (vial) => {
    const fields = parseVialFields(context, input);
    const [ledger] = selectLedgers(context.db, [vial]);
    const isLowered = fields.totalMicros < vial.totalMicros;
    if (ledger && isLowered && fields.totalMicros < getMinimumTotalMicros(ledger)) {
      throw createInvalidInputError(
        'totalMicros',
        'More than that has been drawn from this vial or counted in it.',
      );
    }
    updateRecord(context, vials, vial.id, fields);
    if (fields.lowThresholdMicros !== vial.lowThresholdMicros) {
      shareThreshold(context, vial.compoundId, fields.lowThresholdMicros);
    }
    refreshStock(context, { vialIds: [vial.id] });
  });
}

/** Opens the vial if needed. The previously active vial goes on standby with its stock. */
export function activateVial(context: ServiceContext, vialId: string): void {
  changeVial(context, vialId, (vial) => {
    if (!isInStock(vial)) {
      throw new UserError(`vial ${vialId} is ${vial.state} and cannot be activated`, {
        code: 'vialClosed',
        userMessage: 'Nothing is left in this vial. Correct its amount first.',
      });
    }
    appendEvent(context, vial, { type: 'activated', balanceMicros: null });
  });
}

/** Fixes the balance from now on. A positive amount returns an empty or discarded vial to stock. */
export function correctVial(
  context: ServiceContext,
  { vialId, remainingMicros }: { vialId: string; remainingMicros: number },
): void {
  changeVial(context, vialId, (vial) => {
    const balanceMicros = parseInput(balanceMicrosSchema, remainingMicros);
    if (balanceMicros > vial.totalMicros) {
      throw createInvalidInputError(
        'remainingMicros',
        'That is more than the vial holds when full.',
      );
    }
    appendEvent(context, vial, { type: 'corrected', balanceMicros });
  });
}

export function discardVial(context: ServiceContext, vialId: string): void {
  changeVial(context, vialId, (vial) => {
    if (vial.state === 'discarded') return;
    appendEvent(context, vial, { type: 'discarded', balanceMicros: 0 });
  });
}

/** For a vial entered by mistake. One that a log draws from can only be discarded. */
export function deleteVial(context: ServiceContext, vialId: string): void {
  runInTransaction(context.db, () => {
    const [ledger] = selectLedgers(context.db, [selectVial(context.db, vialId)]);
    if (ledger?.deductions.length) {
      throw new UserError(`vial ${vialId} has ${ledger.deductions.length} deductions`, {
        code: 'vialInUse',
        userMessage: 'Doses were drawn from this vial, so it can be discarded but not deleted.',
      });
    }
    for (const event of ledger?.events ?? []) deleteRecord(context, vialEvents, event.id);
    deleteRecord(context, vials, vialId);
    refreshStock(context, { vialIds: [vialId] });
  });
}

import { compareText } from '../compareText';
import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';
import type { LoggedDeduction, Vial, VialBalance, VialEvent, VialRecord } from './vial';

/** Everything that decides one vial's balance. */
export interface VialLedger<Subject extends VialRecord = Vial> {
  vial: Subject;
  events: VialEvent[];
  deductions: LoggedDeduction[];
}

export type VialMovement = {
  id: string;
  occurredAt: IsoInstant;
  localDate: LocalDate;
  /** The vial's balance after this movement. */
  balanceMicros: number;
  /** Negative when stock left the vial. */
  changeMicros: number;
  /** For a dose, `id` is the id of its log. */
  type: VialEvent['type'] | 'dose';
};

/** Oldest first. At an equal instant an event precedes a dose, and the id breaks further ties. */
export function listMovements({
  vial,
  events,
  deductions,
}: VialLedger<VialRecord>): VialMovement[] {
  const entries = [
    ...events.map((event) => ({ ...event, amountMicros: 0 })),
    ...deductions.map(({ doseLogId, drawnAt, localDate, amountMicros }) => ({
      id: doseLogId,
      type: 'dose' as const,
      occurredAt: drawnAt,
      localDate,
      balanceMicros: null,
      amountMicros,
    })),
  ].sort(
    (left, right) =>
      compareText(left.occurredAt, right.occurredAt) ||
      Number(left.type === 'dose') - Number(right.type === 'dose') ||
      compareText(left.id, right.id),
  );

  let balanceMicros = vial.totalMicros;
  return entries.map(({ id, type, occurredAt, localDate, ...entry }) => {
    const previousMicros = balanceMicros;
    // Two offline devices can together draw more than the vial held.
    balanceMicros = entry.balanceMicros ?? Math.max(0, balanceMicros - entry.amountMicros);
    const changeMicros = balanceMicros - previousMicros;
    return { id, type, occurredAt, localDate, balanceMicros, changeMicros };
  });
}

function fixesBalance({ type }: VialMovement): boolean {
  return type === 'corrected' || type === 'discarded';
}

/** The most that a deduction at `drawnAt` can take without overdrawing any later deduction. */
export function getAvailableMicros(ledger: VialLedger, drawnAt: IsoInstant): number {
  let availableMicros = ledger.vial.totalMicros;
  for (const movement of listMovements(ledger)) {
    if (fixesBalance(movement) && movement.occurredAt > drawnAt) break;
    availableMicros = movement.balanceMicros;
  }
  return availableMicros;
}

/** Whether a correction after `drawnAt` found stock left, and so accounts for any dose at that time. */
export function isCorrectedAfter(ledger: VialLedger, drawnAt: IsoInstant): boolean {
  const nextFix = listMovements(ledger).find((m) => fixesBalance(m) && m.occurredAt > drawnAt);
  return nextFix !== undefined && nextFix.balanceMicros > 0;
}

/** The state is never `active`, which depends on the other vials; see `findActiveVial`. */
export function computeBalance(ledger: VialLedger<VialRecord>): VialBalance {
  const movements = listMovements(ledger);
  const uses = movements.filter((movement) => !fixesBalance(movement));
  const lastMovement = movements.at(-1);
  const remainingMicros = lastMovement?.balanceMicros ?? ledger.vial.totalMicros;
  const firstUsedDate = ledger.vial.openedDate ?? uses[0]?.localDate ?? null;

  let state: VialBalance['state'] = firstUsedDate === null ? 'unopened' : 'standby';
  if (remainingMicros === 0) {
    state = movements.findLast(fixesBalance)?.type === 'discarded' ? 'discarded' : 'empty';
  }
  return {
    state,
    remainingMicros,
    firstUsedDate,
    lastUsedAt: uses.at(-1)?.occurredAt ?? null,
    lastMovedAt: lastMovement?.occurredAt ?? null,
    lastMovedDate: lastMovement?.localDate ?? null,
  };
}

/** The smallest total that covers every correction, and the doses before the first of them. */
export function getMinimumTotalMicros(ledger: VialLedger): number {
  const drawnMicros = ledger.vial.totalMicros - getAvailableMicros(ledger, '');
  return Math.max(drawnMicros, ...ledger.events.map(({ balanceMicros }) => balanceMicros ?? 0));
}

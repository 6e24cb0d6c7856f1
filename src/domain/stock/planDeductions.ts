import type { DoseLog, VialDeduction } from '../dose/doseLog';
import { MINUTE_MS } from '../time/durations';
import { toLocalDate, type LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';
import { isExpired } from './vial';
import { getAvailableMicros, isCorrectedAfter, type VialLedger } from './vialLedger';
import { getAddedDate, getFirstDrawDate, listDrawQueue, type CompoundVials } from './vialOrder';

export type StockNotice =
  | { type: 'shortfall'; shortfallMicros: number }
  | { type: 'beforeOpening' | 'beforeCorrection' | 'vialExpired' | 'vialFinished' | 'vialOpened' };

export interface DeductionPlan {
  deductions: VialDeduction[];
  stockNotice: StockNotice | null;
}

export interface DeductionRequest {
  dose: Pick<DoseLog, 'amountMicros' | 'takenAt' | 'localDate'>;
  /** The log as it was, when it is edited or restored. */
  previousLog?: DoseLog;
  /** A vial that the user picked. */
  vialId?: string;
  now: Date;
}

/** `ledgers` covers the vials in stock and those of the request, without the log's own deductions. */
type LedgerStock = CompoundVials & { ledgers: ReadonlyMap<string, VialLedger> };

interface Source {
  vialId: string;
  maxMicros: number;
}

/** `instant`, or 1 ms after the latest movement when the clock has not passed that. */
export function getInstantAfterMovements(stock: CompoundVials, instant: IsoInstant): IsoInstant {
  const earliestTimesMs = [...stock.inStockVials, stock.lastClosedVial].map((vial) =>
    vial?.lastMovedAt ? Date.parse(vial.lastMovedAt) + 1 : 0,
  );
  return new Date(Math.max(Date.parse(instant), ...earliestTimesMs)).toISOString();
}

function getDrawnAt(stock: CompoundVials, { dose, previousLog, now }: DeductionRequest) {
  const [previousDeduction] = previousLog?.takenAt === dose.takenAt ? previousLog.deductions : [];
  if (previousDeduction) return previousDeduction.drawnAt;
  // The time picker has no seconds, so a dose of the current minute counts as the latest movement.
  const isCurrent = now.getTime() - Date.parse(dose.takenAt) < MINUTE_MS;
  return isCurrent ? getInstantAfterMovements(stock, dose.takenAt) : dose.takenAt;
}

/** An edited log keeps its vials, unless it moves to a date before they were opened. */
function listPreviousSources(
  stock: LedgerStock,
  { dose, previousLog }: DeductionRequest,
): Source[] {
  if (!previousLog) return [];
  const keptDeductions = previousLog.deductions.filter(({ vialId }) => {
    const vial = stock.ledgers.get(vialId)?.vial;
    if (!vial) return false;
    const isOpeningLog = vial.openedDate === null && vial.firstUsedDate === previousLog.localDate;
    const earliestDate = isOpeningLog ? getAddedDate(vial) : (vial.firstUsedDate ?? '');
    return dose.localDate >= previousLog.localDate || dose.localDate >= earliestDate;
  });
  // Only the last vial can give more than before; the earlier ones had run out at that time.
  return keptDeductions.map(({ vialId, amountMicros }, index) => ({
    vialId,
    maxMicros: index === keptDeductions.length - 1 ? Infinity : amountMicros,
  }));
}

/**
 * An edit does not draw the part of a dose that came from no vial or found no stock. The exception
 * is a log that drew nothing because it was dated before `firstDrawDate`.
 */
function getRequestedMicros(request: DeductionRequest, firstDrawDate: LocalDate): number {
  const { dose, previousLog, vialId } = request;
  if (vialId || previousLog?.status !== 'taken') return dose.amountMicros;
  const drawnMicros = previousLog.deductions.reduce((sum, d) => sum + d.amountMicros, 0);
  const wasBeforeOpening = drawnMicros === 0 && previousLog.localDate < firstDrawDate;
  const isCapped = drawnMicros < previousLog.amountMicros && !wasBeforeOpening;
  return isCapped ? Math.min(dose.amountMicros, drawnMicros) : dose.amountMicros;
}

function getDrawNotice(stock: LedgerStock, deductions: VialDeduction[], request: DeductionRequest) {
  const draws = deductions.flatMap((deduction) => {
    const ledger = stock.ledgers.get(deduction.vialId);
    return ledger ? [{ ...deduction, ledger, vial: ledger.vial }] : [];
  });
  if (draws.some((draw) => isCorrectedAfter(draw.ledger, draw.drawnAt))) return 'beforeCorrection';
  if (request.previousLog?.deductions.length) return null;
  if (draws.some(({ vial }) => isExpired(vial, request.dose.localDate))) return 'vialExpired';
  if (draws.some(({ vial }) => vial.firstUsedDate === null)) return 'vialOpened';
  if (draws.some((draw) => draw.amountMicros === draw.vial.remainingMicros)) return 'vialFinished';
  return null;
}

/** Decides which vials a taken dose draws from. No vial's remaining amount is ever overdrawn. */
export function planDeductions(stock: LedgerStock, request: DeductionRequest): DeductionPlan {
  const { dose, vialId, now } = request;
  const today = toLocalDate(now);
  const drawnAt = getDrawnAt(stock, request);
  const queue = listDrawQueue(stock, today);
  const firstDrawDate = getFirstDrawDate(stock, queue[0], today);
  const isBeforeOpening = dose.localDate < firstDrawDate;
  const ownSources = vialId
    ? [{ vialId, maxMicros: Infinity }]
    : listPreviousSources(stock, request);
  if (isBeforeOpening && ownSources.length === 0) {
    return { deductions: [], stockNotice: { type: 'beforeOpening' } };
  }
  const queueSources = queue
    .filter((vial) => !isBeforeOpening && getFirstDrawDate(stock, vial, today) <= dose.localDate)
    .map((vial) => ({ vialId: vial.id, maxMicros: Infinity }));

  const drawnMicrosByVial = new Map<string, number>();
  let shortfallMicros = getRequestedMicros(request, firstDrawDate);
  for (const source of [...ownSources, ...queueSources]) {
    const ledger = stock.ledgers.get(source.vialId);
    if (!ledger) continue;
    const drawnMicros = drawnMicrosByVial.get(source.vialId) ?? 0;
    const availableMicros = isCorrectedAfter(ledger, drawnAt)
      ? Infinity
      : getAvailableMicros(ledger, drawnAt) - drawnMicros;
    const amountMicros = Math.min(shortfallMicros, source.maxMicros, availableMicros);
    if (amountMicros > 0) drawnMicrosByVial.set(source.vialId, drawnMicros + amountMicros);
    shortfallMicros -= amountMicros;
  }

  const deductions = [...drawnMicrosByVial].map(([id, amountMicros]) => ({
    vialId: id,
    amountMicros,
    drawnAt,
  }));
  if (shortfallMicros > 0) {
    return { deductions, stockNotice: { type: 'shortfall', shortfallMicros } };
  }
  const type = getDrawNotice(stock, deductions, request);
  return { deductions, stockNotice: type && { type } };
}

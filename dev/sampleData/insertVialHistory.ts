import { and, desc, eq } from 'drizzle-orm';

import { insertRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { doseLogs } from '@/db/schema/doseLogs';
import { vials } from '@/db/schema/vials';
import type { Compound } from '@/domain/compound/compound';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import type { ServiceContext } from '@/services/context';
import { recomputeStock } from '@/services/stock.service';

export interface VialHistoryOptions {
  dosesPerVial: number;
  /** How many of the latest logs draw from the active vial. */
  usedDoseCount: number;
  pastVialCount: number;
  unopenedVialCount: number;
  /** Of the active vial, counted from today. */
  daysUntilExpiry?: number;
}

/** Gives the compound vials, and makes its latest taken logs draw from them. */
export function insertVialHistory(
  context: ServiceContext,
  compound: Compound,
  options: VialHistoryOptions,
): void {
  const { dosesPerVial, usedDoseCount, pastVialCount, unopenedVialCount } = options;
  const { db, clock } = context;
  const today = toLocalDate(clock.getNow());
  const fullMicros = dosesPerVial * compound.defaultDoseMicros;
  const logs = db
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.compoundId, compound.id), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.takenAt))
    .limit(usedDoseCount + pastVialCount * dosesPerVial)
    .all();

  function insertVial(totalMicros: number, drawingLogs: typeof logs, daysUntilExpiry?: number) {
    const vialId = context.createId();
    insertRecord(context, vials, {
      id: vialId,
      compoundId: compound.id,
      totalMicros,
      lowThresholdMicros: 0,
      expiryDate: daysUntilExpiry === undefined ? null : addDays(today, daysUntilExpiry),
      createdAt: drawingLogs.at(-1)?.takenAt ?? clock.getNow().toISOString(),
    });
    for (const { id, amountMicros, takenAt } of drawingLogs) {
      const deductions = [{ vialId, amountMicros, drawnAt: takenAt }];
      db.update(doseLogs).set({ deductions }).where(eq(doseLogs.id, id)).run();
    }
  }

  runInTransaction(db, () => {
    for (const pastLogs of splitIntoChunks(logs.slice(usedDoseCount), dosesPerVial)) {
      const drawnMicros = pastLogs.reduce((sum, log) => sum + log.amountMicros, 0);
      insertVial(drawnMicros, pastLogs);
    }
    insertVial(fullMicros, logs.slice(0, usedDoseCount), options.daysUntilExpiry);
    for (let count = 0; count < unopenedVialCount; count += 1) insertVial(fullMicros, [], 400);
    recomputeStock(context, [compound.id]);
  });
}

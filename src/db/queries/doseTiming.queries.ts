import { and, desc, eq, gte, lt, lte, sql } from 'drizzle-orm';

import type { DatedDose } from '@/domain/charts/listDoseChanges';
import type { DoseUnit } from '@/domain/compound/compound';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { Database } from '../database';
import { compounds } from '../schema/compounds';
import { doseLogs } from '../schema/doseLogs';

/** The doses taken in `[startInstant, endInstant)`, preceded by the last one before it. */
export function selectTakenDoses(
  db: Database,
  { id, unit }: { id: string; unit: DoseUnit },
  startInstant: IsoInstant,
  endInstant: IsoInstant,
): DatedDose[] {
  const isTaken = and(
    eq(doseLogs.compoundId, id),
    eq(doseLogs.status, 'taken'),
    eq(doseLogs.isExtra, false),
    eq(doseLogs.unit, unit),
  );
  const previousDose = db
    .select({ takenAt: doseLogs.takenAt })
    .from(doseLogs)
    .where(and(isTaken, lt(doseLogs.takenAt, startInstant)))
    .orderBy(desc(doseLogs.takenAt))
    .limit(1)
    .get();
  return db
    .select({ date: doseLogs.localDate, doseMicros: doseLogs.amountMicros })
    .from(doseLogs)
    .where(
      and(
        isTaken,
        gte(doseLogs.takenAt, previousDose?.takenAt ?? startInstant),
        lt(doseLogs.takenAt, endInstant),
      ),
    )
    .orderBy(doseLogs.takenAt)
    .all();
}

/** Each compound's last dose taken in `[startInstant, endInstant]`, most recent first. */
export function selectLastDoses(db: Database, startInstant: IsoInstant, endInstant: IsoInstant) {
  const lastDoseId = db
    .select({ id: doseLogs.id })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.compoundId, compounds.id),
        eq(doseLogs.status, 'taken'),
        gte(doseLogs.takenAt, startInstant),
        lte(doseLogs.takenAt, endInstant),
      ),
    )
    .orderBy(desc(doseLogs.takenAt))
    .limit(1);
  return (
    db
      .select({
        compoundId: compounds.id,
        compoundName: compounds.name,
        color: compounds.color,
        takenAt: doseLogs.takenAt,
        amountMicros: doseLogs.amountMicros,
        unit: doseLogs.unit,
      })
      .from(compounds)
      // A cross join fixes the loop order, so SQLite seeks the index once for each compound.
      .crossJoin(doseLogs)
      .where(eq(doseLogs.id, sql`${lastDoseId}`))
      .orderBy(desc(doseLogs.takenAt))
      .all()
  );
}

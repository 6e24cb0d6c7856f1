import { selectAllRecords } from '@/db/queries/record.queries';
import { insertRecord } from '@/db/records';
import { RECORD_TABLES } from '@/db/recordTables';
import { conversations, memoryItems, messages, suggestionCards } from '@/db/schema/advisor';
import { biometrics } from '@/db/schema/biometrics';
import { compoundMerges } from '@/db/schema/compoundMerges';
import { labMarkerAliases, labMarkers, labReports } from '@/db/schema/labs';
import { lockPeriods } from '@/db/schema/lockPeriods';
import { vialBalances } from '@/db/schema/vials';
import type { RecordsByTable } from '@/domain/backup/backup';
import { compareText } from '@/domain/compareText';
import { parseLabRow } from '@/domain/labs/parseLabRow';
import type { ServiceContext } from '@/services/context';
import { logDose } from '@/services/dose.service';
import { createSite } from '@/services/site.service';
import { activateVial } from '@/services/vial.service';

import { seedCompound, seedVersion } from './scheduleBuilders';
import { grantPaidTier } from './setTier';
import { seedVial } from './stockBuilders';

export const ORIGINAL_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

/** Every record table, in id order, for comparing two databases. */
export function readRecords({ db }: ServiceContext): RecordsByTable {
  return Object.fromEntries(
    RECORD_TABLES.map((entry) => [
      entry.name,
      selectAllRecords(db, entry).sort((left, right) => compareText(left.id, right.id)),
    ]),
  ) as RecordsByTable;
}

export function readVialBalances({ db }: ServiceContext) {
  return db.select().from(vialBalances).orderBy(vialBalances.vialId).all();
}

export function seedLabMarker(context: ServiceContext, reportId: string): string {
  const id = context.createId();
  const printedRow = { name: 'HbA1c', valueText: '5.3', unit: '%', rangeText: '4.0-5.6' };
  const row = parseLabRow({ ...printedRow, rangeIndex: null, printedFlag: null }, '.');
  insertRecord(context, labMarkers, { ...row, id, reportId, rowIndex: 0 });
  return id;
}

/** A report with one result and one original. */
export async function seedLabReport(context: ServiceContext) {
  const reportId = context.createId();
  const fileName = `${reportId}.pdf`;
  await context.fileStore.writeFile(fileName, ORIGINAL_BYTES);
  insertRecord(context, labReports, {
    id: reportId,
    date: '2027-01-02',
    source: 'pdf',
    labName: 'Central Lab',
    decimalSeparator: '.',
    filePaths: [fileName],
  });
  return { reportId, fileName, markerId: seedLabMarker(context, reportId) };
}

function seedAdvisorRecords(context: ServiceContext, compoundId: string, baseVersionId: string) {
  const { createId } = context;
  const createdAt = context.clock.getNow().toISOString();
  const [conversationId, messageId] = [createId(), createId()];
  insertRecord(context, conversations, { id: conversationId, title: 'Timing', createdAt });
  insertRecord(context, messages, {
    id: messageId,
    conversationId,
    role: 'assistant',
    text: 'Here is the change you asked for.',
    status: 'done',
    createdAt,
    categories: ['messages', 'protocol'],
    hostname: 'desk.local',
  });
  insertRecord(context, suggestionCards, {
    id: createId(),
    messageId,
    sortIndex: 0,
    compoundId,
    baseVersionId,
    payload: { action: 'changeSlots', slots: ['night'] },
    state: 'pending',
  });
  const memory = { kind: 'goal', text: 'Prefers evenings', createdAt, messageId } as const;
  insertRecord(context, memoryItems, { ...memory, id: createId(), categories: ['messages'] });
}

/** Grants the paid tier, and adds at least one record to every record table. */
export async function seedAllTables(context: ServiceContext) {
  const { createId } = context;
  grantPaidTier(context);
  const compoundId = seedCompound(context, { notes: 'Kühl lagern, "2–8 °C" 💉' }).id;
  const version = seedVersion(context, compoundId, { type: 'weekdays', weekdays: [1, 4] });
  const vialId = seedVial(context, compoundId, 10);
  activateVial(context, vialId);
  const site = createSite(context, { name: 'Left calf', isInRotation: true });
  const { log } = logDose(context, { compoundId, site, note: 'First line\nsecond line' });
  insertRecord(context, biometrics, {
    id: createId(),
    type: 'weight',
    value: 82.4,
    unit: 'kg',
    recordedAt: log.takenAt,
    localDate: log.localDate,
    utcOffsetMinutes: log.utcOffsetMinutes,
  });
  insertRecord(context, labMarkerAliases, {
    id: createId(),
    printedName: 'HbA1c',
    displayName: 'A1c',
  });
  insertRecord(context, compoundMerges, {
    id: createId(),
    firstCompoundId: compoundId,
    secondCompoundId: createId(),
    isMerged: false,
  });
  insertRecord(context, lockPeriods, {
    id: createId(),
    compoundId,
    startDate: '2026-12-01',
    endDate: '2026-12-03',
  });
  seedAdvisorRecords(context, compoundId, version.id);
  return { compoundId, vialId, logId: log.id, ...(await seedLabReport(context)) };
}

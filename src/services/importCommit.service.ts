import { bulkInsertRecords } from '@/db/bulkInsert';
import { runInTransaction } from '@/db/runInTransaction';
import { toScheduleVersionRow } from '@/db/scheduleVersionRow';
import { biometrics } from '@/db/schema/biometrics';
import { compounds } from '@/db/schema/compounds';
import { doseLogs } from '@/db/schema/doseLogs';
import { labMarkers, labReports } from '@/db/schema/labs';
import { scheduleVersions } from '@/db/schema/scheduleVersions';
import { sites } from '@/db/schema/sites';
import { deriveId } from '@/domain/import/plan/deriveId';
import type { ImportPlan, LabRow, PlannedEntry } from '@/domain/import/plan/importPlan';
import { splitIntoChunks } from '@/domain/splitIntoChunks';

import { applyCompoundLocks } from './compoundLock.service';
import type { ServiceContext } from './context';
import { describeError } from './describeError';
import { yieldToEventLoop } from './yieldToEventLoop';

const BATCH_SIZE = 5_000;

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

export type ImportResult = ImportProgress &
  ({ outcome: 'completed' | 'cancelled' } | { outcome: 'failed'; errorCode: string });

export interface CommitRequest {
  plan: ImportPlan;
  /** The lines of the probable duplicates that the user has ticked. */
  includedLineNumbers?: ReadonlySet<number>;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

interface Batch {
  recordCount: number;
  save(): void;
}

function createBatches<Row>(rows: readonly Row[], saveRows: (rows: Row[]) => void): Batch[] {
  return splitIntoChunks(rows, BATCH_SIZE).map((chunk) => ({
    recordCount: chunk.length,
    save: () => saveRows(chunk),
  }));
}

function saveLabRows(context: ServiceContext, rows: LabRow[]): void {
  const reportsById = new Map(rows.map(({ report }) => [report.id, report]));
  bulkInsertRecords(context, labReports, [...reportsById.values()]);
  bulkInsertRecords(context, labMarkers, rows);
}

function listBatches(context: ServiceContext, { plan, includedLineNumbers }: CommitRequest) {
  const selectRows = <Row>(entries: PlannedEntry<Row>[]) =>
    entries
      .filter(
        ({ status, record }) =>
          status === 'new' ||
          (status === 'probable' && includedLineNumbers?.has(record.lineNumber)),
      )
      .map(({ row }) => row);

  const protocolRows = selectRows(plan.protocol);
  const doseRows = selectRows(plan.doses);
  const usedSiteNames = new Set(doseRows.map(({ site }) => site));
  const newSites = plan.unknownSites
    .filter(({ name }) => usedSiteNames.has(name))
    .map(({ name, nameKey }) => ({ id: deriveId('site', nameKey), name, isInRotation: false }));

  // The protocol is one batch, so that no compound is left on an outdated version of its schedule.
  const protocolBatch: Batch = {
    recordCount: protocolRows.length,
    save() {
      const versions = protocolRows.flatMap(({ version }) => version ?? []);
      bulkInsertRecords(context, compounds, plan.newCompounds);
      bulkInsertRecords(context, sites, newSites);
      bulkInsertRecords(context, scheduleVersions, versions.map(toScheduleVersionRow));
    },
  };
  return [
    protocolBatch,
    ...createBatches(doseRows, (rows) => bulkInsertRecords(context, doseLogs, rows)),
    ...createBatches(selectRows(plan.biometrics), (rows) =>
      bulkInsertRecords(context, biometrics, rows),
    ),
    ...createBatches(selectRows(plan.labs), (rows) => saveLabRows(context, rows)),
  ];
}

/**
 * Saves the plan's new entries, one transaction per batch. Batches saved before a cancellation or
 * a failure stay, and importing the file again adds the rest.
 */
export async function commitImport(
  context: ServiceContext,
  request: CommitRequest,
): Promise<ImportResult> {
  const batches = listBatches(context, request);
  const totalCount = batches.reduce((sum, { recordCount }) => sum + recordCount, 0);
  let savedCount = 0;
  try {
    // Fixes the free tier's unlocked compound before an imported one could take its place.
    applyCompoundLocks(context);
    try {
      for (const batch of batches) {
        request.onProgress?.({ savedCount, totalCount });
        await yieldToEventLoop();
        if (request.signal?.aborted) return { outcome: 'cancelled', savedCount, totalCount };
        runInTransaction(context.db, batch.save);
        savedCount += batch.recordCount;
      }
    } finally {
      applyCompoundLocks(context);
    }
  } catch (error) {
    return { outcome: 'failed', errorCode: describeError(error).code, savedCount, totalCount };
  }
  return { outcome: 'completed', savedCount, totalCount };
}

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { fromMicros } from '@/domain/amount/micros';
import { readSpreadsheet } from '@/domain/import/file/readSpreadsheet';
import type { ImportRecord } from '@/domain/import/importRecord';
import { listEntries, type StoredData } from '@/domain/import/plan/importPlan';
import { NO_MAPPINGS, planImport } from '@/domain/import/plan/planImport';
import { readRecords } from '@/domain/import/readRecords';
import { recognizeLayout } from '@/domain/import/recognizeLayout';
import { BODY_SITE_NAMES } from '@/domain/site/site';
import { UserError } from '@/domain/UserError';
import { describeSkippedEntry } from '@/lib/describeImport';

const FRESH_INSTALL: StoredData = {
  compounds: [],
  siteNames: BODY_SITE_NAMES,
  listVersions: () => [],
  listDoseLogs: () => [],
  listBiometrics: () => [],
  listLabMarkers: () => [],
};

function toPrintedRecord(record: ImportRecord): object {
  switch (record.kind) {
    case 'protocol': {
      const { kind, compound, unit, route, color, notes, isArchived, schedule } = record;
      const defaultDose = fromMicros(record.defaultDoseMicros);
      const fields = {
        kind,
        compound,
        unit,
        defaultDose,
        route,
        color,
        notes,
        archived: isArchived,
      };
      if (!schedule) return fields;
      const { effectiveDate, isPaused } = schedule;
      const { doseMicros, ...definition } = schedule.definition;
      return { ...fields, effectiveDate, isPaused, dose: fromMicros(doseMicros), ...definition };
    }
    case 'dose': {
      const { kind, compound, takenAt, unit, status, site, note, scheduledDate, slot } = record;
      const amount = fromMicros(record.amountMicros);
      const fields = { kind, compound, takenAt, amount, unit, status, site, note };
      return { ...fields, ...(slot && { scheduledDate, slot }) };
    }
    case 'biometric':
      return { kind: record.kind, recordedAt: record.recordedAt, ...record.content };
    case 'lab': {
      const { date, collectedAt, labName } = record.report;
      const { name, value, comparator, valueText, unit, refLow, refHigh, flag } = record.result;
      const fields = { name, value, comparator, unit, refLow, refHigh, flag };
      const textResult = value === null && { valueText };
      return { kind: record.kind, date, collectedAt, labName, ...fields, ...textResult };
    }
  }
}

function buildPreview(bytes: Uint8Array) {
  const spreadsheet = readSpreadsheet(bytes);
  const layout = recognizeLayout(spreadsheet.headers);
  if (!layout) {
    const question = 'The column names are not recognised. Which column holds what?';
    const ambiguity = { topic: 'columns', question, headers: spreadsheet.headers };
    return { records: [], rejectedRows: [], ambiguities: [ambiguity] };
  }
  const now = new Date().toISOString();
  const plan = planImport(readRecords(spreadsheet, layout), FRESH_INSTALL, NO_MAPPINGS, now);
  const entries = listEntries(plan);
  const repeatedRows = entries
    .filter(({ status }) => status !== 'new')
    .map((entry) => ({ lineNumber: entry.record.lineNumber, reason: describeSkippedEntry(entry) }));
  return {
    records: entries
      .filter(({ status }) => status === 'new')
      .map(({ record }) => toPrintedRecord(record)),
    rejectedRows: [...plan.rejectedRows, ...repeatedRows].sort(
      (left, right) => left.lineNumber - right.lineNumber,
    ),
    ambiguities: plan.ambiguities,
  };
}

/** Prints the preview that a fresh install shows. Exits with 1 when the file cannot be read. */
function checkImport(filePath: string | undefined) {
  try {
    if (!filePath) throw new Error('Usage: npm run import:check -- FILE');
    // npm runs scripts in the package's directory, and INIT_CWD holds the caller's.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', filePath));
    console.log(JSON.stringify(buildPreview(bytes), null, 2));
  } catch (error) {
    console.error(error instanceof UserError ? error.userMessage : (error as Error).message);
    process.exitCode = 1;
  }
}

checkImport(process.argv[2]);

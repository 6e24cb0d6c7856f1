import { selectCompound } from '@/db/queries/compound.queries';
import { findDoseLog, selectDoseLog } from '@/db/queries/doseLog.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { doseLogs } from '@/db/schema/doseLogs';
import type { DoseLog } from '@/domain/dose/doseLog';
import {
  doseFieldsSchema,
  FUTURE_TIME_MESSAGE,
  isFutureTime,
  type DoseFields,
} from '@/domain/dose/doseRules';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { createInvalidInputError, parseInput } from '@/domain/parseInput';
import type { ExpectedDose } from '@/domain/schedule/scheduleVersion';
import type { DeductionPlan, StockNotice } from '@/domain/stock/planDeductions';
import { toLocalDate } from '@/domain/time/localDate';
import { getUtcOffsetMinutes } from '@/domain/time/wallClock';
import { UserError } from '@/domain/UserError';

import { assertCompoundUnlocked } from './compoundLock.service';
import type { ServiceContext } from './context';
import { listScheduledDoses } from './scheduledDose.service';
import { NO_DEDUCTIONS, planDoseDeductions, refreshStock } from './stock.service';

export type DoseSlot = Pick<ExpectedDose, 'date' | 'slot'>;

export interface DoseChanges extends Partial<DoseFields> {
  /** The expected dose that the log fills. */
  expectedDose?: DoseSlot;
  isExtra?: boolean;
  /** A vial that the user picked, or null to draw from none. When omitted, the stock rules decide. */
  vialId?: string | null;
}

/** Defaults: taken, now, and the expected dose's amount or else the compound's default. */
export interface LogDoseInput extends DoseChanges {
  compoundId: string;
  /** The new log's id. Repeating a call with the same id logs once. */
  id?: string;
}

export interface SavedDose {
  log: DoseLog;
  stockNotice: StockNotice | null;
}

export interface LogDoseResult extends SavedDose {
  /** With `alreadyLogged` nothing was written, and `log` is the existing log. */
  outcome: 'logged' | 'alreadyLogged';
  compoundName: string;
}

export function getScheduledDose(
  context: ServiceContext,
  compoundId: string,
  { date, slot }: DoseSlot,
): ScheduledDose {
  const range = { startDate: date, endDate: date };
  const dose = listScheduledDoses(context, { range, compoundId }).find((d) => d.slot === slot);
  if (dose) return dose;
  throw new UserError(`compound ${compoundId} has no expected dose in slot ${slot} on ${date}`, {
    code: 'doseNotScheduled',
    userMessage: 'This dose is no longer on your schedule. If you took it, log it by hand.',
  });
}

function getSlotFields(dose: ScheduledDose | undefined) {
  return {
    scheduleVersionId: dose?.scheduleVersionId ?? null,
    scheduledDate: dose?.date ?? null,
    slot: dose?.slot ?? null,
  };
}

function parseDoseFields(input: DoseChanges): DoseFields {
  const fields = parseInput(doseFieldsSchema, input);
  return { ...fields, site: fields.status === 'taken' ? fields.site : null };
}

function resolveTime({ clock }: ServiceContext, takenAt: string) {
  const instant = new Date(takenAt);
  if (isFutureTime(instant, clock.getNow())) {
    throw createInvalidInputError('takenAt', FUTURE_TIME_MESSAGE);
  }
  return {
    takenAt: instant.toISOString(),
    localDate: toLocalDate(instant),
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
  };
}

function planLogDeductions(
  context: ServiceContext,
  log: DoseLog,
  vialId: DoseChanges['vialId'],
  previousLog?: DoseLog,
): DeductionPlan {
  if (log.status === 'skipped' || log.isImported || vialId === null) return NO_DEDUCTIONS;
  if (previousLog?.status === 'taken' && vialId === undefined) {
    const { amountMicros, takenAt, deductions } = previousLog;
    const isUnchanged = amountMicros === log.amountMicros && takenAt === log.takenAt;
    if (isUnchanged) return { deductions, stockNotice: null };
  }
  return planDoseDeductions(context, log.compoundId, { dose: log, previousLog, vialId });
}

function insertLog(context: ServiceContext, log: DoseLog): void {
  insertRecord(context, doseLogs, log);
  if (log.deductions.length > 0) refreshStock(context, { doseLogIds: [log.id] });
}

/**
 * The only way to log a dose. It is idempotent per expected dose and per `id`, so a double tap or a
 * repeated notification action makes one log. A deliberate second dose is logged with `isExtra`.
 */
export function logDose(context: ServiceContext, input: LogDoseInput): LogDoseResult {
  const { db, clock } = context;
  return runInTransaction(db, (): LogDoseResult => {
    const compound = selectCompound(db, input.compoundId);
    assertCompoundUnlocked(context, compound.id);
    const dose = input.expectedDose && getScheduledDose(context, compound.id, input.expectedDose);
    const existingLog = dose?.log ?? (input.id ? findDoseLog(db, input.id) : undefined);
    const compoundName = compound.name;
    if (existingLog) {
      return { outcome: 'alreadyLogged', log: existingLog, stockNotice: null, compoundName };
    }

    const fields = parseDoseFields({
      ...input,
      status: input.status ?? 'taken',
      amountMicros: input.amountMicros ?? dose?.doseMicros ?? compound.defaultDoseMicros,
      takenAt: input.takenAt ?? clock.getNow().toISOString(),
    });
    const draft: DoseLog = {
      id: input.id ?? context.createId(),
      compoundId: compound.id,
      ...getSlotFields(dose),
      isExtra: !dose && (input.isExtra ?? false),
      ...fields,
      ...resolveTime(context, fields.takenAt),
      unit: compound.unit,
      isImported: false,
      deductions: [],
    };
    const { deductions, stockNotice } = planLogDeductions(context, draft, input.vialId);
    const log = { ...draft, deductions };
    insertLog(context, log);
    return { outcome: 'logged', log, stockNotice, compoundName };
  });
}

/** Fields that are omitted or undefined keep their values. */
export function updateDoseLog(
  context: ServiceContext,
  { id, vialId, expectedDose, ...changes }: DoseChanges & { id: string },
): SavedDose {
  return runInTransaction(context.db, () => {
    const previousLog = selectDoseLog(context.db, id);
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
    const fields = parseDoseFields({ ...previousLog, ...Object.fromEntries(definedChanges) });
    const draft: DoseLog = {
      ...previousLog,
      ...fields,
      ...(expectedDose &&
        getSlotFields(getScheduledDose(context, previousLog.compoundId, expectedDose))),
      // An unchanged time keeps the date and offset of the zone in which the dose was taken.
      ...(fields.takenAt !== previousLog.takenAt && resolveTime(context, fields.takenAt)),
      isExtra: changes.isExtra ?? previousLog.isExtra,
    };
    const { deductions, stockNotice } = planLogDeductions(context, draft, vialId, previousLog);
    const log = { ...draft, deductions };
    updateRecord(context, doseLogs, id, log);
    refreshStock(context, { doseLogIds: [id] });
    return { log, stockNotice };
  });
}

/** Returns the log for `restoreDoseLog`. */
export function deleteDoseLog(context: ServiceContext, id: string): DoseLog {
  return runInTransaction(context.db, () => {
    const log = selectDoseLog(context.db, id);
    deleteRecord(context, doseLogs, id);
    refreshStock(context, { doseLogIds: [id] });
    return log;
  });
}

/** Undoes a deletion. The log draws what it drew before, from the same vials while they hold it. */
export function restoreDoseLog(context: ServiceContext, deletedLog: DoseLog): SavedDose {
  return runInTransaction(context.db, () => {
    const existingLog = findDoseLog(context.db, deletedLog.id);
    if (existingLog) return { log: existingLog, stockNotice: null };

    const request = { dose: deletedLog, previousLog: deletedLog };
    const { deductions, stockNotice } =
      deletedLog.deductions.length === 0
        ? NO_DEDUCTIONS
        : planDoseDeductions(context, deletedLog.compoundId, request);
    const log = { ...deletedLog, deductions };
    insertLog(context, log);
    return { log, stockNotice };
  });
}

import { hasUnitRecords, selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { compounds } from '@/db/schema/compounds';
import type { Compound } from '@/domain/compound/compound';
import {
  compoundFieldsSchema,
  getCompoundNameKey,
  type CompoundFields,
} from '@/domain/compound/compoundRules';
import { createInvalidInputError, parseInput } from '@/domain/parseInput';
import { getVersionInForce } from '@/domain/schedule/timeline';
import { toLocalDate } from '@/domain/time/localDate';

import { applyCompoundLocks } from './compoundLock.service';
import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';
import { assertCompoundEditable, saveSchedule } from './schedule.service';
import { writePause } from './scheduleVersion.service';

/** All compounds, archived ones included, oldest first. */
export function listCompounds({ db }: ServiceContext): Compound[] {
  return selectCompounds(db);
}

/** Spreadsheets identify a compound by its name alone, so names must be distinct. */
function assertNameAvailable(context: ServiceContext, name: string): void {
  const nameKey = getCompoundNameKey(name);
  const existing = listCompounds(context).find(
    (compound) => getCompoundNameKey(compound.name) === nameKey,
  );
  if (!existing) return;
  throw createInvalidInputError(
    'name',
    existing.isArchived
      ? 'An archived compound has this name. Restore it from Compounds, or use another name.'
      : 'You already have a compound with this name.',
  );
}

function assertCanActivate(context: ServiceContext): void {
  const activeCompoundCount = listCompounds(context).filter(({ isArchived }) => !isArchived).length;
  assertFeatureAllowed(context, { action: 'activateCompound', activeCompoundCount });
}

export function createCompound(context: ServiceContext, fields: CompoundFields): Compound {
  const compound: Compound = {
    ...parseInput(compoundFieldsSchema, fields),
    id: context.createId(),
    isArchived: false,
    createdAt: context.clock.getNow().toISOString(),
  };
  runInTransaction(context.db, () => {
    assertNameAvailable(context, compound.name);
    assertCanActivate(context);
    insertRecord(context, compounds, compound);
    applyCompoundLocks(context);
  });
  return compound;
}

interface UpdateCompoundArgument {
  compoundId: string;
  fields: CompoundFields;
  /** Also makes the default dose the scheduled dose from today. */
  changesScheduledDose?: boolean;
}

export function updateCompound(
  context: ServiceContext,
  { compoundId, fields, changesScheduledDose = false }: UpdateCompoundArgument,
): void {
  const { db, clock } = context;
  const changes = parseInput(compoundFieldsSchema, fields);
  runInTransaction(db, () => {
    assertCompoundEditable(context, compoundId);
    const compound = selectCompound(db, compoundId);
    if (getCompoundNameKey(changes.name) !== getCompoundNameKey(compound.name)) {
      assertNameAvailable(context, changes.name);
    }
    if (changes.unit !== compound.unit && hasUnitRecords(db, compoundId)) {
      throw createInvalidInputError('unit', 'The unit is fixed once there are logs or vials.');
    }
    updateRecord(context, compounds, compoundId, changes);
    if (!changesScheduledDose) return;

    const today = toLocalDate(clock.getNow());
    const current = getVersionInForce(selectCompoundVersions(db, compoundId), today);
    if (!current) return;
    const definition = { ...current, doseMicros: changes.defaultDoseMicros };
    saveSchedule(context, { compoundId, definition });
  });
}

/** Keeps the compound's logs and pauses its schedule. A locked compound can be archived. */
export function archiveCompound(context: ServiceContext, compoundId: string): void {
  runInTransaction(context.db, () => {
    updateRecord(context, compounds, compoundId, { isArchived: true });
    writePause(context, compoundId);
    applyCompoundLocks(context);
  });
}

/** The schedule stays paused until the user resumes it. */
export function restoreCompound(context: ServiceContext, compoundId: string): void {
  runInTransaction(context.db, () => {
    if (!selectCompound(context.db, compoundId).isArchived) return;
    assertCanActivate(context);
    updateRecord(context, compounds, compoundId, { isArchived: false });
    applyCompoundLocks(context);
  });
}

import { groupBy } from '../../groupBy';
import { isSameDefinition } from '../../schedule/carryEdit';
import type { ScheduleVersion } from '../../schedule/scheduleVersion';
import { buildTimeline } from '../../schedule/timeline';
import type { IsoInstant } from '../../time/wallClock';
import type { ProtocolRecord } from '../importRecord';
import { classifyEntries } from './classifyEntries';
import { deriveId } from './deriveId';
import type { PlannedEntry, ProtocolRow, StoredData } from './importPlan';
import type { ResolvedCompound } from './resolveCompounds';

function isSameVersion({ version: left }: ProtocolRow, { version: right }: ProtocolRow): boolean {
  if (!left || !right) return left === right;
  return left.isPaused === right.isPaused && isSameDefinition(left, right);
}

/**
 * `findPause` takes paused versions with one `validFrom` for one pause, so each run of consecutive
 * paused versions gets its own, a millisecond apart. They count from the epoch, because a pause
 * suspends the stored versions that were saved before it. Returns `validFrom` by version id.
 */
function separatePauses(versions: readonly ScheduleVersion[]): Map<string, IsoInstant> {
  const validFromById = new Map<string, IsoInstant>();
  for (const compoundVersions of groupBy(versions, ({ compoundId }) => compoundId).values()) {
    let runIndex = 0;
    for (const { id, isPaused } of buildTimeline(compoundVersions).reverse()) {
      if (!isPaused) runIndex += 1;
      else validFromById.set(id, new Date(runIndex).toISOString());
    }
  }
  return validFromById;
}

function toRow(record: ProtocolRecord, resolved: ResolvedCompound, now: IsoInstant): ProtocolRow {
  const compoundId = resolved.compound.id;
  if (!record.schedule) return { id: compoundId, compoundId, version: null };
  const { definition, effectiveDate, isPaused } = record.schedule;
  const id = deriveId('scheduleVersion', resolved.nameKey, record.unit, effectiveDate);
  const version = { ...definition, id, compoundId, effectiveDate, isPaused };
  return { id, compoundId, version: { ...version, validFrom: now, validTo: null } };
}

export function planProtocol(
  records: readonly ProtocolRecord[],
  stored: StoredData,
  resolveCompound: (record: ProtocolRecord) => ResolvedCompound,
  now: IsoInstant,
): PlannedEntry<ProtocolRow>[] {
  if (records.length === 0) return [];
  const candidates = records.map((record) => ({
    record,
    row: toRow(record, resolveCompound(record), now),
  }));
  const validFromById = separatePauses(candidates.flatMap(({ row }) => row.version ?? []));
  for (const { row } of candidates) {
    if (row.version) row.version.validFrom = validFromById.get(row.id) ?? now;
  }

  const storedRows = stored.compounds.flatMap(({ id: compoundId }): ProtocolRow[] => [
    { id: compoundId, compoundId, version: null },
    ...buildTimeline(stored.listVersions(compoundId)).map((version) => ({
      id: version.id,
      compoundId,
      version,
    })),
  ]);
  return classifyEntries(candidates, storedRows, {
    getKey: ({ compoundId, version }) => `${compoundId} ${version?.effectiveDate}`,
    isSameContent: isSameVersion,
  });
}

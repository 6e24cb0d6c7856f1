import { selectLastDoses } from '@/db/queries/doseTiming.queries';
import {
  selectLatestResults,
  selectMarkerAliases,
  selectPrintedNames,
  selectResultsByName,
} from '@/db/queries/labs.queries';
import { deleteRecord, insertRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { labMarkerAliases } from '@/db/schema/labs';
import { groupBy } from '@/domain/groupBy';
import {
  buildMarkerTrends,
  compareResults,
  type MarkerTrend,
} from '@/domain/labs/buildMarkerTrends';
import type { LabResult } from '@/domain/labs/labReport';
import { createMarkerResolver, getMarkerKey, type MarkerIdentity } from '@/domain/labs/markerNames';
import { MAX_INTERVAL_DAYS } from '@/domain/limits';
import { DAY_MS } from '@/domain/time/durations';

import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';

export interface MarkerSummary extends MarkerIdentity {
  latestResult: LabResult;
}

/** One entry per marker, after aliases and merges: newest first, then in the report's order. */
export function listLatestMarkers({ db }: ServiceContext): MarkerSummary[] {
  const resolveMarker = createMarkerResolver(selectMarkerAliases(db));
  const summaries = selectLatestResults(db)
    .sort(compareResults)
    .map((latestResult) => ({ ...resolveMarker(latestResult.name), latestResult }));
  return [...groupBy(summaries, ({ key }) => key).values()].flatMap((group) => group.slice(0, 1));
}

function findMarker({ db }: ServiceContext, printedName: string) {
  const aliases = selectMarkerAliases(db);
  const resolveMarker = createMarkerResolver(aliases);
  const identity = resolveMarker(printedName);
  const printedNames = selectPrintedNames(db).filter(
    (name) => resolveMarker(name).key === identity.key,
  );
  const aliasedKeys = new Set(aliases.map((alias) => getMarkerKey(alias.printedName)));
  return {
    ...identity,
    printedNames: printedNames.map((name) => ({
      name,
      hasAlias: aliasedKeys.has(getMarkerKey(name)),
    })),
  };
}

export type PrecedingDose = ReturnType<typeof selectLastDoses>[number] & { elapsedMs: number };

/** Doses older than the longest schedule interval belong to a compound that was no longer in use. */
function listPrecedingDoses({ db }: ServiceContext, { collectedAt }: LabResult): PrecedingDose[] {
  if (collectedAt === null) return [];
  const drawTimeMs = Date.parse(collectedAt);
  const startInstant = new Date(drawTimeMs - MAX_INTERVAL_DAYS * DAY_MS).toISOString();
  return selectLastDoses(db, startInstant, collectedAt).map((dose) => ({
    ...dose,
    elapsedMs: drawTimeMs - Date.parse(dose.takenAt),
  }));
}

export interface MarkerDetail extends MarkerIdentity {
  /** `hasAlias` is true for a name that the user renamed or merged. */
  printedNames: { name: string; hasAlias: boolean }[];
  /** Newest first. */
  results: (LabResult & { precedingDoses: PrecedingDose[] })[];
  trends: MarkerTrend[];
}

/** `printedName` is the name of any of the marker's results; it stays valid across renames. */
export function getMarkerDetail(context: ServiceContext, printedName: string): MarkerDetail {
  const marker = findMarker(context, printedName);
  const names = marker.printedNames.map(({ name }) => name);
  const results = selectResultsByName(context.db, names).sort(compareResults);
  return {
    ...marker,
    results: results.map((result) => ({
      ...result,
      precedingDoses: listPrecedingDoses(context, result),
    })),
    trends: buildMarkerTrends(results, marker.displayName),
  };
}

function deleteAliases(context: ServiceContext, printedName: string): void {
  const key = getMarkerKey(printedName);
  for (const alias of selectMarkerAliases(context.db)) {
    if (getMarkerKey(alias.printedName) === key) deleteRecord(context, labMarkerAliases, alias.id);
  }
}

/** Giving a marker the display name of another merges the two. No result is changed. */
export function renameMarker(
  context: ServiceContext,
  { printedName, displayName }: { printedName: string; displayName: string },
): void {
  assertFeatureAllowed(context, 'labs');
  runInTransaction(context.db, () => {
    const names = findMarker(context, printedName).printedNames.map(({ name }) => name);
    for (const name of new Map(names.map((name) => [getMarkerKey(name), name])).values()) {
      deleteAliases(context, name);
      insertRecord(context, labMarkerAliases, {
        id: context.createId(),
        printedName: name,
        displayName,
      });
    }
  });
}

/** Undoes the rename or merge of one printed name and its built-in aliases. */
export function resetMarkerName(context: ServiceContext, printedName: string): void {
  assertFeatureAllowed(context, 'labs');
  runInTransaction(context.db, () => deleteAliases(context, printedName));
}

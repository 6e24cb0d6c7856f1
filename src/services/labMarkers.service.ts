import { selectLastDoses } from '@/db/queries/doseTiming.queries';
import {
  selectLatestResults,
  selectMarkerAliases,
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
import {
  createMarkerResolver,
  getMarkerKey,
  getQualifiedName,
  type MarkerIdentity,
  type MarkerResolver,
} from '@/domain/labs/markerNames';
import { MAX_INTERVAL_DAYS } from '@/domain/limits';
import { DAY_MS } from '@/domain/time/durations';

import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';

export interface MarkerSummary extends MarkerIdentity {
  latestResult: LabResult;
}

/** `latestResults` has one result for each pair of printed name and kind. */
function loadMarkerIndex({ db }: ServiceContext) {
  const aliases = selectMarkerAliases(db);
  const latestResults = selectLatestResults(db);
  return { aliases, latestResults, resolveMarker: createMarkerResolver(aliases, latestResults) };
}

/** Groups `results` by marker, after aliases and merges: newest first, then in the report's order. */
function groupResults(results: readonly LabResult[], resolveMarker: MarkerResolver) {
  const entries = [...results]
    .sort(compareResults)
    .map((result) => ({ identity: resolveMarker(getQualifiedName(result)), result }));
  return [...groupBy(entries, ({ identity }) => identity.key).values()];
}

export function listLatestMarkers(context: ServiceContext): MarkerSummary[] {
  const { latestResults, resolveMarker } = loadMarkerIndex(context);
  return groupResults(latestResults, resolveMarker).flatMap(([latest]) =>
    latest ? { ...latest.identity, latestResult: latest.result } : [],
  );
}

/** The markers of `results`, named as in Labs, each with its results newest first. */
export function listMarkerHistories(context: ServiceContext, results: readonly LabResult[]) {
  return groupResults(results, loadMarkerIndex(context).resolveMarker).map((entries) => {
    const displayName = entries[0]?.identity.displayName ?? '';
    const markerResults = entries.map(({ result }) => result);
    return {
      displayName,
      results: markerResults,
      trends: buildMarkerTrends(markerResults, displayName),
    };
  });
}

function findMarker(context: ServiceContext, qualifiedName: string) {
  const { aliases, latestResults, resolveMarker } = loadMarkerIndex(context);
  const identity = resolveMarker(qualifiedName);
  const aliasedKeys = new Set(aliases.map(({ printedName }) => getMarkerKey(printedName)));
  const printedNames = latestResults
    .map((result) => ({ name: result.name, qualifiedName: getQualifiedName(result) }))
    .filter((entry) => resolveMarker(entry.qualifiedName).key === identity.key)
    .map((entry) => ({ ...entry, hasAlias: aliasedKeys.has(getMarkerKey(entry.qualifiedName)) }));
  return { ...identity, printedNames };
}

export type PrecedingDose = ReturnType<typeof selectLastDoses>[number] & { elapsedMs: number };

/** Doses older than the longest schedule interval belong to a compound that was no longer in use. */
export function listPrecedingDoses(
  { db }: ServiceContext,
  { collectedAt }: LabResult,
): PrecedingDose[] {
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
  printedNames: { name: string; qualifiedName: string; hasAlias: boolean }[];
  /** The newest `resultLimit` of `resultCount` results, newest first. */
  results: (LabResult & { precedingDoses: PrecedingDose[] })[];
  resultCount: number;
  /** Of all results. */
  trends: MarkerTrend[];
}

/** `qualifiedName` is that of any of the marker's results; it stays valid across renames. */
export function getMarkerDetail(
  context: ServiceContext,
  { qualifiedName, resultLimit }: { qualifiedName: string; resultLimit: number },
): MarkerDetail {
  const marker = findMarker(context, qualifiedName);
  const names = marker.printedNames.map(({ name }) => name);
  const qualifiedNames = marker.printedNames.map((name) => name.qualifiedName);
  const results = selectResultsByName(context.db, names)
    .filter((result) => qualifiedNames.includes(getQualifiedName(result)))
    .sort(compareResults);
  return {
    ...marker,
    results: results.slice(0, resultLimit).map((result) => ({
      ...result,
      precedingDoses: listPrecedingDoses(context, result),
    })),
    resultCount: results.length,
    trends: buildMarkerTrends(results, marker.displayName),
  };
}

function deleteAliases(context: ServiceContext, qualifiedName: string): void {
  const key = getMarkerKey(qualifiedName);
  for (const alias of selectMarkerAliases(context.db)) {
    if (getMarkerKey(alias.printedName) === key) deleteRecord(context, labMarkerAliases, alias.id);
  }
}

/** Giving a marker the display name of another merges the two. No result is changed. */
export function renameMarker(
  context: ServiceContext,
  { qualifiedName, displayName }: { qualifiedName: string; displayName: string },
): void {
  assertFeatureAllowed(context, 'labs');
  runInTransaction(context.db, () => {
    const names = findMarker(context, qualifiedName).printedNames.map((name) => name.qualifiedName);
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
export function resetMarkerName(context: ServiceContext, qualifiedName: string): void {
  assertFeatureAllowed(context, 'labs');
  runInTransaction(context.db, () => deleteAliases(context, qualifiedName));
}

import type { LabReport, ParsedLabRow } from '../../labs/labReport';
import { getUnitKey } from '../../labs/labUnits';
import { getMarkerKey } from '../../labs/markerNames';
import { MAX_LAB_ROW_COUNT } from '../../labs/parseLabRow';
import type { LocalDate } from '../../time/localDate';
import type { LabRecord } from '../importRecord';
import { classifyEntries, createStoredRecordFilter, haveEqualFields } from './classifyEntries';
import { deriveId } from './deriveId';
import type { LabRow, PlannedEntry, StoredData } from './importPlan';

function getResultKey(date: LocalDate, result: ParsedLabRow): string {
  const { name, value, comparator, valueText, unit } = result;
  const valueKey = value === null ? valueText.toLowerCase() : `${comparator ?? ''}${value}`;
  return JSON.stringify([date, getMarkerKey(name), valueKey, getUnitKey(unit)]);
}

/** Results of one draw and one laboratory share a report, up to the size that can be edited. */
export function planLabs(
  records: readonly LabRecord[],
  stored: StoredData,
): PlannedEntry<LabRow>[] {
  if (records.length === 0) return [];
  const resultCountsByDraw = new Map<string, number>();
  const candidates = records.map((record) => {
    const { date, collectedAt, labName, decimalSeparator } = record.report;
    const drawKey = JSON.stringify([date, collectedAt, labName, decimalSeparator]);
    const resultIndex = resultCountsByDraw.get(drawKey) ?? 0;
    resultCountsByDraw.set(drawKey, resultIndex + 1);
    const report: LabReport = {
      ...record.report,
      id: deriveId('labReport', drawKey, Math.floor(resultIndex / MAX_LAB_ROW_COUNT)),
      source: 'import',
      filePaths: [],
    };
    const row: LabRow = {
      ...record.result,
      id: deriveId('labMarker', getResultKey(date, record.result)),
      reportId: report.id,
      rowIndex: resultIndex % MAX_LAB_ROW_COUNT,
      report,
    };
    return { record, row };
  });
  const filter = createStoredRecordFilter(candidates, ({ report }) => report.date);
  return classifyEntries(candidates, stored.listLabMarkers(filter), {
    getKey: (row) => getResultKey(row.report.date, row),
    isSameContent: (left, right) => haveEqualFields(left, right, ['refLow', 'refHigh', 'flag']),
  });
}

import { selectBiometricsByDate } from '@/db/queries/biometrics.queries';
import { selectEarliestDate } from '@/db/queries/report.queries';
import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { selectLogsForRange } from '@/db/queries/scheduledDose.queries';
import { selectSpreadsheetLabMarkers } from '@/db/queries/spreadsheet.queries';
import { MEASUREMENT_TYPES } from '@/domain/biometrics/biometric';
import { compareText } from '@/domain/compareText';
import { computeAdherence } from '@/domain/dose/computeAdherence';
import { groupBy } from '@/domain/groupBy';
import type { CompoundReport, ReportData, ReportRequest } from '@/domain/report/report';
import { buildTimeline, getVersionInForce } from '@/domain/schedule/timeline';
import { toLocalDate, type DateRange, type LocalDate } from '@/domain/time/localDate';
import { createFormatter } from '@/lib/createFormatter';
import { renderReport } from '@/lib/report/renderReport';
import { PAGE_MARGIN_POINTS } from '@/platform/pdfPrinter';

import { getBiometricChart } from './biometricChart.service';
import { listCompounds } from './compound.service';
import type { ServiceContext } from './context';
import { getDoseChanges } from './doseChanges.service';
import { listMarkerHistories, listPrecedingDoses } from './labMarkers.service';
import { getPreferences } from './preferences.service';
import { listScheduledDoses } from './scheduledDose.service';
import { yieldToEventLoop } from './yieldToEventLoop';

/** The compounds that were logged, expected or changed in `range`. */
function listCompoundReports(context: ServiceContext, range: DateRange): CompoundReport[] {
  const getCompoundId = ({ compoundId }: { compoundId: string }) => compoundId;
  const versionsByCompound = selectVersionsByCompound(context.db, range);
  const logsByCompound = groupBy(selectLogsForRange(context.db, range), getCompoundId);
  const dosesByCompound = groupBy(listScheduledDoses(context, { range }), getCompoundId);
  const isInRange = (date: LocalDate) => date >= range.startDate && date <= range.endDate;

  return listCompounds(context).flatMap((compound) => {
    const timeline = buildTimeline(versionsByCompound.get(compound.id) ?? []);
    const firstVersion = getVersionInForce(timeline, range.startDate);
    const changes = timeline.filter(({ effectiveDate }) => effectiveDate > range.startDate);
    const doses = dosesByCompound.get(compound.id) ?? [];
    const logs = (logsByCompound.get(compound.id) ?? [])
      .filter(({ localDate }) => isInRange(localDate))
      .sort((left, right) => compareText(left.takenAt, right.takenAt));
    if (doses.length + logs.length + changes.length === 0) return [];

    const matchedLogIds = new Set(doses.map(({ log }) => log?.id));
    return {
      compound,
      versions: firstVersion ? [firstVersion, ...changes] : changes,
      logs,
      adherence: computeAdherence(doses),
      unscheduledCount: logs.filter(
        ({ id, status }) => status === 'taken' && !matchedLogIds.has(id),
      ).length,
    };
  });
}

function loadLabData(
  context: ServiceContext,
  range: DateRange,
): Pick<ReportData, 'markers' | 'labDraws'> {
  const filter = { start: range.startDate, end: range.endDate };
  const results = selectSpreadsheetLabMarkers(context.db, filter).map(({ report, ...marker }) => ({
    ...report,
    ...marker,
  }));
  const resultByReport = new Map(results.map((result) => [result.reportId, result]));
  return {
    markers: listMarkerHistories(context, results),
    labDraws: [...resultByReport.values()]
      .reverse()
      .map((result) => ({ ...result, precedingDoses: listPrecedingDoses(context, result) })),
  };
}

function loadReportData(context: ServiceContext, range: DateRange): ReportData {
  return {
    compounds: listCompoundReports(context, range),
    measurements: MEASUREMENT_TYPES.map((type) => ({
      type,
      ...getBiometricChart(context, { type, ...range }),
    })).filter(({ entryCount }) => entryCount > 0),
    doseChanges: getDoseChanges(context, range),
    ...loadLabData(context, range),
    annotatedBiometrics: selectBiometricsByDate(context.db, range).filter(({ text }) => text),
  };
}

export function findEarliestRecordDate({ db }: ServiceContext): LocalDate | null {
  return selectEarliestDate(db);
}

export async function shareReport(context: ServiceContext, request: ReportRequest): Promise<void> {
  await yieldToEventLoop();
  const { startDate, endDate } = request.range;
  const localeSettings = context.locale.getSettings();
  const html = renderReport(loadReportData(context, request.range), {
    ...request,
    today: toLocalDate(context.clock.getNow()),
    formatter: createFormatter(localeSettings),
    preferences: getPreferences(context),
    pageMarginPoints: PAGE_MARGIN_POINTS,
  });
  // No locale API gives the paper size; Letter is used where pounds are.
  const paperSize = localeSettings.usesPounds ? 'letter' : 'a4';
  await context.shareSheet.shareFile({
    name: `vialnote-report-${startDate}-to-${endDate}.pdf`,
    mimeType: 'application/pdf',
    content: await context.pdfPrinter.printToPdf(html, paperSize),
  });
}

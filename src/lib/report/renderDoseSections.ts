import { listDoseRuns, type CompoundReport, type ReportData } from '@/domain/report/report';

import { describeSchedule } from '../describeSchedule';
import { formatFullDate } from '../formatFullDate';
import { formatCount } from '../formatText';
import { markup, renderFootnote, renderTable, type MarkupContent } from './markup';
import type { ReportOptions } from './reportOptions';

/** Logs from before any schedule, as imported history is, then each version of the schedule. */
function listProtocolRows(report: CompoundReport, options: ReportOptions): MarkupContent[][] {
  const { compound, versions, logs } = report;
  const { formatter, preferences, today } = options;
  const scheduleStartDate = versions[0]?.effectiveDate;
  const unscheduledLogs = logs.filter(
    ({ localDate }) => scheduleStartDate === undefined || localDate < scheduleStartDate,
  );
  const textOptions = { today, formatter, defaultSlotTimes: preferences.slotTimes };
  const versionRows = versions.map((version) => [
    formatFullDate(version.effectiveDate),
    version.isPaused ? '' : formatter.formatAmount(version.doseMicros, compound.unit),
    version.isPaused ? 'Paused' : describeSchedule(version, textOptions),
  ]);
  const rows = [
    ...listDoseRuns(unscheduledLogs).map(({ startDate, endDate, amountMicros, doseCount }) => [
      formatFullDate(startDate),
      formatter.formatAmount(amountMicros, compound.unit),
      `No schedule. ${formatCount(doseCount, 'dose')} logged${endDate > startDate ? ` to ${formatFullDate(endDate)}` : ''}`,
    ]),
    // Counting from a late dose saves a version that reads like the one before it.
    ...versionRows.filter(([, dose, schedule], index) => {
      const previousRow = versionRows[index - 1];
      return dose !== previousRow?.[1] || schedule !== previousRow?.[2];
    }),
  ];
  const name = markup`<b>${compound.name}</b> <span class="muted">${compound.route}</span>`;
  return rows.map((cells, index) => [index === 0 && name, ...cells]);
}

export function renderProtocol({ compounds }: ReportData, options: ReportOptions): MarkupContent {
  const rowGroups = compounds
    .map((report) => listProtocolRows(report, options))
    .filter((rows) => rows.length > 0);
  if (rowGroups.length === 0) return null;
  const columns = [
    { title: 'Compound', widthPercent: 30 },
    { title: 'From', widthPercent: 14 },
    { title: 'Dose', widthPercent: 13 },
    { title: 'Schedule', widthPercent: 43 },
  ];
  return renderTable(columns, rowGroups);
}

function renderPercent(percent: number | null): MarkupContent {
  if (percent === null) return markup`<span class="muted">Nothing scheduled</span>`;
  return markup`<span class="bar"><span style="width:${percent}%"></span></span><b>${percent}%</b>`;
}

export function renderAdherence({ compounds }: ReportData, { formatter }: ReportOptions) {
  const rowGroups = compounds
    .filter(({ adherence, unscheduledCount }) => adherence.totalCount + unscheduledCount > 0)
    .map(({ compound, adherence, unscheduledCount }) => {
      const { percent, takenCount, skippedCount, missedCount } = adherence;
      const counts = [takenCount, skippedCount, missedCount, unscheduledCount];
      const countCells = counts.map((count) => formatter.formatNumber(count));
      return [[markup`<b>${compound.name}</b>`, renderPercent(percent), ...countCells]];
    });
  if (rowGroups.length === 0) return null;
  const columns = [
    { title: 'Compound', widthPercent: 30 },
    { title: 'Scheduled doses taken', widthPercent: 28 },
    ...['Taken', 'Skipped', 'Missed', 'Other'].map((title) => ({
      title,
      widthPercent: 10.5,
      isNumeric: true,
    })),
  ];
  return [
    renderTable(columns, rowGroups),
    renderFootnote(
      'Missed: scheduled and not logged. Other: taken outside a schedule. Not counted: days before a schedule was entered or imported, and days when a lapsed subscription stopped its tracking.',
    ),
  ];
}

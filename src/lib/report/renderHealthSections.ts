import { getTimeAxis } from '@/domain/charts/chartPeriod';
import { compareText } from '@/domain/compareText';
import type { LabResult } from '@/domain/labs/labReport';
import type { LabDraw, MarkerReport, MeasurementReport, ReportData } from '@/domain/report/report';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { toInstant } from '@/domain/time/wallClock';

import type { ChartMarker } from '../charts/buildChartGeometry';
import {
  BIOMETRIC_LABELS,
  formatBiometric,
  formatBiometricChange,
  formatBiometricValues,
} from '../formatBiometric';
import { formatFullDate } from '../formatFullDate';
import { formatElapsedTime, formatLabResult, LAB_FLAG_LABELS } from '../formatLab';
import { formatCount, joinDetails } from '../formatText';
import { markup, renderFootnote, renderTable, type Markup, type MarkupContent } from './markup';
import { renderChart } from './renderChart';
import type { ReportOptions } from './reportOptions';

function renderFigure(title: string, summary: string, chart: Markup): Markup {
  return markup`<figure><figcaption><h3>${title}</h3><span class="muted">${summary}</span></figcaption>${chart}</figure>`;
}

function renderMeasurement(
  { type, unit, points, entryCount }: MeasurementReport,
  markers: ChartMarker[],
  { formatter, range }: ReportOptions,
): Markup {
  const firstValues = points[0]?.values ?? [];
  const lastValues = points.at(-1)?.values ?? [];
  const changes = lastValues.map((value, index) => value - (firstValues[index] ?? value));
  const summary = joinDetails(
    entryCount > 1 && `First ${formatBiometricValues(firstValues, unit, formatter)}`,
    `Latest ${formatBiometricValues(lastValues, unit, formatter)}`,
    entryCount > 1 && `Change ${formatBiometricChange(changes, unit, formatter)}`,
    formatCount(entryCount, 'reading'),
    lastValues.length > 1 && 'Solid: systolic, dashed: diastolic',
  );
  const chart = renderChart({
    points,
    markers,
    ...getTimeAxis(range.startDate, range.endDate),
    formatValue: (value) => formatter.formatNumber(value, 1),
    width: 680,
    height: 165,
  });
  return renderFigure(`${BIOMETRIC_LABELS[type]} (${unit})`, summary, chart);
}

export function renderCharts(data: ReportData, options: ReportOptions): MarkupContent {
  if (data.measurements.length === 0) return null;
  // The markers name a compound and its doses, which the user may have left out on purpose.
  const compound = options.sections.includes('protocol') ? data.doseChanges.compound : null;
  const markers = data.doseChanges.changes.flatMap(({ date, doseMicros }) =>
    compound
      ? {
          timeMs: toInstant(date, '12:00').getTime(),
          label: options.formatter.formatAmount(doseMicros, compound.unit),
        }
      : [],
  );
  return [
    data.measurements.map((measurement) => renderMeasurement(measurement, markers, options)),
    markers.length > 0 &&
      renderFootnote(`Vertical lines mark the dose changes of ${compound?.name}.`),
  ];
}

const isFlagged = ({ flag }: LabResult) => flag === 'low' || flag === 'high';

function toLabRow(result: LabResult, markerName: string | false): MarkupContent[] {
  const className = isFlagged(result) ? result.flag : '';
  return [
    markup`<b>${markerName}</b>`,
    formatFullDate(result.date),
    markup`<span class="${className}">${formatLabResult(result)}</span>`,
    markup`<span class="user-text">${result.rangeText}</span>`,
    result.flag !== 'unknown' &&
      markup`<span class="${className || 'muted'}">${LAB_FLAG_LABELS[result.flag]}</span>`,
  ];
}

/** A chart for each marker that was flagged in the period and has more than one result. */
function renderMarkerTrends(markers: MarkerReport[], { formatter }: ReportOptions): Markup[] {
  const figures = markers
    .filter(({ results }) => results.some(isFlagged))
    .flatMap(({ displayName, trends }) =>
      trends
        .filter(({ points }) => points.length > 1)
        .map(({ unit, points }) => {
          const formatValue = (value: number) =>
            formatter.formatNumber(Number(value.toPrecision(4)));
          const chart = renderChart({
            points,
            formatValue,
            minSpanRatio: 0.2,
            width: 320,
            height: 130,
          });
          return renderFigure(displayName, unit, chart);
        }),
    );
  return splitIntoChunks(figures, 2).map((pair) => markup`<div class="pair">${pair}</div>`);
}

/** The laboratory and the preceding doses, which tell a trough from a peak. */
function renderDraws(draws: LabDraw[], { formatter, sections }: ReportOptions): MarkupContent[] {
  return draws.map(({ date, labName, precedingDoses }) => {
    const doses = (sections.includes('protocol') ? precedingDoses : []).map(
      ({ elapsedMs, compoundName, amountMicros, unit }) =>
        `${formatElapsedTime(elapsedMs)} after ${compoundName} ${formatter.formatAmount(amountMicros, unit)}`,
    );
    const details = joinDetails(labName, ...doses);
    return details !== '' && markup`<p class="draw"><b>${formatFullDate(date)}</b> ${details}</p>`;
  });
}

export function renderLabs(
  { markers, labDraws }: ReportData,
  options: ReportOptions,
): MarkupContent {
  if (markers.length === 0) return null;
  const columns = [
    { title: 'Marker', widthPercent: 30 },
    { title: 'Collected', widthPercent: 14 },
    { title: 'Result', widthPercent: 22 },
    { title: 'Reference range', widthPercent: 24 },
    { title: 'Flag', widthPercent: 10 },
  ];
  const rowGroups = markers.map(({ displayName, results }) =>
    results.map((result, index) => toLabRow(result, index === 0 && displayName)),
  );
  return [
    renderTable(columns, rowGroups),
    renderFootnote('Each range is the one on that lab report, and each flag is computed from it.'),
    renderDraws(labDraws, options),
    options.sections.includes('charts') && renderMarkerTrends(markers, options),
  ];
}

export function renderNotes(data: ReportData, { formatter, preferences }: ReportOptions) {
  const doseNotes = data.compounds.flatMap(({ compound, logs }) =>
    logs
      .filter(({ note }) => note)
      .map(({ takenAt, localDate, status, amountMicros, unit, note }) => ({
        instant: takenAt,
        localDate,
        subject: joinDetails(
          compound.name,
          status === 'skipped' ? 'Skipped' : formatter.formatAmount(amountMicros, unit),
        ),
        text: note,
      })),
  );
  const biometricNotes = data.annotatedBiometrics.map((biometric) => ({
    instant: biometric.recordedAt,
    localDate: biometric.localDate,
    subject:
      biometric.type !== 'note' &&
      joinDetails(
        BIOMETRIC_LABELS[biometric.type],
        formatBiometric(biometric, preferences, formatter),
      ),
    text: biometric.text,
  }));
  const rowGroups = [...doseNotes, ...biometricNotes]
    .sort((left, right) => compareText(left.instant, right.instant))
    .map(({ localDate, subject, text }) => [
      [
        formatFullDate(localDate),
        [
          markup`<span class="user-text">${text}</span>`,
          subject && markup` <span class="muted">(${subject})</span>`,
        ],
      ],
    ]);
  if (rowGroups.length === 0) return null;
  const columns = [
    { title: 'Date', widthPercent: 14 },
    { title: 'Note', widthPercent: 86 },
  ];
  return renderTable(columns, rowGroups);
}

import { REPORT_SECTIONS, type ReportData, type ReportSection } from '@/domain/report/report';

import { formatFullDate } from '../formatFullDate';
import { joinDetails } from '../formatText';
import { markup, type MarkupContent } from './markup';
import { renderAdherence, renderProtocol } from './renderDoseSections';
import { renderCharts, renderLabs, renderNotes } from './renderHealthSections';
import { REPORT_SECTION_TITLES, type ReportOptions } from './reportOptions';
import { REPORT_STYLES } from './reportStyles';

/** Each returns null when the period holds nothing for it. */
const SECTION_RENDERERS: Record<
  ReportSection,
  (data: ReportData, options: ReportOptions) => MarkupContent
> = {
  protocol: renderProtocol,
  adherence: renderAdherence,
  charts: renderCharts,
  labs: renderLabs,
  notes: renderNotes,
};

/** A self-contained HTML document. Its content security policy forbids scripts and requests. */
export function renderReport(data: ReportData, options: ReportOptions): string {
  const { range, personName, today, pageMarginPoints } = options;
  const period = `${formatFullDate(range.startDate)} to ${formatFullDate(range.endDate)}`;
  const sections = REPORT_SECTIONS.filter((section) => options.sections.includes(section)).map(
    (section) => {
      const content =
        SECTION_RENDERERS[section](data, options) ??
        markup`<p class="muted">Nothing was recorded in this period.</p>`;
      return markup`<section><h2>${REPORT_SECTION_TITLES[section]}</h2>${content}</section>`;
    },
  );
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Vialnote report</title>
<style>@page { margin: ${pageMarginPoints}pt; }${{ source: REPORT_STYLES }}</style>
</head>
<body>
<header>
<div><h1>Medication and health log</h1><p class="subtitle">${joinDetails(personName.trim(), period)}</p></div>
<p class="origin"><b>Vialnote</b><br>Created ${formatFullDate(today)}</p>
</header>
${sections}
<footer>Self-recorded in Vialnote, a logging tool. This report is not medical advice, and nobody has verified its entries.</footer>
</body>
</html>`.source;
}

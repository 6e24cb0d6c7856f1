import { EMPTY_LAB_ROW } from '@/domain/labs/labReportRules';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import type { ServiceContext } from '@/services/context';
import { createLabReport } from '@/services/labs.service';

import type { SampleProfile } from './loadSampleData';

interface SampleReport {
  daysAgo: number;
  time: string | null;
  labName: string;
  rows: [name: string, valueText: string, unit: string, rangeText: string][];
}

/** The second report uses other names, units and ranges, as a lab in another country would. */
const REPORTS: SampleReport[] = [
  {
    daysAgo: 336,
    time: null,
    labName: 'Northside Lab',
    rows: [
      ['HEMATOCRIT', '43.4', '%', '38.5-50.0'],
      ['TESTOSTERONE, TOTAL, MS', '238', 'ng/dL', '250-1100'],
      ['HEMOGLOBIN A1c', '5.9', '%', '<5.7'],
      ['ESTRADIOL', '<15', 'pg/mL', '< OR = 39'],
      ['Vitamin D', '19', 'ng/mL', '30-100'],
    ],
  },
  {
    daysAgo: 262,
    time: '09:10',
    labName: 'Harbour Clinic',
    rows: [
      ['Haematocrit', '0.45', 'L/L', '0.385-0.500'],
      ['Serum testosterone level', '17.3', 'nmol/L', '8.6-29.0'],
      ['HbA1c', '39', 'mmol/mol', '20-41'],
      ['Vitamin D', '55', 'nmol/L', '50-200'],
    ],
  },
  {
    daysAgo: 131,
    time: '07:45',
    labName: 'Northside Lab',
    rows: [
      ['HEMATOCRIT', '48.1', '%', '38.5-50.0'],
      ['TESTOSTERONE, TOTAL, MS', '598', 'ng/dL', '250-1100'],
      ['HEMOGLOBIN A1c', '5.6', '%', '<5.7'],
      ['ESTRADIOL', '27', 'pg/mL', '< OR = 39'],
      ['LDL-CHOLESTEROL', '112', 'mg/dL', '<100'],
    ],
  },
  {
    daysAgo: 8,
    time: '08:20',
    labName: 'Northside Lab',
    rows: [
      ['HEMATOCRIT', '51.8', '%', '38.5-50.0'],
      ['TESTOSTERONE, TOTAL, MS', '642', 'ng/dL', '250-1100'],
      ['HEMOGLOBIN A1c', '5.3', '%', '<5.7'],
      ['Vitamin D', '24', 'ng/mL', '30-100'],
      ['C-REACTIVE PROTEIN', '<0.5', 'mg/L', '<8.0'],
      ['ESTRADIOL', '31', 'pg/mL', '< OR = 39'],
      ['LDL-CHOLESTEROL', '94', 'mg/dL', '<100'],
      ['Protein, urine', 'negative', '', ''],
    ],
  },
];

/** Adds four reports from the past year to `stack`, the profile that has the paid tier. */
export function addSampleLabs(context: ServiceContext, profile: SampleProfile): void {
  if (profile !== 'stack') return;
  const today = toLocalDate(context.clock.getNow());
  for (const { daysAgo, rows, ...report } of REPORTS) {
    createLabReport(context, {
      ...report,
      date: addDays(today, -daysAgo),
      decimalSeparator: '.',
      rows: rows.map(([name, valueText, unit, rangeText]) => ({
        ...EMPTY_LAB_ROW,
        name,
        valueText,
        unit,
        rangeText,
      })),
    });
  }
}

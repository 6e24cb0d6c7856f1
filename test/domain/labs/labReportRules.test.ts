import {
  createLabReportFormSchema,
  EMPTY_LAB_ROW,
  type LabReportFormValues,
  type LabRowValues,
} from '@/domain/labs/labReportRules';

function buildRow(overrides: Partial<LabRowValues> = {}): LabRowValues {
  return { ...EMPTY_LAB_ROW, name: 'WBC', valueText: '6', ...overrides };
}

function parseForm(overrides: Partial<LabReportFormValues>) {
  const values = { date: '2027-01-04', time: null, labName: '', decimalSeparator: null };
  return createLabReportFormSchema('2027-01-04', '.').safeParse({
    ...values,
    rows: [buildRow()],
    ...overrides,
  });
}

it('drops blank rows', () => {
  expect(parseForm({ rows: [EMPTY_LAB_ROW, buildRow()] }).data?.rows).toEqual([buildRow()]);
});

it.each<[string, Partial<LabReportFormValues>]>([
  ['date', { date: null }],
  ['date', { date: '2027-01-05' }],
  ['rows', { rows: [EMPTY_LAB_ROW] }],
  ['rows.0.name', { rows: [buildRow({ name: ' ' })] }],
  ['rows.0.valueText', { rows: [buildRow({ valueText: '' })] }],
  ['rows.0.valueText', { rows: [buildRow({ valueText: '5..3' })] }],
  ['rows.0.rangeText', { rows: [buildRow({ rangeText: '50-10' })] }],
  ['decimalSeparator', { rows: [buildRow({ valueText: '6,200' })] }],
])('reports an error at %s for %j', (expectedPath, overrides) => {
  expect(parseForm(overrides).error?.issues.map(({ path }) => path.join('.'))).toEqual([
    expectedPath,
  ]);
});

it('takes the decimal separator from the other rows', () => {
  const rows = [buildRow({ valueText: '6,200' }), buildRow({ rangeText: '3,9-5,6' })];
  expect(parseForm({ rows }).data?.decimalSeparator).toBe(',');
});

it('prefers the decimal separator that the user chose', () => {
  const rows = [buildRow({ valueText: '6,200' }), buildRow({ valueText: '13.4' })];
  expect(parseForm({ rows, decimalSeparator: ',' }).data?.decimalSeparator).toBe(',');
});

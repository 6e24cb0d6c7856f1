import { setColumnField, type Layout } from '@/domain/import/importFields';
import { recognizeLayout } from '@/domain/import/recognizeLayout';

import { DOSE_HEADER, joinLines, readFile } from '../../support/importFile';

const toLocalInstant = (localTime: string) => new Date(localTime).toISOString();

describe('Shotsy', () => {
  const HEADER =
    'Date,Avg Level (mg),Shot,Time,Site,Pain Level,Taken,Shot Notes,Recorded Weight (lbs),Protein (g),Day Notes';

  it('splits a day into a dose, a weight and a note', () => {
    const row = '2027-01-04,2.1,BPC-157 0.25mg,19:00,Left Thigh,1,Yes,Stung,201.4,90,Tired';
    expect(readFile(joinLines(HEADER, row)).records).toMatchObject([
      {
        compound: 'BPC-157',
        amountMicros: 250_000,
        takenAt: toLocalInstant('2027-01-04T19:00'),
        note: 'Stung',
      },
      {
        content: { type: 'weight', value: 201.4, unit: 'lb', text: null },
        recordedAt: toLocalInstant('2027-01-04T12:00'),
      },
      { content: { type: 'note', text: 'Tired' } },
    ]);
  });

  it("adds the symptom scores to the day's note", () => {
    const text = joinLines(
      `${HEADER},Nausea,Heartburn,Food Noise`,
      '2027-01-04,,,,,,,,,,Tired,4,0,2',
    );
    expect(readFile(text).records).toMatchObject([
      { content: { type: 'note', text: 'Tired\nNausea: 4, Food Noise: 2' } },
    ]);
  });

  it('reads Taken = No as skipped', () => {
    const row = '2027-01-04,,Vitamin B12 1000 mcg,19:00,,,No,,,,';
    expect(readFile(joinLines(HEADER, row)).records).toMatchObject([
      { compound: 'Vitamin B12', unit: 'mcg', status: 'skipped' },
    ]);
  });

  it('keeps the weight of a day whose shot is invalid', () => {
    expect(readFile(joinLines(HEADER, '2027-01-04,,Tirzepatide,19:00,,,,,200,,'))).toMatchObject({
      records: [{ kind: 'biometric' }],
      rejectedRows: [{ reason: expect.stringContaining('has no amount') }],
    });
  });
});

describe('MedTimer', () => {
  const HEADER =
    'Erinnert;Name;Dosierung;Genommen;Tags;Intervall;Notizen;Erinnert (ISO 8601);Genommen (ISO 8601)';
  const buildRow = (note: string, takenAt: string, amount = '10mg') =>
    `04.01.27 09:00;A;${amount};04.01.27 09:02;;;${note};2027-01-04T08:00:00Z;${takenAt}`;

  it('reads translated headers, and an unquoted note with semicolons and line breaks', () => {
    const text = joinLines(HEADER, buildRow('one; two\nthree', '2027-01-04T08:02:00Z'));
    expect(readFile(text).records).toMatchObject([
      { compound: 'A', takenAt: '2027-01-04T08:02:00.000Z', note: 'one; two\nthree' },
    ]);
  });

  it('reads a reminder that was not taken as skipped', () => {
    expect(readFile(joinLines(HEADER, buildRow('', ''))).records).toMatchObject([
      { takenAt: '2027-01-04T08:00:00.000Z', status: 'skipped' },
    ]);
  });

  it('rejects a dosage in pills', () => {
    const { rejectedRows } = readFile(joinLines(HEADER, buildRow('', '', '1 pill')));
    expect(rejectedRows[0]?.reason).toContain('“pill”');
  });

  it('reads the medicine list as compounds without a schedule', () => {
    expect(readFile(joinLines('Medicine;Dosage;Time', 'A;10mg;08:00')).records).toMatchObject([
      { kind: 'protocol', compound: 'A', defaultDoseMicros: 10_000_000, schedule: null },
    ]);
  });
});

describe('devices and own sheets', () => {
  it.each([
    [
      'Date,"Fat mass (kg)","Weight (kg)",Comments',
      '"2027-01-14 07:12:00",20.1,82.4,Home',
      { type: 'weight', value: 82.4, unit: 'kg', text: 'Home' },
    ],
    [
      'Time of Measurement,Fat-free Body Weight(lb),Weight(lb)',
      '2027.01.14 06:41:10,140,181',
      { type: 'weight', value: 181, unit: 'lb' },
    ],
    ['Date;Weight (kg)', '14.01.2027;69,6', { type: 'weight', value: 69.6, unit: 'kg' }],
    [
      'Date,Time,Pulse (bpm),Systolic (mmHg),Diastolic (mmHg)',
      '"Jan 14, 2027",6:10 AM,60,121,78',
      { type: 'bp', systolic: 121, diastolic: 78 },
    ],
    ['Date,BP', '2027-01-14,121 / 78', { type: 'bp', systolic: 121, diastolic: 78 }],
    [
      '#,Date and Time,BGValue [mg/dL],Meal Marker,Medication,Location',
      '1,1/14/2027 6:50:04 AM,96,Fasting,Metformin,Home',
      { type: 'glucose', value: 96, unit: 'mg/dL' },
    ],
    [
      'Datum und Zeit;BZ-Wert[mmol/L]',
      '14.01.2027 06:50:04;5,4',
      { type: 'glucose', value: 5.4, unit: 'mmol/L' },
    ],
    ['Date,Type,SYS,DIA', '2027-01-14,Left arm,121,78', { systolic: 121, diastolic: 78 }],
    ['type,recorded_at,value1,value2', 'BP,2027-01-14,121,78', { systolic: 121, diastolic: 78 }],
  ])('reads %s', (header, row, content) => {
    expect(readFile(joinLines(header, row)).records).toMatchObject([
      { content, localDate: '2027-01-14' },
    ]);
  });

  it('takes no unit from a concentration in a header', () => {
    const text = joinLines('Date,Name,Dose (mg/mL)', '2027-01-14,A,2');
    expect(readFile(text).ambiguities).toMatchObject([{ topic: 'doseUnit' }]);
  });

  it('reads a Time column that holds whole dates', () => {
    const text = joinLines('Medication,Dose,Time', 'A,2 mg,2027-01-14 08:00');
    expect(readFile(text).records).toMatchObject([{ kind: 'dose', localDate: '2027-01-14' }]);
  });

  it('reports a row with a pulse only', () => {
    const text = joinLines('Date,Heart rate,Systolic,Diastolic', '2027-01-05 07:10:00,61,,');
    expect(readFile(text).rejectedRows).toEqual([
      { lineNumber: 2, reason: 'This row has no blood pressure.' },
    ]);
  });

  it.each([
    ['Date,Weight', 'weightUnit', 'lb', { content: { unit: 'lb' } }],
    ['Date,Glucose', 'glucoseUnit', 'mg/dL', { content: { unit: 'mg/dL' } }],
    ['Date,Dose (mg)', 'compoundName', 'A', { compound: 'A' }],
  ])('asks for what %s does not say', (header, topic, answer, expectedRecord) => {
    const text = joinLines(header, '2027-01-14,90');
    expect(readFile(text).ambiguities).toMatchObject([{ topic }]);
    expect(readFile(text, { [topic]: answer }).records).toMatchObject([expectedRecord]);
  });

  it.each([
    ['A,2027-01-04,1,,taken', 'The unit is missing.'],
    ['A,2027-01-04,1 mcg,mg,taken', 'does not agree with the unit'],
    ['A,2027-01-04,1,mg,planned', 'is not taken or skipped'],
    [',2027-01-04,1,mg,taken', 'The compound is missing.'],
    [`${'A'.repeat(61)},2027-01-04,1,mg,taken`, 'longer than 60 characters'],
  ])('rejects the dose %s', (row, expectedText) => {
    expect(readFile(joinLines(DOSE_HEADER, row)).rejectedRows[0]?.reason).toContain(expectedText);
  });
});

describe('labs', () => {
  it('keeps printed text and computes the flag', () => {
    const text = joinLines(
      'Collected,Name,Result,Units,Reference Range,Flag,Status',
      '2027-01-04,"Estradiol, serum",<15,pg/mL,< OR = 39,H,Final',
      '2027-01-04,Protein,negative,,,,Final',
    );
    expect(readFile(text).records).toMatchObject([
      { result: { valueText: '<15', comparator: '<', printedFlag: 'H', flag: 'normal' } },
      { result: { value: null, flag: 'unknown' }, report: { collectedAt: null } },
    ]);
  });

  it('reads a range from two columns', () => {
    const text = joinLines('date;marker;value;ref_low;ref_high', '2027-01-04;A;5,8;3,9;5,6');
    expect(readFile(text).records).toMatchObject([
      { result: { value: 5.8, refLow: 3.9, refHigh: 5.6, flag: 'high' } },
    ]);
  });

  it('asks about a value that can be read two ways', () => {
    const text = joinLines('date;marker;value', '2027-01-04;A;5,700');
    expect(readFile(text).ambiguities).toMatchObject([{ topic: 'decimalSeparator' }]);
  });

  it('rejects a spreadsheet error', () => {
    const text = joinLines('date,marker,value', '2027-01-04,A,#DIV/0!');
    expect(readFile(text).rejectedRows[0]?.reason).toContain('spreadsheet error');
  });
});

describe('protocol', () => {
  const HEADER = 'compound,dose,unit,type,start_date,slots,weekdays,every_n';

  it('reads a time of day for each weekday', () => {
    const row = 'A,1,mg,Weekdays,2027-01-04,morning,"Monday (morning), Thu (night)",';
    expect(readFile(joinLines(HEADER, row)).records).toMatchObject([
      {
        schedule: {
          effectiveDate: '2027-01-04',
          definition: { weekdays: [1, 4], slotsByWeekday: { 1: ['morning'], 4: ['night'] } },
        },
      },
    ]);
  });

  it.each([
    ['A,1,mg,everyN,2027-01-04,morning,,3.5', 'Interval in days: Enter whole days'],
    ['A,1,mg,everyN,2027-01-04,morning,,999999', 'from 1 to 365'],
    ['A,1,mg,everyN,2027-01-04,morning,,2 weeks', 'not a number of days'],
    ['A,1,mg,weekdays,2027-01-04,morning,Mon-Fri,', 'must name each day'],
    ['A,1,mg,daily,2027-01-04,,,', 'Choose at least one time of day'],
    ['A,1,mg,daily,,morning,,', 'The start date is missing'],
  ])('rejects %s', (row, expectedText) => {
    expect(readFile(joinLines(HEADER, row)).rejectedRows[0]?.reason).toContain(expectedText);
  });
});

describe('unknown headers', () => {
  it('are not recognized', () => {
    expect(recognizeLayout(['Päivä', 'Paino'])).toBeNull();
  });

  it('give each field one column and each column one field', () => {
    const layout: Layout = {
      kind: 'biometric',
      columns: { date: 0, weight: 1 },
      symptomColumns: [],
    };
    expect(setColumnField(layout, 0, 'weight').columns).toEqual({ weight: 0 });
  });

  it('allow several symptom columns', () => {
    const layout: Layout = { kind: 'biometric', columns: { date: 0 }, symptomColumns: [1] };
    expect(setColumnField(layout, 2, 'symptom').symptomColumns).toEqual([1, 2]);
  });
});

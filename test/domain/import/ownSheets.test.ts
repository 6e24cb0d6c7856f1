import { joinLines, readFile } from '../../support/importFile';

describe('a hand-typed dose log', () => {
  const readDoses = (header: string, ...cells: string[]) =>
    readFile(
      joinLines(`Date,Compound,Dose (mg),${header}`, ...cells.map((text) => `2027-01-04,${text}`)),
    );

  it('reads a Skipped column', () => {
    expect(readDoses('Skipped', 'A,1,yes', 'B,1,').records).toMatchObject([
      { status: 'skipped' },
      { status: 'taken' },
    ]);
  });

  it.each([
    ['✓', 'taken'],
    ['✔️', 'taken'],
    ['❌', 'skipped'],
  ])('reads %s as %s', (cell, status) => {
    expect(readDoses('Done?', `A,1,${cell}`).records).toMatchObject([{ status }]);
  });

  it.each(['', 'FALSE', '?'])('logs no dose whose box holds "%s"', (cell) => {
    expect(readDoses('Done', 'A,1,TRUE', `B,1,${cell}`)).toMatchObject({
      records: [{ compound: 'A' }],
      rejectedRows: [{ lineNumber: 3 }],
    });
  });

  it('reads an empty status as taken', () => {
    expect(readDoses('Status', 'A,1,', 'B,1,skipped').records[0]).toMatchObject({
      status: 'taken',
    });
  });

  it('ignores a Units column of syringe marks', () => {
    expect(readDoses('Units', 'A,2.5,25').records).toMatchObject([
      { amountMicros: 2_500_000, unit: 'mg' },
    ]);
  });

  it('keeps the note of a day without a dose', () => {
    expect(readDoses('Weight (lb),Notes', ',,200,Felt sick').records).toMatchObject([
      { content: { type: 'weight' } },
      { content: { type: 'note', text: 'Felt sick' } },
    ]);
  });
});

describe('a weight in stones', () => {
  const readWeight = (cell: string) => readFile(joinLines('Date,Weight', `2027-01-04,${cell}`));

  it.each([
    ['15st 4lb', 214],
    ['15 st 1.5', 211.5],
    ['15 stone', 210],
  ])('reads %s as %d lb', (cell, value) => {
    expect(readWeight(cell).records).toMatchObject([{ content: { value, unit: 'lb' } }]);
  });

  it.each(['15.4 st', '15st 14lb'])('rejects %s', (cell) => {
    expect(readWeight(cell).rejectedRows).toHaveLength(1);
  });
});

describe('a scale that several people share', () => {
  const TEXT = joinLines(
    'Time,Family Members,WEIGHT (kg)',
    '2027-01-04 07:12,Me,82.4',
    '2027-01-04 07:15,Guest,61.1',
  );

  it('asks whose rows to import', () => {
    expect(readFile(TEXT)).toMatchObject({
      records: [],
      ambiguities: [{ topic: 'personName', choices: [{ value: 'Me' }, { value: 'Guest' }] }],
    });
  });

  it("leaves out the other people's rows", () => {
    expect(readFile(TEXT, { personName: 'Me' })).toMatchObject({
      records: [{ content: { value: 82.4 } }],
      rejectedRows: [{ lineNumber: 3, reason: 'This row is not for Me.' }],
    });
  });
});

describe('other devices', () => {
  it('takes the date of a reading from the heading row above it', () => {
    const text = joinLines(
      'Time,Weight,BMI,',
      '" Jan 5, 2027",',
      '7:12 AM,82.4 kg,25.1,',
      '" Jan 4, 2027",',
      '7:02 AM,82.7 kg,25.1,',
    );
    expect(readFile(text).records).toMatchObject([
      { localDate: '2027-01-05', content: { value: 82.4 } },
      { localDate: '2027-01-04', content: { value: 82.7 } },
    ]);
  });

  it.each([
    ['Date;Result;Unit;Before meal', '2027-01-04;5.4;mmol/l;X'],
    ['Item Type,Date and Time,Value,Unit', 'Blood Sugar Reading,2027-01-04,5.4,mmol/L'],
    ['Device Timestamp,Record Type,Historic Glucose mmol/L', '2027-01-04,0,5.4'],
  ])('reads glucose from %s', (header, row) => {
    expect(readFile(joinLines(header, row)).records).toMatchObject([
      { content: { type: 'glucose', value: 5.4, unit: 'mmol/L' } },
    ]);
  });
});

describe('a lab grid', () => {
  it.each([
    [
      'date',
      [
        'Marker,Unit,2026-03-14,2026-09-14',
        'Estradiol,pg/mL,22,31',
        'Glucose,mg/dL,,92',
        'TSH,,-,',
      ],
    ],
    [
      'marker',
      [
        'Date,Estradiol (pg/mL),Glucose (mg/dL),TSH,Notes',
        '2026-03-14,22,,-,Fasted',
        '2026-09-14,31,92,,',
      ],
    ],
  ])('with a column per %s gives a result per filled cell', (_name, lines) => {
    const buildResult = (date: string, name: string, value: number, unit: string) => ({
      report: { date },
      result: { name, value, unit },
    });
    expect(readFile(joinLines('My labs', ...lines))).toMatchObject({
      records: [
        buildResult('2026-03-14', 'Estradiol', 22, 'pg/mL'),
        buildResult('2026-09-14', 'Estradiol', 31, 'pg/mL'),
        buildResult('2026-09-14', 'Glucose', 92, 'mg/dL'),
      ],
      rejectedRows: [],
    });
  });

  it('is not a diary with one lab column', () => {
    const text = joinLines('Date,Glucose (mg/dL),HbA1c (%)', '2027-01-04,92,5.3');
    expect(readFile(text).records).toMatchObject([{ kind: 'biometric' }]);
  });
});

describe('a hand-typed protocol', () => {
  const TEXT = joinLines('Compound,Dose,Frequency,Start date', 'A,0.5 mg,Weekly,2027-01-05');

  it('asks for the time of day', () => {
    expect(readFile(TEXT).ambiguities).toMatchObject([{ topic: 'slot' }]);
  });

  it("repeats Weekly on the start date's weekday", () => {
    expect(readFile(TEXT, { slot: 'night' }).records).toMatchObject([
      { schedule: { definition: { weekdays: [2], slots: ['night'] } } },
    ]);
  });
});

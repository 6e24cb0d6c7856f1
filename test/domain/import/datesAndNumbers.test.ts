import type { ImportAnswers } from '@/domain/import/ambiguity';
import type { DoseRecord } from '@/domain/import/importRecord';

import { joinLines, readFile } from '../../support/importFile';

const toLocalInstant = (localTime: string) => new Date(localTime).toISOString();

function readDates(dates: string[], answers?: ImportAnswers) {
  const rows = dates.map((date) => `"${date}",A,1`);
  const result = readFile(joinLines('Date,Compound,Dose (mg)', ...rows), answers);
  return { ...result, records: result.records as DoseRecord[] };
}

function readAmounts(amounts: string[], delimiter: string, answers?: ImportAnswers) {
  const rows = [
    ['Date', 'Compound', 'Dose (mcg)'],
    ...amounts.map((amount) => ['2027-01-04', 'A', `"${amount}"`]),
  ];
  const text = joinLines(...rows.map((cells) => cells.join(delimiter)));
  const result = readFile(text, answers);
  const values = (result.records as DoseRecord[]).map(({ amountMicros }) => amountMicros / 1e6);
  return { ...result, values };
}

describe('dates', () => {
  it.each([
    '2027-01-14 20:05:00',
    '2027-01-14T20:05',
    '2027/1/14 20:05',
    '2027.01.14 20:05:00',
    '14.01.2027 20.05',
    '14/01/27 20:05',
    '1/14/2027 8:05:00\u202fPM',
    '14-Jan-27 8:05 pm',
    '14. Januar 2027, 20:05',
    'Thursday, January 14th, 2027 at 8:05 p.m.',
    '46401.8368055556',
  ])('reads %s as local time', (text) => {
    expect(readDates([text]).records).toMatchObject([
      { takenAt: toLocalInstant('2027-01-14T20:05'), localDate: '2027-01-14' },
    ]);
  });

  it.each([
    ['2027-01-14T23:30:00+05:30', '2027-01-14T18:00:00.000Z', 330],
    ['2027-01-14 23:30 -0800', '2027-01-15T07:30:00.000Z', -480],
    ['2027-01-14 23:30 GMT+1', '2027-01-14T22:30:00.000Z', 60],
    ['2027-01-14 11:30 PM EST', '2027-01-15T04:30:00.000Z', -300],
    ['2027-07-14 23:30 America/New_York', '2027-07-15T03:30:00.000Z', -240],
    ['2027-03-14 02:30 America/New_York', '2027-03-14T07:30:00.000Z', -300],
    ['2027-03-14 03:30 America/New_York', '2027-03-14T07:30:00.000Z', -240],
  ])('keeps the date and the offset of %s', (text, takenAt, utcOffsetMinutes) => {
    expect(readDates([text]).records).toMatchObject([
      { takenAt, utcOffsetMinutes, localDate: text.slice(0, 10) },
    ]);
  });

  it('dates a UTC instant in the zone of the device', () => {
    const takenAt = toLocalInstant('2027-01-14T23:30');
    expect(readDates([takenAt]).records).toMatchObject([{ takenAt, localDate: '2027-01-14' }]);
  });

  it('places a date without a time at local noon', () => {
    expect(readDates(['2027-01-14']).records[0]?.takenAt).toBe(toLocalInstant('2027-01-14T12:00'));
  });

  it.each([
    ['Date,Time', '2027-01-14,12:10 AM', () => toLocalInstant('2027-01-14T00:10')],
    ['Date (UTC),Time (UTC)', '2027-01-14,19:00', () => '2027-01-14T19:00:00.000Z'],
    ['Date,Time,Timezone', '2027-01-14,19:00,Europe/Stockholm', () => '2027-01-14T18:00:00.000Z'],
  ])('combines the columns %s', (header, cells, getExpectedInstant) => {
    const { records } = readFile(joinLines(`${header},Weight (kg)`, `${cells},80`));
    expect(records).toMatchObject([{ recordedAt: getExpectedInstant() }]);
  });

  it.each(['20:00 Uhr', '2000', 'Evening', 'PM', '1/0/1900 20:00', '12/30/1899 8:00:00 PM'])(
    'reads the time cell %s',
    (text) => {
      const { records } = readFile(joinLines('Date,Time,Weight (kg)', `2027-01-14,${text},80`));
      expect(records).toMatchObject([{ recordedAt: toLocalInstant('2027-01-14T20:00') }]);
    },
  );

  it.each([
    ['2027-02-30', 'not a valid date'],
    ['2027-01-14 25:00', 'not a valid date'],
    ['27-01-14', 'not a valid date'],
    ['0027-01-14', 'not a valid date'],
    ['yesterday', 'not a valid date'],
    ['2027-01-14 08:00 CST', 'time zone “CST” is unknown'],
    ['2027-01-14 08:00 Mars/Olympus', 'is unknown'],
    ['', 'date is missing'],
  ])('rejects "%s"', (text, expectedText) => {
    expect(readDates([text]).rejectedRows).toEqual([
      { lineNumber: 2, reason: expect.stringContaining(expectedText) },
    ]);
  });
});

describe('day and month order', () => {
  it.each([
    [['03/02/2027', '13/02/2027'], '2027-02-03'],
    [['03/02/2027', '03/13/2027'], '2027-03-02'],
    [['03.02.2027', '03.13.2027'], '2027-03-02'],
    [['02/02/2027'], '2027-02-02'],
  ])('is decided by the whole of %j', (dates, expectedDate) => {
    expect(readDates(dates).records[0]?.localDate).toBe(expectedDate);
  });

  it.each([[['01/02/2027', '03/02/2027']], [['03.02.2027']], [['13/02/2027', '02/13/2027']]])(
    'is asked once for %j',
    (dates) => {
      expect(readDates(dates)).toMatchObject({
        records: [],
        rejectedRows: [],
        ambiguities: [{ topic: 'dateOrder', lineNumber: 2 }],
      });
    },
  );

  it('is day first for points in a semicolon-delimited file', () => {
    const { records } = readFile(joinLines('Date;Weight (kg)', '03.02.2027;69,6'));
    expect(records).toMatchObject([{ localDate: '2027-02-03' }]);
  });

  it('follows the answer', () => {
    const { records } = readDates(['01/02/2027'], { dateOrder: 'monthFirst' });
    expect(records[0]?.localDate).toBe('2027-01-02');
  });
});

describe('numbers', () => {
  it.each([
    [['.5', '0,25', '2,5', '2.5'], ';', [0.5, 0.25, 2.5, 2.5]],
    [['1,250', '0.5'], ',', [1250, 0.5]],
    [['1,250', '0,5'], ';', [1.25, 0.5]],
    [['1.250', '0,5'], ';', [1250, 0.5]],
    [['1.234,5', '1 234,5', "1'234.5"], ';', [1234.5, 1234.5, 1234.5]],
    [['1\u00a0234,5'], ';', [1234.5]],
    [['1.125'], ',', [1.125]],
    [['1,125'], ';', [1.125]],
    [['0,125'], ',', [0.125]],
  ])('reads %j delimited by "%s"', (amounts, delimiter, expectedValues) => {
    expect(readAmounts(amounts, delimiter).values).toEqual(expectedValues);
  });

  it.each([
    ['1,000', ','],
    ['1.000', ','],
    ['1,000', ';'],
    ['1.125', ';'],
    ['1.125', '\t'],
  ])('asks about %s delimited by "%s"', (amount, delimiter) => {
    expect(readAmounts([amount], delimiter)).toMatchObject({
      values: [],
      ambiguities: [{ topic: 'decimalSeparator' }],
    });
  });

  it('follows the answer', () => {
    expect(readAmounts(['1,000'], ';', { decimalSeparator: '.' }).values).toEqual([1000]);
  });

  it.each([
    ['0', 'must be above 0'],
    ['-1', 'must be above 0'],
    ['#N/A', 'is not a number'],
    ['about 2', 'is not a number'],
    ['1 2', 'is not a number'],
    ['1.2.3', 'is not a number'],
    ['1-2', 'is not one of'],
    ['10 units', 'is not one of'],
    ['0.1234567', 'more than 6 decimal places'],
    ['1e12', 'too large'],
  ])('rejects %s', (amount, expectedText) => {
    expect(readAmounts([amount], ',').rejectedRows[0]?.reason).toContain(expectedText);
  });
});

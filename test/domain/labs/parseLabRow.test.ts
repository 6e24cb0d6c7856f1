import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import { detectDecimalSeparator, listAmbiguousNumbers } from '@/domain/labs/labNumber';
import type { PrintedLabRow } from '@/domain/labs/labReport';
import { parseLabRow } from '@/domain/labs/parseLabRow';
import { listPrintedRanges } from '@/domain/labs/parseReferenceRange';

function parseRow(overrides: Partial<PrintedLabRow>, decimalSeparator: DecimalSeparator = '.') {
  const row = { name: 'Marker', valueText: '1', unit: '', rangeText: '' };
  return parseLabRow(
    { ...row, rangeIndex: null, printedFlag: null, ...overrides },
    decimalSeparator,
  );
}

describe('values', () => {
  it.each([
    ['642', '.', 642, null],
    ['07', '.', 7, null],
    ['.5', '.', 0.5, null],
    ['4,6', '.', 4.6, null],
    ['6,200', '.', 6200, null],
    ['6,200', ',', 6.2, null],
    ['210.000', ',', 210_000, null],
    ['2,40,000', '.', 240_000, null],
    ['1.234,5', '.', 1234.5, null],
    ['231\u202f000 /mm3', ',', 231_000, null],
    ['−2.5', '.', -2.5, null],
    ['51.8 H', '.', 51.8, null],
    ['3.1 L**', '.', 3.1, null],
    ['8,4 +', ',', 8.4, null],
    ['2.4 (calc)', '.', 2.4, null],
    ['<5', '.', 5, '<'],
    ['< 0,01', ',', 0.01, '<'],
    ['≥90', '.', 90, '>='],
    ['> OR = 60', '.', 60, '>='],
  ] as const)('reads %s with separator %s', (valueText, separator, value, comparator) => {
    expect(parseRow({ valueText }, separator)).toMatchObject({ valueText, value, comparator });
  });

  it.each(['negative', 'SEE NOTE:', '++', '2+', '1:40', '3-5', '3 to 5', '120/80', '1e3', '1.2.3'])(
    'keeps %s as a text result',
    (valueText) => {
      expect(parseRow({ valueText, rangeText: '0-10' })).toMatchObject({
        valueText,
        value: null,
        flag: 'unknown',
      });
    },
  );

  it.each([
    ['17.3 nmol/L', 'nmol/L'],
    ['17.3 mg/24 h', 'mg/24 h'],
    ['5.3%', '%'],
    ['0.45 L/L', 'L/L'],
    ['115 H mg/dL', 'mg/dL'],
    ['4.5 10^9/L', '10^9/L'],
    ['12 mm/h', 'mm/h'],
  ])('takes the unit from %s when the unit cell is empty', (valueText, unit) => {
    expect(parseRow({ valueText }).unit).toBe(unit);
  });
});

describe('ranges', () => {
  it.each([
    ['250-1100', '.', 250, 1100],
    ['0.-120', '.', 0, 120],
    ['3,9–5,6', ',', 3.9, 5.6],
    ['3,5 à 5,0', ',', 3.5, 5],
    ['140.000 - 380.000', ',', 140_000, 380_000],
    ['4,500 - 10,500', '.', 4500, 10_500],
    ['-2.0 to +2.0', '.', -2, 2],
    ['-3--1', '.', -3, -1],
    ['38% - 50%', '.', 38, 50],
    ['70-105 mg/dL', '.', 70, 105],
    ['3.5-11.0 x10E3/uL', '.', 3.5, 11],
    ['Age 20-49: 250-900', '.', 250, 900],
    ['< OR = 39', '.', null, 39],
    ['<100 mg/dL (calc)', '.', null, 100],
    ['bis 5,0', ',', null, 5],
    ['up to 40', '.', null, 40],
    ['29 or less', '.', null, 29],
    ['ab 3,5', ',', 3.5, null],
    ['[> 49.9]', '.', 49.9, null],
    ['>59 mL/min/1.73m2', '.', 59, null],
    ['Not Estab.', '.', null, null],
    ['Not established under 18 years', '.', null, null],
    ['<1:40', '.', null, null],
    ['50-10', '.', null, null],
  ] as const)('reads %s with separator %s', (rangeText, separator, refLow, refHigh) => {
    expect(parseRow({ rangeText }, separator)).toMatchObject({ rangeText, refLow, refHigh });
  });

  const PHASE_RANGES = 'Follicular 19-144 pg/mL; Luteal 56-214 pg/mL';

  it.each([
    PHASE_RANGES,
    'AM 6.2-19.4 PM 2.3-11.9',
    'Male:13-17, Female: 12-15',
    '13-17/12-15',
    'Follicular 19-144 Day 14: 100-400',
  ])('leaves the flag unknown for the several ranges of %s', (rangeText) => {
    expect(listPrintedRanges(rangeText, '.')).toHaveLength(2);
    expect(parseRow({ valueText: '30', rangeText }).flag).toBe('unknown');
  });

  it('applies the range that the user chose', () => {
    expect(parseRow({ valueText: '30', rangeText: PHASE_RANGES, rangeIndex: 1 }).flag).toBe('low');
  });

  it.each([
    [PHASE_RANGES, ['Follicular 19-144', 'Luteal 56-214']],
    ['7-9 a.m. 4.0-22.0\n3-5 p.m. 3.0-17.0', ['7-9 a.m. 4.0-22.0', '3-5 p.m. 3.0-17.0']],
  ])('labels each range of %j', (rangeText, expectedLabels) => {
    expect(listPrintedRanges(rangeText, '.').map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('flags', () => {
  it.each([
    ['9.9', '10-40', 'low'],
    ['10', '10-40', 'normal'],
    ['40', '10-40', 'normal'],
    ['40.1', '10-40', 'high'],
    ['39', '< OR = 39', 'normal'],
    ['200', '<200', 'high'],
    ['59', '>59', 'low'],
    ['60', '>= 60', 'normal'],
    ['<10', '<14', 'normal'],
    ['<14', '<14', 'normal'],
    ['<=14', '<14', 'unknown'],
    ['<5', '7.6-42.6', 'low'],
    ['<30', '<= 39', 'normal'],
    ['<15', '10-40', 'unknown'],
    ['<1', '0-5', 'normal'],
    ['<1', '-2 to 2', 'unknown'],
    ['>60', '>= 60', 'normal'],
    ['>1500', '250-1100', 'high'],
    ['>900', '250-1100', 'unknown'],
    ['12', '', 'unknown'],
  ])('%s against %s is %s', (valueText, rangeText, expectedFlag) => {
    expect(parseRow({ valueText, rangeText }).flag).toBe(expectedFlag);
  });

  it('ignores the printed flag', () => {
    expect(parseRow({ valueText: '20', rangeText: '10-40', printedFlag: 'H' }).flag).toBe('normal');
  });
});

describe('detectDecimalSeparator', () => {
  it.each([
    [['6,200', '13.4', '12 - 15'], '.'],
    [['210.000', '3,9-5,6'], ','],
    [['1.250.000'], ','],
    [['6,200', '4,500 - 10,500'], null],
    [['6,200', '>59 mL/min/1.73m2'], null],
  ])('decides %j as %s', (texts, expectedSeparator) => {
    expect(detectDecimalSeparator(texts)).toBe(expectedSeparator);
  });

  it('lists only the numbers that have two readings', () => {
    expect(listAmbiguousNumbers(['6,200', '0,450-4,500', '13.4'])).toEqual(['6,200', '4,500']);
  });
});

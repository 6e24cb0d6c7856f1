import { createAmountField } from '@/domain/amount/numberFields';
import { parseAmount } from '@/domain/amount/parseAmount';

describe('parseAmount', () => {
  describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
    it.each([
      ['.5', 500_000],
      ['0,25', 250_000],
      ['2,5', 2_500_000],
      ['2.5', 2_500_000],
      [' 10 ', 10_000_000],
      ['0,125', 125_000],
      ['0.125', 125_000],
      ['0.000001', 1],
      ['1 000', 1_000_000_000],
    ])('reads "%s" as %d micros', (text, expectedMicros) => {
      expect(parseAmount(text, decimalSeparator)).toBe(expectedMicros);
    });

    it.each(['', '.', 'abc', '5 mg', '-1', '1e3', '0x10', '1.2.3', '0.0000001', '99999999999'])(
      'rejects "%s"',
      (text) => {
        expect(parseAmount(text, decimalSeparator)).toBeNull();
      },
    );
  });

  it.each([
    ['1,000', '.'],
    ['1.000', ','],
  ] as const)('rejects the ambiguous "%s" when the separator is "%s"', (text, decimalSeparator) => {
    expect(parseAmount(text, decimalSeparator)).toBeNull();
  });

  it.each([
    ['1.125', '.', 1_125_000],
    ['1,125', ',', 1_125_000],
    ['1,000.5', '.', 1_000_500_000],
    ['1.000,5', ',', 1_000_500_000],
  ] as const)('reads "%s" by the separator "%s"', (text, decimalSeparator, expectedMicros) => {
    expect(parseAmount(text, decimalSeparator)).toBe(expectedMicros);
  });
});

describe('createAmountField', () => {
  it.each([
    ['1,000', 'That can be read two ways. Type 1000 or 1.'],
    ['0', 'Enter a number above 0.'],
    ['-2', 'Enter a number above 0.'],
    ['two', 'Enter a number, such as 2.5.'],
    ['0.1234567', 'Use at most 6 decimal places.'],
  ])('explains why "%s" is refused', (text, expectedMessage) => {
    const result = createAmountField('.').safeParse(text);
    expect(result.error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
  });
});

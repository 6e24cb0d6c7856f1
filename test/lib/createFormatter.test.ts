import { createFormatter } from '@/lib/createFormatter';

const pointFormatter = createFormatter({ decimalSeparator: '.', uses24HourClock: false });
const commaFormatter = createFormatter({ decimalSeparator: ',', uses24HourClock: true });

describe('createFormatter', () => {
  it.each([
    [500_000, '0.5 mg'],
    [1, '0.000001 mg'],
    [1_000_000_000, '1,000 mg'],
    [1_234_567_800, '1,234.5678 mg'],
  ])('formats %d micros as %s', (micros, expectedText) => {
    expect(pointFormatter.formatAmount(micros, 'mg')).toBe(expectedText);
  });

  it('never groups with a point', () => {
    expect(commaFormatter.formatAmount(1_000_500_000, 'mg')).toBe('1\u202f000,5 mg');
  });

  it('does not group a number being edited', () => {
    expect(pointFormatter.formatAmountInput(1_000_000_000)).toBe('1000');
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['20:30', '8:30 PM'],
  ])('formats %s on a 12-hour clock as %s', (time, expectedText) => {
    expect(pointFormatter.formatTime(time)).toBe(expectedText);
  });

  it('keeps the time on a 24-hour clock', () => {
    expect(commaFormatter.formatTime('20:30')).toBe('20:30');
  });
});

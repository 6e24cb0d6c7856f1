import { addDays, countDaysBetween, getWeekday, isLocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';

describe('local dates', () => {
  it('adds days across a daylight-saving change', () => {
    expect(addDays('2027-03-13', 30)).toBe('2027-04-12');
  });

  it('counts the leap day', () => {
    expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
  });

  it('numbers Monday as 1', () => {
    expect(getWeekday('2027-01-04')).toBe(1);
  });

  it.each(['2027-02-30', '2027-13-01', '2027-1-4', ''])('rejects "%s"', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});

describe('toInstant', () => {
  it('moves a time inside the daylight-saving gap forward', () => {
    setTimeZone('America/New_York');
    expect(toInstant('2027-03-14', '02:30').toISOString()).toBe('2027-03-14T07:30:00.000Z');
  });

  it('resolves a repeated time to its first occurrence', () => {
    setTimeZone('Europe/Stockholm');
    expect(toInstant('2027-10-31', '02:30').toISOString()).toBe('2027-10-31T00:30:00.000Z');
  });
});

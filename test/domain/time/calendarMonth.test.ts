import { addMonths, getMonthRange, listWeeks } from '@/domain/time/calendarMonth';

it.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
])('moves %s by %i months to %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it.each([
  [0, '2026-12-27', 6],
  [1, '2026-12-28', 5],
] as const)('begins the weeks of January on weekday %i', (firstWeekday, firstDate, weekCount) => {
  const weeks = listWeeks(getMonthRange('2027-01'), firstWeekday);
  expect(weeks[0]?.[0]).toBe(firstDate);
  expect(weeks).toHaveLength(weekCount);
});

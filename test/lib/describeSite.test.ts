import { describeRest, formatShortRest } from '@/lib/describeSite';

const site = {
  name: 'Left thigh',
  isCustom: false,
  isInRotation: true,
  lastUsedAt: new Date('2027-01-04T20:00:00').toISOString(),
};

it.each([
  ['2027-01-05T02:00:00', 'Used 6 h ago', '6 h'],
  ['2027-01-05T21:00:00', 'Rested 1 day', '1 d'],
  ['2027-01-11T19:55:00', 'Rested 7 days', '7 d'],
  ['2027-06-01T08:00:00', 'Rested 148 days', '99+'],
])('at %s reads "%s"', (localTime, expectedText, expectedShortText) => {
  const now = new Date(localTime);
  expect(describeRest(site, now)).toBe(expectedText);
  expect(formatShortRest(site, now)).toBe(expectedShortText);
});

import { buildRangeBar } from '@/lib/charts/buildRangeBar';

it.each([
  [25, 10, 40, 'inside'],
  [9, 10, 40, 'before'],
  [4000, 10, 40, 'after'],
  [150, null, 200, 'inside'],
  [210, null, 200, 'after'],
  [45, 59, null, 'before'],
  [900, 59, null, 'inside'],
  [-3, -2, 2, 'before'],
])('places %d against %s to %s %s the band', (value, refLow, refHigh, expectedSide) => {
  const {
    bandStart = NaN,
    bandEnd = NaN,
    position = NaN,
  } = buildRangeBar({ value, refLow, refHigh }) ?? {};

  expect({
    before: position < bandStart,
    inside: position >= bandStart && position <= bandEnd,
    after: position > bandEnd,
  }).toMatchObject({ [expectedSide]: true });
});

it('has no bar without a range', () => {
  expect(buildRangeBar({ value: 5, refLow: null, refHigh: null })).toBeNull();
});

import { createLinearScale, listEnclosingTicks, listInnerTicks } from '@/lib/charts/linearScale';

it('maps a domain onto a reversed range', () => {
  const { toCoordinate } = createLinearScale([80, 100], [150, 50]);

  expect([80, 95, 100].map(toCoordinate)).toEqual([150, 75, 50]);
});

it.each([
  [88.4, 94.1, [88, 90, 92, 94, 96]],
  [58, 188, [50, 100, 150, 200]],
  [0.3, 0.7, [0.3, 0.4, 0.5, 0.6, 0.7]],
  [-1.5, 1.8, [-2, -1, 0, 1, 2]],
  [150_000, 390_000, [150_000, 200_000, 250_000, 300_000, 350_000, 400_000]],
])('encloses %d to %d in round values', (start, end, expectedTicks) => {
  expect(listEnclosingTicks([start, end], 4)).toEqual(expectedTicks);
});

it('lists no inner tick outside the domain', () => {
  expect(listInnerTicks([15, 39], 2)).toEqual([20, 30]);
});

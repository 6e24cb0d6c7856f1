import type { ChartPoint } from '@/domain/charts/chartPoint';
import { DAY_MS } from '@/domain/time/durations';
import { buildChartGeometry, type ChartSpec } from '@/lib/charts/buildChartGeometry';

const START_MS = Date.parse('2026-10-15T12:00:00Z');

function buildPoint(
  dayOffset: number,
  values: number[],
  overrides?: Partial<ChartPoint>,
): ChartPoint {
  const timeMs = START_MS + dayOffset * DAY_MS;
  return { timeMs, date: new Date(timeMs).toISOString().slice(0, 10), values, ...overrides };
}

function buildGeometry(points: ChartPoint[], overrides?: Partial<ChartSpec<ChartPoint>>) {
  return buildChartGeometry({ points, width: 320, height: 180, formatValue: String, ...overrides });
}

it('draws nothing without points', () => {
  expect(buildGeometry([])).toMatchObject({
    paths: [],
    positions: [],
    valueTicks: [],
    timeTicks: [],
  });
});

it.each([0, 88])('keeps a single point of value %d inside the plot, with both axes', (value) => {
  const { plot, positions, valueTicks, timeTicks } = buildGeometry([buildPoint(0, [value])]);

  expect(positions[0]?.x).toBeCloseTo(plot.right / 2);
  expect(positions[0]?.ys[0]).toBeGreaterThan(plot.top);
  expect(positions[0]?.ys[0]).toBeLessThan(plot.bottom);
  expect(valueTicks.length).toBeGreaterThan(1);
  expect(timeTicks.map(({ label }) => label)).toContain('15 Oct');
});

it('spaces points by time and not by index', () => {
  const { positions } = buildGeometry([0, 10, 100].map((day) => buildPoint(day, [90])));
  const [first = 0, second = 0, third = 0] = positions.map(({ x }) => x);

  expect((second - first) / (third - first)).toBeCloseTo(0.1);
});

it.each([
  [30, ['24 Oct', '31 Oct', '7 Nov', '14 Nov']],
  [92, ['Nov', 'Dec', 'Jan']],
  [365, ['2027', 'Apr', 'Jul', 'Oct']],
  [3650, ['2028', '2030', '2036']],
])('labels a span of %d days', (dayCount, expectedLabels) => {
  const { timeTicks } = buildGeometry([buildPoint(0, [90]), buildPoint(dayCount, [88])]);

  expect(timeTicks.map(({ label }) => label)).toEqual(expect.arrayContaining(expectedLabels));
});

it.each([1, 2])(
  'draws at most 500 of 50,000 points in %d series, and keeps the peaks',
  (seriesCount) => {
    const peaks = new Map([
      [12_345, 190],
      [40_001, 20],
    ]);
    const points = Array.from({ length: 50_000 }, (_, index) =>
      buildPoint(
        index / 14,
        [120 + (index % 7), peaks.get(index) ?? 80 + (index % 11)].slice(-seriesCount),
      ),
    );
    const drawnPoints = buildGeometry(points).positions.map(({ point }) => point);

    expect(drawnPoints.length * seriesCount).toBeLessThanOrEqual(500);
    expect(drawnPoints).toEqual(
      expect.arrayContaining([0, 12_345, 40_001, 49_999].map((index) => points[index])),
    );
  },
);

it('starts a new band only where the range changes, and leaves a gap where there is none', () => {
  const ranges = [{ low: 38, high: 50 }, { low: 38, high: 50 }, { low: 40, high: 52 }, null];
  const { bands, plot } = buildGeometry(
    ranges.map((bounds, index) => buildPoint(index * 30, [45], { bounds })),
  );

  expect(bands).toHaveLength(2);
  expect(bands[1]?.x).toBe(bands[0]?.width);
  expect((bands[1]?.x ?? 0) + (bands[1]?.width ?? 0)).toBeLessThan(plot.right);
});

it('extends a one-sided band to the edge of the plot', () => {
  const { bands, plot } = buildGeometry([buildPoint(0, [10], { bounds: { low: null, high: 14 } })]);

  expect((bands[0]?.y ?? 0) + (bands[0]?.height ?? 0)).toBeCloseTo(plot.bottom);
});

it('labels only the newer of two markers that are close together', () => {
  const markers = [
    { timeMs: START_MS + 50 * DAY_MS, label: '0.25 mg' },
    { timeMs: START_MS + 55 * DAY_MS, label: '0.5 mg' },
  ];
  const geometry = buildGeometry([buildPoint(0, [90]), buildPoint(90, [88])], { markers });

  expect(geometry.markers.map(({ label }) => label)).toEqual([null, '0.5 mg']);
});

import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { ChartPoint } from '@/domain/charts/chartPoint';
import { buildChartGeometry, type ChartSpec } from '@/lib/charts/buildChartGeometry';

import { Text } from '../Text';
import type { ColorName } from '../useColor';
import { ChartBackdrop } from './ChartBackdrop';
import { ChartSeries } from './ChartSeries';

const CHART_HEIGHT = 184;
/** A drag this far sideways reads the chart; this far up or down, it scrolls the page. */
const DRAG_THRESHOLD = 8;

interface TimeChartProps<Point extends ChartPoint> {
  /** Memoize it: the layout is computed again whenever it changes. */
  spec: Omit<ChartSpec<Point>, 'width' | 'height'>;
  /** One for each series. */
  seriesColors: readonly ColorName[];
  markerColor: ColorName;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  emptyMessage: string;
  selectedPoint: Point | null;
  onSelectPoint: (point: Point | null) => void;
}

/** A drag selects the nearest point until it ends. A tap selects it until the next tap on it. */
export function TimeChart<Point extends ChartPoint>({
  spec,
  seriesColors,
  markerColor,
  summary,
  emptyMessage,
  selectedPoint,
  onSelectPoint,
}: TimeChartProps<Point>) {
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => buildChartGeometry({ ...spec, width, height: CHART_HEIGHT }),
    [spec, width],
  );
  const { positions } = geometry;

  function findNearestPoint(x: number): Point | null {
    const distances = positions.map((position) => Math.abs(position.x - x));
    return positions[distances.lastIndexOf(Math.min(...distances))]?.point ?? null;
  }
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelectPoint(findNearestPoint(x)))
    .onEnd(() => onSelectPoint(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const point = findNearestPoint(x);
      onSelectPoint(point === selectedPoint ? null : point);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={positions.length > 0 ? summary : emptyMessage}
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {positions.length === 0 && (
          <View className="flex-1 items-center justify-center rounded-2xl border border-dashed border-separator p-4">
            <Text variant="secondary" className="text-center">
              {emptyMessage}
            </Text>
          </View>
        )}
        {positions.length > 0 && width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartBackdrop geometry={geometry} markerColor={markerColor} />
            {seriesColors.map((color, seriesIndex) => (
              <ChartSeries
                key={color}
                geometry={geometry}
                seriesIndex={seriesIndex}
                color={color}
                selectedPoint={selectedPoint}
              />
            ))}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

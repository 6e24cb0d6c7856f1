import type { ChartPoint } from '@/domain/charts/chartPoint';
import { DAY_MS } from '@/domain/time/durations';
import { addDays, buildLocalDate, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';

import { formatDatePattern } from '../formatDate';
import type { LinearScale } from './linearScale';

export interface AxisTick {
  coordinate: number;
  label: string;
  /** False for a tick at the edge of a range band, which needs no line. */
  hasGridLine: boolean;
}

const AVERAGE_CHARACTER_WIDTH = 6.6;
const MIN_TIME_TICK_SPACING = 48;
const MIN_VALUE_TICK_SPACING = 16;
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];
const AVERAGE_MONTH_DAYS = 30.4;

/** At `CHART_FONT_SIZE`. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
  return text.length * AVERAGE_CHARACTER_WIDTH;
}

/** The bounds of the latest reference range, then the `roundValues` outside that range. */
export function buildValueTicks(
  points: readonly ChartPoint[],
  roundValues: readonly number[],
  scaleY: (value: number) => number,
  formatValue: (value: number) => string,
): AxisTick[] {
  const bounds = points.findLast((point) => point.bounds)?.bounds;
  const boundValues = [bounds?.high, bounds?.low].filter((bound) => typeof bound === 'number');
  const isInsideRange = (value: number) =>
    boundValues.length === 2 &&
    value >= Math.min(...boundValues) &&
    value <= Math.max(...boundValues);

  const ticks: AxisTick[] = [];
  for (const value of [...boundValues, ...roundValues.filter((value) => !isInsideRange(value))]) {
    const tick = { coordinate: scaleY(value), label: formatValue(value), hasGridLine: !bounds };
    const isDistinct = ticks.every(
      ({ coordinate, label }) =>
        label !== tick.label && Math.abs(coordinate - tick.coordinate) >= MIN_VALUE_TICK_SPACING,
    );
    if (isDistinct) ticks.push(tick);
  }
  return ticks;
}

function listDayTicks(startDate: LocalDate, endDate: LocalDate, dayStep: number) {
  const ticks = [];
  for (let date = endDate; date >= startDate; date = addDays(date, -dayStep)) {
    ticks.unshift({ date, pattern: 'd MMM' });
  }
  return ticks;
}

function listMonthTicks(startDate: LocalDate, endDate: LocalDate, monthStep: number) {
  const toMonthIndex = (date: LocalDate) =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  const ticks = [];
  const firstIndex = Math.ceil((toMonthIndex(startDate) + 1) / monthStep) * monthStep;
  for (let index = firstIndex; index <= toMonthIndex(endDate); index += monthStep) {
    const date = buildLocalDate(Math.floor(index / 12), (index % 12) + 1, 1);
    ticks.push({ date, pattern: index % 12 === 0 && monthStep > 1 ? 'yyyy' : 'MMM' });
  }
  return ticks;
}

/** Days, months or years, whichever is the finest whose labels do not touch. */
export function buildTimeTicks(
  { domain, toCoordinate: scaleX }: LinearScale,
  chartWidth: number,
): AxisTick[] {
  const [startMs, endMs] = domain;
  const startDate = toLocalDate(new Date(startMs));
  const endDate = toLocalDate(new Date(endMs));
  const minStepDays = MIN_TIME_TICK_SPACING / (scaleX(DAY_MS) - scaleX(0));
  const dayStep = DAY_STEPS.find((step) => step >= minStepDays);
  const monthStep = MONTH_STEPS.find((step) => step * AVERAGE_MONTH_DAYS >= minStepDays) ?? 1_200;
  const ticks = dayStep
    ? listDayTicks(startDate, endDate, dayStep)
    : listMonthTicks(startDate, endDate, monthStep);

  return ticks
    .map(({ date, pattern }) => ({
      coordinate: scaleX(toInstant(date, '12:00').getTime()),
      label: formatDatePattern(date, pattern),
      hasGridLine: false,
    }))
    .filter(({ coordinate, label }) => {
      const halfWidth = estimateTextWidth(label) / 2;
      return coordinate >= halfWidth && coordinate <= chartWidth - halfWidth;
    });
}

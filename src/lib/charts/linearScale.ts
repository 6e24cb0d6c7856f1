export type Interval = readonly [start: number, end: number];

export interface LinearScale {
  domain: Interval;
  toCoordinate: (value: number) => number;
}

/** `domain` must have a length above zero. */
export function createLinearScale(domain: Interval, [rangeStart, rangeEnd]: Interval): LinearScale {
  const [start, end] = domain;
  return {
    domain,
    toCoordinate: (value) =>
      rangeStart + ((value - start) / (end - start)) * (rangeEnd - rangeStart),
  };
}

/** Removes binary rounding errors, so that 3 × 0.1 is 0.3, and turns -0 into 0. */
function removeRoundingError(value: number): number {
  return Number(value.toPrecision(12));
}

/** 1, 2 or 5 times a power of ten, whichever divides `domain` most nearly into `stepCount`. */
function getTickStep([start, end]: Interval, stepCount: number): number {
  const exactStep = (end - start) / stepCount;
  const power = 10 ** Math.floor(Math.log10(exactStep));
  const getDistance = (step: number) => Math.abs(Math.log(step / exactStep));
  return [1, 2, 5, 10]
    .map((multiplier) => multiplier * power)
    .reduce((nearest, step) => (getDistance(step) < getDistance(nearest) ? step : nearest));
}

function listMultiples(step: number, firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    removeRoundingError((firstIndex + index) * step),
  );
}

/** The round values within `domain`, about `stepCount` steps apart from end to end. */
export function listInnerTicks(domain: Interval, stepCount: number): number[] {
  const step = getTickStep(domain, stepCount);
  const [startIndex = 0, endIndex = 0] = domain.map((bound) => removeRoundingError(bound / step));
  return listMultiples(step, Math.ceil(startIndex), Math.floor(endIndex));
}

/** As `listInnerTicks`, but the first and last value enclose `domain`. */
export function listEnclosingTicks(domain: Interval, stepCount: number): number[] {
  const step = getTickStep(domain, stepCount);
  const [startIndex = 0, endIndex = 0] = domain.map((bound) => removeRoundingError(bound / step));
  return listMultiples(step, Math.floor(startIndex), Math.ceil(endIndex));
}

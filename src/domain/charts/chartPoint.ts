import type { Comparator, LabFlag } from '../labs/labReport';
import type { LocalDate } from '../time/localDate';

interface ValueBounds {
  low: number | null;
  high: number | null;
}

export interface ChartPoint {
  /** Epoch milliseconds. */
  timeMs: number;
  /** The date where the point was recorded. */
  date: LocalDate;
  /** One value per series. */
  values: number[];
  /** Set when the value is only a bound, as in `<10`. */
  comparator?: Comparator | null;
  flag?: LabFlag;
  /** The reference range of this point, in the unit of `values`. */
  bounds?: ValueBounds | null;
}

import { compareText } from '../compareText';
import type { Compound } from '../compound/compound';
import { addDays, countDaysBetween, type LocalDate } from '../time/localDate';
import { forecastStock, type StockForecast, type UpcomingDose } from './forecastStock';
import type { Vial } from './vial';
import { listDrawQueue, sortByDrawOrder, type CompoundVials } from './vialOrder';

const EXPIRY_BADGE_DAYS = 30;

type DatedVial = Vial & { expiryDate: LocalDate };

export interface StockSummary {
  compound: Compound;
  /** In draw order. */
  inStockVials: Vial[];
  /** The vial that the next dose draws from. */
  currentVial: Vial | null;
  /** The model for further vials. */
  newestVial: Vial;
  /** Leaves out expired vials that are not in use. */
  remainingMicros: number;
  lowThresholdMicros: number;
  forecast: StockForecast;
  /** False for a paused or finished schedule. */
  isNeeded: boolean;
  isLow: boolean;
  /** Whether a dose or a vial event is dated today. */
  hasMovedToday: boolean;
  /** When stock that cannot cover the next dose will turn low, without any further log. */
  comingLowDate: LocalDate | null;
  /** The vials that are forecast to hold stock past their expiry date, earliest first. */
  expiringVials: DatedVial[];
  /** The first of `expiringVials`, from 30 days before its expiry date. */
  expiryWarningVial: DatedVial | null;
}

export function hasStockWarning({ isLow, expiryWarningVial }: StockSummary): boolean {
  return isLow || expiryWarningVial !== null;
}

interface SummaryOptions {
  compound: Compound;
  stock: CompoundVials;
  doses: Iterable<UpcomingDose>;
  /** False for a compound taken as needed. */
  hasSchedule: boolean;
  leadDays: number;
  today: LocalDate;
}

/** Returns null for a compound without vials, whose stock is not tracked. */
export function summarizeStock(options: SummaryOptions): StockSummary | null {
  const { compound, stock, doses, hasSchedule, leadDays, today } = options;
  const inStockVials = sortByDrawOrder(stock.inStockVials);
  const newestVial =
    [...inStockVials].sort((left, right) => compareText(left.createdAt, right.createdAt)).at(-1) ??
    stock.lastClosedVial;
  if (!newestVial) return null;

  const queue = listDrawQueue(stock, today);
  const remainingMicros = queue.reduce((sum, vial) => sum + vial.remainingMicros, 0);
  const { defaultDoseMicros } = compound;
  const forecast = forecastStock({ queue, doses, defaultDoseMicros, today });
  // The average can hide a near shortfall, as with half a dose left on a 12-week interval.
  const isLowByDays =
    forecast.type === 'runsOut' &&
    Math.min(forecast.daysLeft, countDaysBetween(today, forecast.shortfallDate)) <= leadDays;
  const isNeeded = !hasSchedule || forecast.type !== 'unscheduled';
  const { lowThresholdMicros } = newestVial;
  // A run that ends with an empty vial is low only against a threshold that the user set.
  const hasThreshold = isNeeded || lowThresholdMicros > 0;
  const isLow = (hasThreshold && remainingMicros <= lowThresholdMicros) || isLowByDays;
  const isNextDoseShort = forecast.type === 'runsOut' && forecast.doseCount === 0;
  const expiringVials = inStockVials
    .filter((vial): vial is DatedVial => vial.expiryDate !== null)
    .filter(({ id }) => !forecast.usedUpVialIds.includes(id))
    .sort((left, right) => compareText(left.expiryDate, right.expiryDate));

  return {
    compound,
    inStockVials,
    currentVial: queue[0] ?? null,
    newestVial,
    remainingMicros,
    lowThresholdMicros,
    forecast,
    isNeeded,
    isLow,
    hasMovedToday: [...inStockVials, stock.lastClosedVial].some((v) => v?.lastMovedDate === today),
    comingLowDate: !isLow && isNextDoseShort ? addDays(forecast.shortfallDate, -leadDays) : null,
    expiringVials,
    expiryWarningVial:
      expiringVials.find((vial) => countDaysBetween(today, vial.expiryDate) <= EXPIRY_BADGE_DAYS) ??
      null,
  };
}

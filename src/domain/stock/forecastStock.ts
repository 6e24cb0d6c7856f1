import type { ScheduleDefinition } from '../schedule/scheduleVersion';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { isExpired, type Vial } from './vial';

const FORECAST_HORIZON_DAYS = 730;

export interface UpcomingDose {
  date: LocalDate;
  doseMicros: number;
  /** From `getDosesPerDay`, for the version that expects this dose. */
  dosesPerDay: number;
}

export type StockForecast = {
  /** Whole doses that the stock covers. */
  doseCount: number;
  /** The vials that are forecast to be used up by their expiry date. */
  usedUpVialIds: string[];
} & (
  | { type: 'unscheduled' | 'coversSchedule' | 'beyondHorizon' }
  | {
      type: 'runsOut';
      /** The remaining amount divided by the average daily dose, rounded up. */
      daysLeft: number;
      lastDoseDate: LocalDate | null;
      /** The date of the first dose that is not fully covered. */
      shortfallDate: LocalDate;
    }
);

/** The average over one full period of the pattern. */
export function getDosesPerDay(schedule: ScheduleDefinition): number {
  const slotCount = schedule.slots.length;
  switch (schedule.type) {
    case 'daily':
    case 'window':
    case 'singleRun':
      return slotCount;
    case 'weekdays':
      return (
        schedule.weekdays.reduce<number>(
          (sum, weekday) => sum + (schedule.slotsByWeekday?.[weekday]?.length ?? slotCount),
          0,
        ) / 7
      );
    case 'everyN':
      return slotCount / schedule.everyN;
    case 'onOff':
      return (slotCount * schedule.onDays) / (schedule.onDays + schedule.offDays);
  }
}

interface ForecastOptions {
  /** From `listDrawQueue`. */
  queue: readonly Vial[];
  /** In date order. May be endless; it is read only as far as needed. */
  doses: Iterable<UpcomingDose>;
  defaultDoseMicros: number;
  today: LocalDate;
}

/** Draws the upcoming doses from the queue. A vial that expires before its turn is passed over. */
export function forecastStock(options: ForecastOptions): StockForecast {
  const { queue, doses, defaultDoseMicros, today } = options;
  const supplies = queue.map((vial) => ({
    vial,
    micros: vial.remainingMicros,
    isInUse: vial.state === 'active' && vial.lastUsedAt !== null,
  }));
  const usedUpVialIds: string[] = [];
  let doseCount = 0;
  let dayCount = 0;
  let lastDose: UpcomingDose | undefined;

  for (const dose of doses) {
    if (countDaysBetween(today, dose.date) > FORECAST_HORIZON_DAYS) {
      return { type: 'beyondHorizon', doseCount, usedUpVialIds };
    }
    let neededMicros = dose.doseMicros;
    for (const supply of supplies) {
      const hasExpired = isExpired(supply.vial, dose.date);
      const drawnMicros = Math.min(neededMicros, supply.micros);
      if (drawnMicros === 0 || (hasExpired && !supply.isInUse)) continue;
      supply.isInUse = true;
      supply.micros -= drawnMicros;
      neededMicros -= drawnMicros;
      if (supply.micros === 0 && !hasExpired) usedUpVialIds.push(supply.vial.id);
    }
    dayCount += (1 - neededMicros / dose.doseMicros) / dose.dosesPerDay;
    if (neededMicros > 0) {
      return {
        type: 'runsOut',
        doseCount,
        usedUpVialIds,
        // Rounding first keeps floating-point error from adding a day.
        daysLeft: Math.ceil(Number(dayCount.toFixed(6))),
        lastDoseDate: lastDose?.date ?? null,
        shortfallDate: dose.date,
      };
    }
    doseCount += 1;
    lastDose = dose;
  }

  const spareMicros = supplies.reduce((sum, { micros }) => sum + micros, 0);
  return {
    type: lastDose ? 'coversSchedule' : 'unscheduled',
    doseCount: doseCount + Math.floor(spareMicros / (lastDose?.doseMicros ?? defaultDoseMicros)),
    usedUpVialIds,
  };
}

import type { Compound } from '@/domain/compound/compound';
import { findNextDose, getLastDate } from '@/domain/schedule/expandSchedule';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import type { SlotTimes } from '@/domain/schedule/slot';
import { getVersionInForce, listPlannedSteps } from '@/domain/schedule/timeline';
import type { StockSummary } from '@/domain/stock/stockSummary';
import { addDays, type LocalDate } from '@/domain/time/localDate';

import { describeSchedule } from '../describeSchedule';
import { contextFormatter, formatSection, joinFacts, quoteNote, quoteText } from './formatSection';

const MAX_SECTION_LENGTH = 4_000;
const MAX_PLANNED_STEPS = 3;

interface ProtocolEntry {
  compound: Compound;
  versions: readonly ScheduleVersion[];
  stock: StockSummary | undefined;
}

interface ProtocolOptions {
  today: LocalDate;
  defaultSlotTimes: SlotTimes;
}

function formatStock({ compound, remainingMicros, isLow, forecast, expiringVials }: StockSummary) {
  const expiryDate = expiringVials[0]?.expiryDate;
  return joinFacts(
    `stock ${contextFormatter.formatAmount(remainingMicros, compound.unit)}${isLow ? ' (low)' : ''}`,
    forecast.type === 'runsOut' &&
      `full doses left ${forecast.doseCount}, first day not covered ${forecast.shortfallDate}`,
    expiryDate && `vial expiry date ${expiryDate}`,
  );
}

function formatEntry({ compound, versions, stock }: ProtocolEntry, options: ProtocolOptions) {
  const formatAmount = (micros: number) => contextFormatter.formatAmount(micros, compound.unit);
  const describeVersion = (version: ScheduleVersion) => {
    const lastDate = getLastDate(version);
    if (version.isPaused) return `paused since ${version.effectiveDate}`;
    if (lastDate !== null && lastDate < options.today) return `schedule ended on ${lastDate}`;
    const schedule = describeSchedule(version, { ...options, formatter: contextFormatter });
    return `from ${version.effectiveDate}, ${formatAmount(version.doseMicros)} per dose; ${schedule}`;
  };

  const current = getVersionInForce(versions, options.today);
  const plannedSteps = listPlannedSteps(versions, options.today).filter((step) => !step.isPaused);
  // Today's dose may have been taken, which only the Doses category reveals, so it is never "next".
  const isScheduledToday = findNextDose(versions, options.today)?.date === options.today;
  const nextDose = findNextDose(versions, addDays(options.today, 1));
  const facts = joinFacts(
    current ? describeVersion(current) : 'no schedule today',
    isScheduledToday && 'today is a scheduled day',
    nextDose && `next scheduled day after today ${nextDose.date}`,
    ...plannedSteps.slice(0, MAX_PLANNED_STEPS).map((step) => `planned ${describeVersion(step)}`),
    stock && formatStock(stock),
    compound.route && `route ${quoteText(compound.route)}`,
    compound.notes && `notes ${quoteNote(compound.notes)}`,
  );
  return `${quoteText(compound.name)}: ${facts}`;
}

export function formatProtocolSection(entries: readonly ProtocolEntry[], options: ProtocolOptions) {
  const items = entries.map((entry) => formatEntry(entry, options));
  return formatSection('Protocol', items, MAX_SECTION_LENGTH);
}

import type { Compound } from '@/domain/compound/compound';
import { findNextDose, getLastDate } from '@/domain/schedule/expandSchedule';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import type { SlotTimes } from '@/domain/schedule/slot';
import { getVersionInForce, listPlannedSteps } from '@/domain/schedule/timeline';
import type { LocalDate } from '@/domain/time/localDate';

import { describeSchedule } from '../describeSchedule';
import { contextFormatter, formatSection, joinFacts, quoteNote, quoteText } from './formatSection';

const MAX_SECTION_LENGTH = 3_500;
const MAX_PLANNED_STEPS = 3;

interface ProtocolEntry {
  compound: Compound;
  versions: readonly ScheduleVersion[];
  stock: { remainingMicros: number; isLow: boolean } | undefined;
}

interface ProtocolOptions {
  today: LocalDate;
  defaultSlotTimes: SlotTimes;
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
  const nextDose = findNextDose(versions, options.today);
  const facts = joinFacts(
    current ? describeVersion(current) : 'no schedule today',
    nextDose && `next scheduled day ${nextDose.date}`,
    ...plannedSteps.slice(0, MAX_PLANNED_STEPS).map((step) => `planned ${describeVersion(step)}`),
    stock && `stock ${formatAmount(stock.remainingMicros)}${stock.isLow ? ' (low)' : ''}`,
    compound.route && `route ${quoteText(compound.route)}`,
    compound.notes && `notes ${quoteNote(compound.notes)}`,
  );
  return `${quoteText(compound.name)}: ${facts}`;
}

export function formatProtocolSection(entries: readonly ProtocolEntry[], options: ProtocolOptions) {
  const items = entries.map((entry) => formatEntry(entry, options));
  return formatSection('Protocol', items, MAX_SECTION_LENGTH);
}

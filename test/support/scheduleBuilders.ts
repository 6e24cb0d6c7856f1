import { insertRecord } from '@/db/records';
import { toScheduleVersionRow } from '@/db/scheduleVersionRow';
import { compounds } from '@/db/schema/compounds';
import { scheduleVersions } from '@/db/schema/scheduleVersions';
import type { Compound } from '@/domain/compound/compound';
import type {
  ScheduleDefinition,
  SchedulePattern,
  ScheduleVersion,
} from '@/domain/schedule/scheduleVersion';
import { toInstant } from '@/domain/time/wallClock';
import type { ServiceContext } from '@/services/context';

/** Any common field, plus either no pattern (daily) or a complete one. */
type Overrides<Schedule> = Partial<Omit<Schedule, 'type'>> & (SchedulePattern | { type?: never });

export type DefinitionOverrides = Overrides<ScheduleDefinition>;
export type VersionOverrides = Overrides<ScheduleVersion>;

/** Semaglutide, 1 mg by default, created on Monday 4 January 2027. */
export function buildCompound(overrides: Partial<Compound> = {}): Compound {
  return {
    id: 'compound-1',
    name: 'Semaglutide',
    unit: 'mg',
    defaultDoseMicros: 1_000_000,
    route: 'Subcutaneous',
    color: 'violet',
    notes: null,
    isArchived: false,
    createdAt: toInstant('2027-01-04', '00:00').toISOString(),
    ...overrides,
  };
}

/** 1 mg every morning from Monday 4 January 2027. */
export function buildDefinition(overrides: DefinitionOverrides = {}): ScheduleDefinition {
  return {
    type: 'daily',
    doseMicros: 1_000_000,
    startDate: '2027-01-04',
    endDate: null,
    slots: ['morning'],
    slotTimes: {},
    ...overrides,
  } as ScheduleDefinition;
}

/** `buildDefinition` as a version that was saved at local midnight of its `effectiveDate`. */
export function buildVersion(overrides: VersionOverrides = {}): ScheduleVersion {
  const definition = buildDefinition(overrides);
  const effectiveDate = overrides.effectiveDate ?? definition.startDate;
  return {
    id: `version-${effectiveDate}`,
    compoundId: 'compound-1',
    isPaused: false,
    effectiveDate,
    validFrom: toInstant(effectiveDate, '00:00').toISOString(),
    validTo: null,
    ...definition,
  };
}

/** Inserts a compound directly, without the services' tier and name rules. */
export function seedCompound(context: ServiceContext, overrides?: Partial<Compound>): Compound {
  const compound = buildCompound({ id: context.createId(), ...overrides });
  insertRecord(context, compounds, compound);
  return compound;
}

/** Inserts a version directly, so that it can begin in the past. */
export function seedVersion(
  context: ServiceContext,
  compoundId: string,
  overrides: VersionOverrides = {},
): ScheduleVersion {
  const version = buildVersion({ id: context.createId(), compoundId, ...overrides });
  insertRecord(context, scheduleVersions, toScheduleVersionRow(version));
  return version;
}

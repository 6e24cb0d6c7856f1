import type { ScheduleType } from '../schedule/scheduleVersion';
import type { Tier } from './entitlement';

export const PAID_FEATURES = [
  'multipleCompounds',
  'advancedSchedules',
  'inventory',
  'labs',
  'advisor',
  'sync',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

/** What the user is about to do. An action that is not listed here is free. */
export type TierRequest =
  | PaidFeature
  /** Creating or un-archiving a compound. `activeCompoundCount` excludes that compound. */
  | { action: 'activateCompound'; activeCompoundCount: number }
  /** `currentType` is the type of the schedule being edited, or null for a new one. */
  | { action: 'saveSchedule'; type: ScheduleType; currentType: ScheduleType | null };

const FREE_SCHEDULE_TYPES: readonly ScheduleType[] = ['daily', 'weekdays'];

/** Returns the paid feature that `request` needs and `tier` lacks, or null when it is allowed. */
export function findMissingFeature(tier: Tier, request: TierRequest): PaidFeature | null {
  if (tier === 'pro') return null;
  if (typeof request === 'string') return request;
  switch (request.action) {
    case 'activateCompound':
      return request.activeCompoundCount === 0 ? null : 'multipleCompounds';
    case 'saveSchedule':
      // A schedule that was created before a lapse stays editable while its type is unchanged.
      return FREE_SCHEDULE_TYPES.includes(request.type) || request.type === request.currentType
        ? null
        : 'advancedSchedules';
  }
}

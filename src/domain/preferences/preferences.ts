import { z } from 'zod/v3';

import { DEFAULT_SLOT_TIMES } from '../schedule/slot';
import { isWallClockTime } from '../time/wallClock';

const wallClockTimeSchema = z.string().refine(isWallClockTime);

/** Each field has a default, so preferences stored by an earlier release always parse. */
export const preferencesSchema = z.object({
  disclaimerAcknowledgedAt: z.string().datetime().nullable().default(null),
  hasCompletedOnboarding: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  slotTimes: z
    .object({ morning: wallClockTimeSchema, noon: wallClockTimeSchema, night: wallClockTimeSchema })
    .default(DEFAULT_SLOT_TIMES),
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']).default('mg/dL'),
  areRemindersEnabled: z.boolean().default(true),
  showsNamesInNotifications: z.boolean().default(false),
  /** Delay of the second reminder about an unlogged dose; null turns it off. */
  followUpMinutes: z.number().int().min(1).max(720).nullable().default(null),
  snoozeMinutes: z.number().int().min(1).max(720).default(15),
  lowStockLeadDays: z.number().int().min(7).max(365).default(7),
  /** The compound whose dose changes are marked on charts. */
  chartCompoundId: z.string().nullable().default(null),
  isAppLockEnabled: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

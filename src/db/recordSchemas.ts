import { z } from 'zod/v3';

import { messageFailureSchema } from '@/domain/advisor/conversation';
import { DATA_CATEGORIES } from '@/domain/advisor/dataCategory';
import { cardPayloadSchema } from '@/domain/advisor/suggestionCard';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '@/domain/biometrics/biometric';
import { localDateSchema as date, scheduleDefinitionSchema } from '@/domain/schedule/scheduleRules';
import { SLOTS } from '@/domain/schedule/slot';
import { isStoredFileName } from '@/domain/storedFileName';

import { createRecordSchema } from './createRecordSchema';
import { conversations, memoryItems, messages, suggestionCards } from './schema/advisor';
import { biometrics } from './schema/biometrics';
import { compounds } from './schema/compounds';
import { doseLogs } from './schema/doseLogs';
import { labReports } from './schema/labs';
import { lockPeriods } from './schema/lockPeriods';
import { scheduleVersions } from './schema/scheduleVersions';
import { vialEvents, vials } from './schema/vials';

// Queries compare instants as text, so only the form of `Date.toISOString` is valid.
const instant = z.string().datetime({ precision: 3 });
const positiveMicros = z.number().int().positive().safe();
const nonNegativeMicros = z.number().int().nonnegative().safe();
const utcOffsetMinutes = z.number().min(-1440).max(1440);
const slots = z.array(z.enum(SLOTS));
const categories = z.array(z.enum(DATA_CATEGORIES));

export const compoundRecordSchema = createRecordSchema(compounds, {
  name: z.string().min(1),
  defaultDoseMicros: positiveMicros,
  createdAt: instant,
});

export const lockPeriodRecordSchema = createRecordSchema(lockPeriods, {
  startDate: date,
  endDate: date,
});

export const scheduleVersionRecordSchema = createRecordSchema(scheduleVersions, {
  weekdays: z.array(z.number()),
  slotsByWeekday: z.record(slots),
  slots,
  slotTimes: z.record(z.string()),
  effectiveDate: date,
  validFrom: instant,
  validTo: instant,
}).superRefine((row, refinement) => {
  const definition = { ...row, slotsByWeekday: row.slotsByWeekday ?? undefined };
  scheduleDefinitionSchema.safeParse(definition).error?.issues.forEach(refinement.addIssue);
});

export const vialRecordSchema = createRecordSchema(vials, {
  totalMicros: positiveMicros,
  lowThresholdMicros: nonNegativeMicros,
  openedDate: date,
  expiryDate: date,
  createdAt: instant,
});

export const vialEventRecordSchema = createRecordSchema(vialEvents, {
  occurredAt: instant,
  localDate: date,
  balanceMicros: nonNegativeMicros,
});

export const doseLogRecordSchema = createRecordSchema(doseLogs, {
  scheduledDate: date,
  takenAt: instant,
  localDate: date,
  utcOffsetMinutes,
  amountMicros: nonNegativeMicros,
  deductions: z.array(
    z.object({ vialId: z.string(), amountMicros: nonNegativeMicros, drawnAt: instant }),
  ),
});

const biometricContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weight'), value: z.number(), unit: z.enum(WEIGHT_UNITS) }),
  z.object({ type: z.literal('glucose'), value: z.number(), unit: z.enum(GLUCOSE_UNITS) }),
  z.object({ type: z.literal('bp'), systolic: z.number(), diastolic: z.number() }),
  z.object({ type: z.literal('note'), text: z.string() }),
]);

export const biometricRecordSchema = createRecordSchema(biometrics, {
  recordedAt: instant,
  localDate: date,
  utcOffsetMinutes,
}).superRefine((row, refinement) => {
  biometricContentSchema.safeParse(row).error?.issues.forEach(refinement.addIssue);
});

export const labReportRecordSchema = createRecordSchema(labReports, {
  date,
  collectedAt: instant,
  utcOffsetMinutes,
  filePaths: z.array(z.string().refine(isStoredFileName)),
});

export const conversationRecordSchema = createRecordSchema(conversations, { createdAt: instant });

export const messageRecordSchema = createRecordSchema(messages, {
  createdAt: instant,
  categories,
  failure: messageFailureSchema,
});

export const suggestionCardRecordSchema = createRecordSchema(suggestionCards, {
  payload: cardPayloadSchema,
});

export const memoryItemRecordSchema = createRecordSchema(memoryItems, {
  createdAt: instant,
  categories,
});

import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { createFormatter } from '@/lib/createFormatter';
import { describeLog, describeWait } from '@/lib/describeToday';

import { FakeLocale } from '../../dev/fakes/FakeLocale';
import { buildLogAt, buildScheduledDose } from '../support/scheduledDoseBuilders';

const formatter = createFormatter(new FakeLocale().getSettings());

describe('describeWait on Monday at 14:02', () => {
  it.each<[string, Partial<ScheduledDose>]>([
    ['8:00 PM · in 6 h', { slot: 'night' }],
    ['2:30 PM · in 28 min', { time: '14:30' }],
    ['2:00 PM · due now', { time: '14:00', state: 'due' }],
    ['8:00 AM · earlier today', { state: 'due', isExempt: true }],
    ['Overdue 6 h', { state: 'overdue' }],
    ['Overdue since yesterday', { date: '2027-01-03', state: 'overdue' }],
    ['Tomorrow · 8:00 AM', { date: '2027-01-05' }],
    ['Sunday · 8:00 AM', { date: '2027-01-10' }],
    ['Mon 11 Jan · 8:00 AM', { date: '2027-01-11' }],
  ])('returns "%s"', (expectedText, dose) => {
    const text = describeWait(buildScheduledDose(dose), new Date('2027-01-04T14:02'), formatter);
    expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
  });
});

describe('describeLog on Monday', () => {
  it.each<[string, Partial<DoseLog>]>([
    ['1 mg · 8:04 AM · Left thigh', { site: 'Left thigh' }],
    ['1 mg · 8:04 AM\nExtra dose', { isExtra: true }],
    ['1 mg · 8:04 AM\nFor Thursday', { scheduledDate: '2027-01-07' }],
    ['1 mg · Taken yesterday', { localDate: '2027-01-03' }],
    ['1 mg · 9:04 AM', { takenAt: '2027-01-04T08:04:00.000Z', utcOffsetMinutes: 60 }],
    ['Skipped', { status: 'skipped' }],
  ])('returns "%s"', (expectedText, log) => {
    expect(describeLog(buildLogAt('2027-01-04T08:04', log), '2027-01-04', formatter)).toBe(
      expectedText,
    );
  });
});

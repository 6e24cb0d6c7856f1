import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { MAX_DOSE_REMINDERS, planReminders } from '@/domain/reminders/planReminders';
import { SLOTS } from '@/domain/schedule/slot';
import { listDates } from '@/domain/time/localDate';

import { buildScheduledDose } from '../../support/scheduledDoseBuilders';

const toIsoInstant = (localTime: string) => new Date(localTime).toISOString();

function createPlan(
  doses: ScheduledDose[],
  options: Partial<Parameters<typeof planReminders>[0]> = {},
) {
  const now = new Date('2027-01-04T07:00');
  return planReminders({ doses, snoozes: {}, followUpMinutes: null, now, ...options });
}

function buildDailyDoses(endDate: string, overrides: Partial<ScheduledDose> = {}) {
  return listDates({ startDate: '2027-01-04', endDate }).map((date) =>
    buildScheduledDose({ date, ...overrides }),
  );
}

describe('planReminders', () => {
  it('covers all doses of an instant with one reminder', () => {
    const doses = [buildScheduledDose(), buildScheduledDose({ compoundId: 'compound-2' })];
    expect(createPlan(doses).reminders).toEqual([
      { fireAt: toIsoInstant('2027-01-04T08:00'), reason: 'due', doses },
    ]);
  });

  it.each(['taken', 'skipped'] as const)('leaves out a %s dose', (state) => {
    expect(createPlan([buildScheduledDose({ state })]).reminders).toEqual([]);
  });

  it('plans 14 days ahead and ends at the first dose after them', () => {
    const { reminders, finalReminder } = createPlan(buildDailyDoses('2027-01-19'));
    expect(reminders.at(-1)?.fireAt).toBe(toIsoInstant('2027-01-18T08:00'));
    expect(finalReminder?.fireAt).toBe(toIsoInstant('2027-01-19T08:00'));
  });

  it('has no end when the schedule ends inside the plan', () => {
    expect(createPlan(buildDailyDoses('2027-01-10')).finalReminder).toBeNull();
  });

  it('keeps a distant next dose when nearer ones exceed the cap', () => {
    const distantDose = buildScheduledDose({ compoundId: 'compound-2', date: '2027-03-29' });
    const nearDoses = SLOTS.flatMap((slot) => buildDailyDoses('2027-01-18', { slot }));
    const { reminders } = createPlan([...nearDoses, distantDose], { followUpMinutes: 30 });
    expect(reminders).toHaveLength(MAX_DOSE_REMINDERS);
    expect(reminders.at(-1)?.doses).toEqual([distantDose]);
  });

  it('follows up once on a dose that is still unlogged', () => {
    const options = { followUpMinutes: 30, now: new Date('2027-01-04T08:10') };
    expect(createPlan([buildScheduledDose({ state: 'due' })], options).reminders).toMatchObject([
      { fireAt: toIsoInstant('2027-01-04T08:30'), reason: 'followUp' },
    ]);
  });

  it('merges a follow-up with the doses that fall due at the same instant', () => {
    const doses = [
      buildScheduledDose(),
      buildScheduledDose({ compoundId: 'compound-2', time: '08:30' }),
    ];
    expect(createPlan(doses, { followUpMinutes: 30 }).reminders[1]).toMatchObject({
      reason: 'due',
      doses,
    });
  });

  it('replaces the follow-up with a snooze', () => {
    const dose = buildScheduledDose({ state: 'due' });
    const snoozedUntil = toIsoInstant('2027-01-04T08:25');
    const { reminders } = createPlan([dose], {
      snoozes: { [getDoseKey(dose)]: snoozedUntil },
      followUpMinutes: 30,
      now: new Date('2027-01-04T08:10'),
    });
    expect(reminders).toMatchObject([{ fireAt: snoozedUntil, reason: 'snooze' }]);
  });
});

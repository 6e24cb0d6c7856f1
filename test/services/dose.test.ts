import { doseLogs } from '@/db/schema/doseLogs';
import { tombstones } from '@/db/schema/tombstones';
import type { LocalDate } from '@/domain/time/localDate';
import {
  deleteDoseLog,
  logDose,
  restoreDoseLog,
  updateDoseLog,
  type LogDoseInput,
} from '@/services/dose.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { seedVial } from '../support/stockBuilders';

const MONDAY_NIGHT = { date: '2027-01-04', slot: 'night' } as const;

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-04T23:00:00' });
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
  seedVersion(context, compoundId, {
    doseMicros: 2_500_000,
    slots: ['night'],
    slotTimes: { night: '23:30' },
  });
});

afterEach(() => setTimeZone('UTC'));

const logMonday = (input?: Partial<LogDoseInput>) =>
  logDose(context, { compoundId, expectedDose: MONDAY_NIGHT, ...input });
const listLogs = () => context.db.select().from(doseLogs).all();
const getState = (date: LocalDate) =>
  listScheduledDoses(context, { range: { startDate: date, endDate: date } })[0]?.state;

describe('logDose', () => {
  it('logs the scheduled amount now, without a site', () => {
    expect(logMonday().log).toMatchObject({
      status: 'taken',
      amountMicros: 2_500_000,
      takenAt: context.clock.getNow().toISOString(),
      site: null,
    });
  });

  it("logs the compound's default amount by hand", () => {
    expect(logDose(context, { compoundId }).log.amountMicros).toBe(1_000_000);
  });

  it.each(['taken', 'skipped'] as const)('keeps the first log when %s repeats it', (status) => {
    const { log } = logMonday();
    expect(logMonday({ status })).toMatchObject({ outcome: 'alreadyLogged', log });
    expect(listLogs()).toHaveLength(1);
  });

  it('treats a dose as logged when a log without a slot fills it', () => {
    logDose(context, { compoundId });
    expect(logMonday().outcome).toBe('alreadyLogged');
  });

  it('logs a repeated by-hand entry once', () => {
    logDose(context, { compoundId, id: 'entry-1' });
    logDose(context, { compoundId, id: 'entry-1' });
    expect(listLogs()).toHaveLength(1);
  });

  it('leaves the expected dose open after an extra one', () => {
    logDose(context, { compoundId, isExtra: true });
    expect(getState('2027-01-04')).toBe('upcoming');
  });

  it("fills Monday's dose after midnight and leaves Tuesday's open", () => {
    context.clock.setNow('2027-01-05T00:20:00');
    logMonday();
    expect([getState('2027-01-04'), getState('2027-01-05')]).toEqual(['taken', 'upcoming']);
  });

  it("fills Monday's dose when it is logged on Sunday", () => {
    context.clock.setNow('2027-01-03T18:00:00');
    logMonday();
    expect(getState('2027-01-04')).toBe('taken');
  });

  it('records no site for a skipped dose', () => {
    expect(logMonday({ status: 'skipped', site: 'Left thigh' }).log.site).toBeNull();
  });

  it.each([
    ['amountMicros', { amountMicros: 0 }],
    ['amountMicros', { amountMicros: -1 }],
    ['note', { note: 'x'.repeat(2_001) }],
    ['takenAt', { takenAt: '2027-01-06T00:00:00.000Z' }],
  ])('refuses an invalid %s', (field, input) => {
    expect(() => logMonday(input)).toThrow(expect.objectContaining({ details: { field } }));
    expect(listLogs()).toEqual([]);
  });

  it('refuses a dose that the schedule does not have', () => {
    expect(() => logMonday({ expectedDose: { date: '2027-01-04', slot: 'noon' } })).toThrow(
      expect.objectContaining({ code: 'doseNotScheduled' }),
    );
  });

  it('refuses a locked compound', () => {
    const lockedCompoundId = seedCompound(context, { name: 'Testosterone' }).id;
    logMonday();
    lapsePaidTier(context);
    expect(() => logDose(context, { compoundId: lockedCompoundId })).toThrow(
      expect.objectContaining({ code: 'upgradeRequired' }),
    );
  });
});

describe('changing a log', () => {
  it('keeps the local date when a note is edited in another time zone', () => {
    const { log } = logMonday();
    setTimeZone('Pacific/Auckland');
    const edited = updateDoseLog(context, { id: log.id, note: 'Sore' }).log;
    expect(edited).toEqual({ ...log, note: 'Sore' });
  });

  it('makes the dose open again when its log is deleted', () => {
    deleteDoseLog(context, logMonday().log.id);
    expect(getState('2027-01-04')).toBe('upcoming');
  });

  it('restores a deleted log with its deductions and removes its tombstone', () => {
    seedVial(context, compoundId, 10);
    const { log } = logMonday({ site: 'Left thigh', note: 'Fine' });
    expect(restoreDoseLog(context, deleteDoseLog(context, log.id)).log).toEqual(log);
    expect(context.db.select().from(tombstones).all()).toEqual([]);
  });
});

import { insertRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { getEntryStatus } from '@/domain/history/historyEntry';
import { archiveCompound } from '@/services/compound.service';
import { logDose } from '@/services/dose.service';
import {
  getHistoryMonth,
  getLogPage,
  getRecentAdherence,
  type LogPage,
} from '@/services/history.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-26T09:00:00' });
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
  seedVersion(context, compoundId, { type: 'weekdays', weekdays: [1] });
});

function logMonday(date: string, takenDate = date, status: 'taken' | 'skipped' = 'taken') {
  const expectedDose = { date, slot: 'morning' } as const;
  const takenAt = `${takenDate}T08:00:00.000Z`;
  return logDose(context, { compoundId, expectedDose, takenAt, status }).log;
}

function getStatuses(month = '2027-01', filterId?: string) {
  const days = Object.entries(getHistoryMonth(context, { month, compoundId: filterId }));
  return Object.fromEntries(days.map(([date, entries]) => [date, entries.map(getEntryStatus)]));
}

describe('getHistoryMonth', () => {
  it('shows taken, skipped, missed and open doses', () => {
    logMonday('2027-01-04');
    logMonday('2027-01-11', '2027-01-13', 'skipped');
    expect(getStatuses()).toEqual({
      '2027-01-04': ['taken'],
      '2027-01-11': ['skipped'],
      '2027-01-18': ['missed'],
      '2027-01-25': ['planned'],
    });
  });

  it('shows an early dose on the day it was taken, and its own day as done', () => {
    logMonday('2027-01-11', '2027-01-10');
    expect(getStatuses()).toMatchObject({
      '2027-01-10': ['taken'],
      '2027-01-11': ['takenOtherDay'],
    });
  });

  it('leaves a log of another month out of this one', () => {
    logMonday('2027-02-01', '2027-01-26');
    expect(Object.keys(getStatuses('2027-02'))).not.toContain('2027-01-26');
  });

  it('filters by an archived compound', () => {
    logMonday('2027-01-04');
    seedVersion(context, seedCompound(context, { name: 'Testosterone' }).id);
    archiveCompound(context, compoundId);
    expect(getStatuses('2027-01', compoundId)['2027-01-04']).toEqual(['taken']);
  });
});

describe('getLogPage', () => {
  it.each([false, true])('pages through logs with equal times (filtered: %s)', (isFiltered) => {
    const expectedIds = Array.from({ length: 120 }, (_, index) => {
      const takenAt = `2027-01-${10 + (index % 3)}T08:00:00.000Z`;
      return logDose(context, { compoundId, takenAt, isExtra: true }).log;
    })
      .sort((left, right) => (left.takenAt + left.id < right.takenAt + right.id ? 1 : -1))
      .map(({ id }) => id);

    const pages: LogPage[] = [];
    do {
      const cursor = pages.at(-1)?.nextCursor ?? null;
      pages.push(getLogPage(context, { compoundId: isFiltered ? compoundId : undefined, cursor }));
    } while (pages.at(-1)?.nextCursor);

    expect(pages.map(({ entries }) => entries.length)).toEqual([50, 50, 20]);
    expect(pages.flatMap(({ entries }) => entries.map(({ key }) => key))).toEqual(expectedIds);
  });

  it.each([
    [false, true],
    [true, false],
  ])('when a second log of a dose has isExtra %s, sets isDuplicate %s', (isExtra, isDuplicate) => {
    insertRecord(context, doseLogs, { ...logMonday('2027-01-04'), id: 'second', isExtra });
    expect(getLogPage(context, { cursor: null }).entries).toMatchObject([
      { isDuplicate },
      { isDuplicate },
    ]);
  });
});

it('leaves a dose that can still be logged out of adherence', () => {
  logMonday('2027-01-04');
  logMonday('2027-01-11');
  expect(getRecentAdherence(context, {})).toMatchObject({ takenCount: 2, totalCount: 3 });
});

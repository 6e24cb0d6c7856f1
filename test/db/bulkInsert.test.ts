import { bulkInsert, bulkInsertRecords } from '@/db/bulkInsert';
import { deleteRecord } from '@/db/records';
import { compounds } from '@/db/schema/compounds';
import { tombstones } from '@/db/schema/tombstones';

import { createTestContext } from '../support/createTestContext';

function buildRow(index: number): typeof compounds.$inferInsert {
  return {
    id: `compound-${index}`,
    updatedAt: 1,
    name: `Compound ${index}`,
    unit: 'mg',
    defaultDoseMicros: 1,
    color: 'blue',
    isArchived: true,
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

const buildRows = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => buildRow(index));

describe('bulkInsert', () => {
  it('stores more rows than one statement holds', async () => {
    const { db } = await createTestContext();
    expect(bulkInsert(db, compounds, buildRows(1201))).toBe(1201);
    expect(db.select().from(compounds).all().at(-1)).toMatchObject(buildRow(1200));
  });

  it('skips an existing id without overwriting it', async () => {
    const { db } = await createTestContext();
    bulkInsert(db, compounds, [buildRow(0)]);
    expect(bulkInsert(db, compounds, [{ ...buildRow(0), name: 'Other' }])).toBe(0);
    expect(db.select().from(compounds).get()?.name).toBe('Compound 0');
  });

  it('stores nothing when the last row is invalid', async () => {
    const { db } = await createTestContext();
    const invalidRow = { ...buildRow(600), name: null as never };
    expect(() => bulkInsert(db, compounds, [...buildRows(600), invalidRow])).toThrow('NOT NULL');
    expect(db.select().from(compounds).all()).toEqual([]);
  });
});

describe('bulkInsertRecords', () => {
  it('replaces a tombstone with a later version', async () => {
    const context = await createTestContext();
    bulkInsertRecords(context, compounds, [buildRow(0)]);
    deleteRecord(context, compounds, 'compound-0');
    const deletedAt = context.db.select().from(tombstones).get()?.updatedAt ?? Infinity;

    bulkInsertRecords(context, compounds, [buildRow(0)]);

    expect(context.db.select().from(tombstones).all()).toEqual([]);
    expect(context.db.select().from(compounds).get()?.updatedAt).toBeGreaterThan(deletedAt);
  });
});

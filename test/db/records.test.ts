import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { compounds } from '@/db/schema/compounds';
import { tombstones } from '@/db/schema/tombstones';

import { createTestContext } from '../support/createTestContext';

const compound = {
  id: 'compound-1',
  name: 'Semaglutide',
  unit: 'mg',
  defaultDoseMicros: 500_000,
  color: 'violet',
  isArchived: false,
  createdAt: '2027-01-04T07:00:00.000Z',
} as const;

async function createContextWithCompound() {
  const context = await createTestContext();
  insertRecord(context, compounds, compound);
  return context;
}

const getUpdatedAt = (context) => context.db.select().from(compounds).get().updatedAt;

describe('records', () => {
  it('increases updatedAt on an edit when the clock has moved back', async () => {
    const context = await createContextWithCompound();
    const previousUpdatedAt = getUpdatedAt(context);
    context.clock.advance(-60_000);
    updateRecord(context, compounds, compound.id, { name: 'Renamed' });
    expect(getUpdatedAt(context)).toBeGreaterThan(previousUpdatedAt);
  });

  it('leaves a tombstone without content on deletion', async () => {
    const context = await createContextWithCompound();
    deleteRecord(context, compounds, compound.id);
    expect(context.db.select().from(tombstones).all()).toEqual([
      { tableName: 'compounds', recordId: compound.id, updatedAt: expect.any(Number) },
    ]);
  });

  it('outranks the tombstone when a deleted record is inserted again', async () => {
    const context = await createContextWithCompound();
    deleteRecord(context, compounds, compound.id);
    const tombstone = context.db.select().from(tombstones).get();
    insertRecord(context, compounds, compound);
    expect(getUpdatedAt(context)).toBeGreaterThan(tombstone.updatedAt);
  });

  it('rolls back a nested transaction when the outer one fails', async () => {
    const context = await createTestContext();
    const insertThenFail = () =>
      runInTransaction(context.db, () => {
        insertRecord(context, compounds, compound);
        throw new Error('injected failure');
      });
    expect(insertThenFail).toThrow('injected failure');
    expect(context.db.select().from(compounds).all()).toEqual([]);
  });
});

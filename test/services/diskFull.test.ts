import { selectCompounds } from '@/db/queries/compound.queries';
import { createCompound } from '@/services/compound.service';
import { describeError } from '@/services/describeError';

import { createTestContext } from '../support/createTestContext';
import { buildCompound } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';

/** Creates compounds until SQLite reports SQLITE_FULL. */
async function fillDatabase() {
  const context = await createTestContext();
  grantPaidTier(context);
  context.db.executeSql('PRAGMA max_page_count = 1');
  for (let savedCount = 0; savedCount < 100; savedCount += 1) {
    try {
      createCompound(context, buildCompound({ name: `C${savedCount}`, notes: 'x'.repeat(2000) }));
    } catch (error) {
      return { context, error, savedCount };
    }
  }
  throw new Error('max_page_count did not limit the database');
}

describe('a full disk', () => {
  it('is reported as such', async () => {
    const { error } = await fillDatabase();
    expect(describeError(error).userMessage).toMatch(/out of storage/);
  });

  it('keeps every earlier record', async () => {
    const { context, savedCount } = await fillDatabase();
    expect(selectCompounds(context.db)).toHaveLength(savedCount);
  });
});

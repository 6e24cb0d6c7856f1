import { screen, waitFor } from '@testing-library/react-native';

import { logDose } from '@/services/dose.service';

import type { TestContext } from '../support/createTestContext';
import { press, renderApp, reopenApp } from '../support/renderApp';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { grantPaidTier } from '../support/setTier';

async function renderExpiredSubscription() {
  const ids = { vitamin: '', testosterone: '' };
  const { context } = await renderApp({
    seed(seededContext) {
      grantPaidTier(seededContext, 'monthly');
      ids.vitamin = seedScheduledCompound(seededContext, {}, 'Vitamin B12');
      ids.testosterone = seedScheduledCompound(seededContext, {}, 'Testosterone');
      logDose(seededContext, { compoundId: ids.testosterone, takenAt: '2027-01-02T08:00:00Z' });
    },
  });
  context.billing.setOwnedPlan(null);
  return { context, ids };
}

function expectRemindedIds({ notifications }: TestContext, expectedIds: string[]) {
  return waitFor(async () => {
    const doses = (await notifications.listPending()).flatMap((request) => request.doses);
    expect(new Set(doses.map(({ compoundId }) => compoundId))).toEqual(new Set(expectedIds));
  });
}

it('says on Today whose reminders have stopped, and cancels them', async () => {
  const { context, ids } = await renderExpiredSubscription();
  await reopenApp(context);
  expect(await screen.findByText('Reminders have stopped for Vitamin B12')).toBeOnTheScreen();
  await expectRemindedIds(context, [ids.testosterone]);
});

it('locks nothing while the store is unreachable', async () => {
  const { context, ids } = await renderExpiredSubscription();
  context.billing.setMode('unreachable');
  await reopenApp(context);
  await expectRemindedIds(context, Object.values(ids));
  expect(screen.queryByText(/Reminders have stopped/)).toBeNull();
});

it('moves the reminders to the compound that the user chooses', async () => {
  const { context, ids } = await renderExpiredSubscription();
  await reopenApp(context);
  await press('Choose or unlock');
  await press(/Vitamin B12/, 'radio');
  expect(await screen.findByText('Reminders have stopped for Testosterone')).toBeOnTheScreen();
  await expectRemindedIds(context, [ids.vitamin]);
});

it('unlocks every compound after paying again', async () => {
  const { context, ids } = await renderExpiredSubscription();
  await reopenApp(context);
  await press('Choose or unlock');
  await press('Unlock all with Pro');
  await press('Subscribe');
  await expectRemindedIds(context, Object.values(ids));
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByText(/Reminders have stopped/)).toBeNull();
});

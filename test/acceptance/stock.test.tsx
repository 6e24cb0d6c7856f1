import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/durations';
import type { AddVialsInput } from '@/services/vial.service';

import { waitForPendingRequests } from '../support/notificationHelpers';
import { navigateTo, press, renderApp } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { seedVial } from '../support/stockBuilders';

/** 0.5 mg on Mondays, due now, with one opened vial. */
function renderWithVial(amount: number, overrides?: Partial<AddVialsInput>) {
  return renderApp({
    isPaid: true,
    now: '2027-01-04T08:10:00',
    seed: (context) => {
      const { id } = seedCompound(context, { defaultDoseMicros: 500_000 });
      seedVersion(context, id, { type: 'weekdays', weekdays: [1], doseMicros: 500_000 });
      seedVial(context, id, amount, { openedDate: '2027-01-04', ...overrides });
    },
  });
}

it('acceptance check 5: logging lowers the active vial, and deleting the log restores it', async () => {
  await renderWithVial(2);
  await press('Log Semaglutide');
  await press(/^Inventory/);
  expect(await screen.findByText('1.5')).toBeTruthy();

  await press('Back');
  await press(/^Semaglutide, taken/);
  await press('Delete log');
  await press(/^Inventory/);
  expect(await screen.findByText('2')).toBeTruthy();
  expect(screen.getByRole('img', { name: '100% full' })).toBeTruthy();
});

it('acceptance check 6: crossing the threshold shows the badge and sends a notification', async () => {
  const { context } = await renderWithVial(1.4, { lowThresholdMicros: 1_000_000 });
  const { notifications } = context;
  expect(screen.getByRole('button', { name: 'Inventory' })).toBeTruthy();

  await press('Log Semaglutide');
  expect(await screen.findByRole('button', { name: 'Inventory, 1 warning' })).toBeTruthy();
  await navigateTo('Inventory');
  expect(screen.getByText('0.9')).toBeTruthy();
  expect(screen.getByText('Low stock')).toBeTruthy();

  const expectedRequest = expect.objectContaining({ title: 'Stock is running low' });
  await waitForPendingRequests(context, (requests) =>
    expect(requests).toContainEqual(expectedRequest),
  );
  context.clock.advance(MINUTE_MS);
  expect(await notifications.listPresented()).toEqual([expectedRequest]);
});

import { screen } from '@testing-library/react-native';

import { waitForPendingRequests } from '../support/notificationHelpers';
import { press, renderApp } from '../support/renderApp';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

it('acceptance check 12: in airplane mode a dose is logged and the next reminder stays scheduled', async () => {
  const { context } = await renderApp({
    seed(context) {
      context.billing.mode = 'unreachable';
      seedScheduledCompound(context);
    },
  });
  await waitForPendingRequests(context, ([request]) =>
    expect(request?.fireAt).toBe('2027-01-04T08:00:00.000Z'),
  );

  await press('Log Semaglutide');

  expect(await screen.findByRole('button', { name: /^Semaglutide, taken/ })).toBeOnTheScreen();
  await waitForPendingRequests(context, ([request]) =>
    expect(request?.fireAt).toBe('2027-01-05T08:00:00.000Z'),
  );
  expect(context.http.requests).toEqual([]);
});

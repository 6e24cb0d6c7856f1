import { screen } from '@testing-library/react-native';

import type { TestContext } from '../support/createTestContext';
import { waitForPendingRequests } from '../support/notificationHelpers';
import { navigateTo, pickValue, press, renderApp } from '../support/renderApp';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

async function openSettings(configure?: (context: TestContext) => void) {
  const { context } = await renderApp({
    seed(context) {
      seedScheduledCompound(context);
      configure?.(context);
    },
  });
  await navigateTo('ReminderSettings');
  return context;
}

describe('Settings, Reminders', () => {
  it('shows the next reminder and how far ahead reminders are set', async () => {
    await openSettings();
    expect(await screen.findByText('Today, 8:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Mon 18 Jan')).toBeOnTheScreen();
  });

  it('moves the reminders with the morning time', async () => {
    await openSettings();
    await press(/^Morning/);
    await pickValue('09:15');
    expect(await screen.findByText('Today, 9:15 AM')).toBeOnTheScreen();
  });

  it('puts names into pending reminders when asked to', async () => {
    const context = await openSettings();
    await press('Show names and amounts', 'switch');
    await waitForPendingRequests(context, ([request]) =>
      expect(request?.body).toBe('Semaglutide 1 mg'),
    );
  });

  it('adds a follow-up', async () => {
    const context = await openSettings();
    await press(/^Follow-up/);
    await press('After 30 minutes', 'radio');
    await waitForPendingRequests(context, ([, request]) =>
      expect(request).toMatchObject({
        fireAt: '2027-01-04T08:30:00.000Z',
        title: 'Your morning dose is not logged yet',
      }),
    );
  });

  it('cancels everything when reminders are turned off', async () => {
    const context = await openSettings();
    await screen.findByText('Today, 8:00 AM');
    await press('Remind me on this phone', 'switch');
    await waitForPendingRequests(context, (requests) => expect(requests).toEqual([]));
  });

  it('sends a test reminder', async () => {
    const context = await openSettings();
    await press('Send a test reminder');
    await waitForPendingRequests(context, ([request]) => expect(request?.kind).toBe('test'));
  });

  it('says why a test reminder cannot be sent', async () => {
    await openSettings(({ notifications }) => (notifications.permission = 'denied'));
    await press('Send a test reminder');
    expect(await screen.findByText(/Allow them in your phone’s settings first/)).toBeOnTheScreen();
  });
});

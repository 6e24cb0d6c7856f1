import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { doseLogs } from '@/db/schema/doseLogs';
import { MINUTE_MS } from '@/domain/time/durations';
import { getPreferences, updatePreferences } from '@/services/preferences.service';

import { respondToNotification } from '../support/notificationHelpers';
import { reconcileDoseReminders } from '../support/reminderHelpers';
import { flushUpdates, press, renderApp, reopenApp } from '../support/renderApp';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

const LOCK_TITLE = 'Vialnote is locked';

function renderWithLock(result: 'success' | 'failed' | 'unavailable') {
  return renderApp({
    seed(context) {
      updatePreferences(context, { isAppLockEnabled: true });
      context.deviceLock.result = result;
    },
  });
}

async function renderUnlockedApp() {
  const { context } = await renderWithLock('success');
  await screen.findByRole('tab', { name: 'Today' });
  context.deviceLock.result = 'failed';
  return context;
}

describe('app lock', () => {
  it('hides the app at launch while authentication fails', async () => {
    await renderWithLock('failed');
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
  });

  it('opens after the user presses Unlock and authenticates', async () => {
    const { context } = await renderWithLock('failed');
    context.deviceLock.result = 'success';
    await press('Unlock');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens when the phone no longer has a passcode', async () => {
    await renderWithLock('unavailable');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('does not prompt again when a cancelled prompt returns to the app', async () => {
    const { context } = await renderWithLock('failed');
    act(() => context.appLifecycle.setState('inactive'));
    act(() => context.appLifecycle.setState('active'));
    await flushUpdates();
    expect(context.deviceLock.promptCount).toBe(1);
  });

  it('locks when the user leaves the app', async () => {
    await reopenApp(await renderUnlockedApp());
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('stays unlocked on returning from a picker', async () => {
    const context = await renderUnlockedApp();
    context.appLifecycle.hasSystemScreen = true;
    await reopenApp(context);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('locks when a picker was left open for over five minutes', async () => {
    const context = await renderUnlockedApp();
    context.appLifecycle.hasSystemScreen = true;
    await reopenApp(context, new Date(context.clock.getNow().getTime() + 6 * MINUTE_MS));
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('locks when the app is rendered again in a process that kept running', async () => {
    const { context, store } = await renderWithLock('success');
    await screen.findByRole('tab', { name: 'Today' });
    context.deviceLock.result = 'failed';
    screen.unmount();
    render(<App store={store} />);
    await flushUpdates();
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('withholds a notification action that arrives after a picker timed out', async () => {
    const context = await renderUnlockedApp();
    seedScheduledCompound(context);
    const [request] = await reconcileDoseReminders(context);
    context.appLifecycle.hasSystemScreen = true;
    act(() => context.appLifecycle.setState('background'));
    context.clock.setNow('2027-01-04T08:05');

    await respondToNotification(context, { action: 'log', request });
    await reopenApp(context);

    expect(context.db.select().from(doseLogs).all()).toEqual([]);
  });

  it('hides the app-switcher preview once it is turned on', async () => {
    const { context } = await renderApp();
    await press('Settings', 'tab');
    await press('App lock', 'switch');
    await flushUpdates();
    expect(context.deviceLock.isPreviewHidden).toBe(true);
  });

  it('stays off and says why when the phone has no passcode', async () => {
    const { context } = await renderApp();
    context.deviceLock.result = 'unavailable';
    await press('Settings', 'tab');
    await press('App lock', 'switch');
    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
    expect(getPreferences(context).isAppLockEnabled).toBe(false);
  });
});

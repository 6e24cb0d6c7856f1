import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootRoutes } from '@/navigation/routes';
import { updatePreferences } from '@/services/preferences.service';
import { api } from '@/store/api';
import { createAppStore, type AppStore } from '@/store/createAppStore';

import { createTestAdapters, type TestContext, type TestOptions } from './createTestContext';
import { grantPaidTier } from './setTier';

interface RenderOptions extends TestOptions {
  isPaid?: boolean;
  hasCompletedOnboarding?: boolean;
  /** Runs before the first render, to store records or configure fakes. */
  seed?: (context: TestContext) => unknown;
}

const renderedStores: AppStore[] = [];

afterEach(() => {
  cleanup();
  // Clears the query cache's expiry timers.
  for (const store of renderedStores.splice(0)) store.dispatch(api.util.resetApiState());
});

/** Lets pending queries, mutations and their renders finish. */
export function flushUpdates(): Promise<void> {
  const waitForTimers = () => new Promise<void>((resolve) => setTimeout(resolve));
  // The second wait covers the timers that a finished mutation starts.
  return act(() => waitForTimers().then(waitForTimers));
}

/** Renders the whole app on real SQLite. */
export async function renderApp({
  isPaid = false,
  hasCompletedOnboarding = true,
  seed,
  ...options
}: RenderOptions = {}) {
  const store = createAppStore(await createTestAdapters(options));
  const context = store.context as TestContext;
  updatePreferences(context, { hasCompletedOnboarding });
  if (isPaid) grantPaidTier(context);
  await seed?.(context);
  renderedStores.push(store);
  render(<App store={store} />);
  await screen.findAllByRole('heading');
  await flushUpdates();
  return { store, context };
}

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Waits for a control with `role` and `name`, and presses it. */
export async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Completes an open date or time picker. `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(value: string): Promise<void> {
  fireEvent(await screen.findByLabelText(/ picker$/), 'change', { target: { value } });
  await press('Done');
}

export async function navigateTo<Name extends keyof RootRoutes>(
  name: Name,
  params?: RootRoutes[Name],
): Promise<void> {
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await flushUpdates();
}

/** Leaves the app and returns to it, at `now` if given. */
export async function reopenApp(context: TestContext, now?: Date | string): Promise<void> {
  act(() => context.appLifecycle.setState('background'));
  if (now) context.clock.setNow(now);
  act(() => context.appLifecycle.setState('active'));
  await flushUpdates();
}

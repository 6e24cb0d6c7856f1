import type { AppLifecycle } from '@/platform/appLifecycle';

/** Ends early when the app leaves the foreground, since its timers stop there. */
export function waitWhileActive(appLifecycle: AppLifecycle, durationMs: number): Promise<void> {
  return new Promise((resolve) => {
    if (appLifecycle.getState() !== 'active') return resolve();
    const timer = setTimeout(finish, durationMs);
    const removeListener = appLifecycle.addListener(finish);
    function finish() {
      clearTimeout(timer);
      removeListener();
      resolve();
    }
  });
}

import type { AppLifecycle, AppLifecycleState } from '@/platform/appLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  reloadCount = 0;
  hasSystemScreen = false;
  private state: AppLifecycleState = 'active';
  private readonly listeners = new Set<(state: AppLifecycleState) => void>();

  getState() {
    return this.state;
  }

  isSystemScreenOpen() {
    return this.hasSystemScreen;
  }

  setState(state: AppLifecycleState) {
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }

  addListener(listener: (state: AppLifecycleState) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async reload() {
    this.reloadCount += 1;
  }
}

import type { BackgroundScheduler } from '@/platform/backgroundScheduler';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task?: () => Promise<void>;

  async registerPeriodicTask(task: () => Promise<void>) {
    this.task = task;
  }

  /** Runs the task as the operating system would. */
  async runTask() {
    if (!this.task) throw new Error('runTask was called before registerPeriodicTask');
    await this.task();
  }
}

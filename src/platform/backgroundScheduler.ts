export interface BackgroundScheduler {
  /**
   * Asks the operating system to run `task` periodically, at times of its choosing. Must be called
   * while the entry module loads, because a background launch mounts no React tree.
   */
  registerPeriodicTask(task: () => Promise<void>): Promise<void>;
}

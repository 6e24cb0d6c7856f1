export interface BackgroundLease {
  /** True once the app has been in the background with no time left, and so was suspended. */
  hasExpired(): boolean;
  release(): void;
}

/** Keeps JavaScript and its connections running for a short time after the user leaves the app. */
export interface BackgroundTime {
  acquire(): BackgroundLease;
}

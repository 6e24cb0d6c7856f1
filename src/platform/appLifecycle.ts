/** `inactive` is the iOS state during the app switcher and system prompts. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** True while a picker, share sheet or prompt that the app opened is showing. */
  isSystemScreenOpen(): boolean;
  /** Returns a function that removes the listener. */
  addListener(listener: (state: AppLifecycleState) => void): () => void;
  /** Restarts the JavaScript runtime. */
  reload(): Promise<void>;
}

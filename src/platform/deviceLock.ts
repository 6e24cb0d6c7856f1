/** `unavailable` means that the phone has no passcode, and so nothing to check against. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

export interface DeviceLock {
  /** Asks for the face or fingerprint, with the phone's passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

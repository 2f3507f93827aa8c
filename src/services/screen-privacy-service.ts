export interface ScreenPrivacyService {
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  enableProtection: () => Promise<void>;
}

export interface DeviceAuthService {
  /** True if the phone has a passcode, with or without biometrics. */
  hasPasscode: () => Promise<boolean>;
  /**
   * Asks for biometrics or the passcode, and resolves to false if the user fails or cancels. The
   * prompt changes the app's lifecycle state.
   */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}

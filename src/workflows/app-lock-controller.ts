import type { Database } from '@/db/database';
import { getSettings } from '@/db/settings';
import { MINUTE_MS } from '@/domain/dates';
import type { Services } from '@/services/services';

import { logError } from './log-error';
import type { SystemUiRunner } from './system-ui';

const RELOCK_DELAY_MS = MINUTE_MS;
/** Long enough to take a photo or to confirm a payment in a bank's app. */
const SYSTEM_UI_RELOCK_DELAY_MS = 10 * MINUTE_MS;

/** `covered` hides the content of an unlocked app that is not active, as in the app switcher. */
export type AppLockState = 'unlocked' | 'covered' | 'locked';

type AuthenticationResult = 'accepted' | 'rejected' | 'noPasscode';

type AppLockServices = Pick<Services, 'appLifecycle' | 'clock' | 'deviceAuth' | 'toast'>;

/** Decides when the app's content is hidden. Only `runSystemUi` can reject. */
export class AppLockController {
  private readonly services: AppLockServices;
  private readonly database: Database;
  private readonly onChange: (state: AppLockState) => void;
  private isLocked = false;
  /** The prompt opens by itself once per locking, so that cancelling it does not reopen it. */
  private isPromptDue = false;
  private isAuthenticating = false;
  private systemUiCount = 0;
  /** A resume within this interval does not lock. Null until the app enters the background. */
  private gracePeriod: { startInstant: number; endInstant: number } | null = null;

  constructor(
    services: AppLockServices,
    database: Database,
    onChange: (state: AppLockState) => void,
  ) {
    this.services = services;
    this.database = database;
    this.onChange = onChange;
  }

  /** Locks the app if the setting is on, and follows its lifecycle. Returns the stop function. */
  startListening(): () => void {
    this.lockIfEnabled();
    this.updateState();
    return this.services.appLifecycle.addListener(() => this.updateState());
  }

  runSystemUi: SystemUiRunner = async (openSystemUi) => {
    this.systemUiCount += 1;
    try {
      return await openSystemUi();
    } finally {
      this.systemUiCount -= 1;
      this.updateState();
    }
  };

  /** A call made while a prompt is open, as from a double tap, resolves to `rejected`. */
  async authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isAuthenticating) {
      return 'rejected';
    }
    const { deviceAuth } = this.services;
    this.isAuthenticating = true;
    try {
      if (!(await deviceAuth.hasPasscode())) {
        return 'noPasscode';
      }
      const isAccepted = await this.runSystemUi(() => deviceAuth.authenticateUser(promptMessage));
      return isAccepted ? 'accepted' : 'rejected';
    } catch (error) {
      logError('Device authentication failed.', error);
      return 'rejected';
    } finally {
      this.isAuthenticating = false;
    }
  }

  /** Also unlocks a phone whose passcode was removed, because no prompt can succeed there. */
  async unlockApp(): Promise<void> {
    const result = await this.authenticateUser('Unlock Planner');
    if (result === 'rejected') {
      return;
    }
    if (result === 'noPasscode') {
      this.services.toast.showError('App lock needs a phone passcode');
    }
    this.isLocked = false;
    this.updateState();
  }

  private lockIfEnabled(): void {
    this.isLocked = getSettings(this.database).appLockOn;
    this.isPromptDue = this.isLocked;
  }

  private updateState(): void {
    const lifecycleState = this.services.appLifecycle.getState();
    if (lifecycleState === 'active') {
      this.handleResume();
    } else if (lifecycleState === 'background') {
      this.updateGracePeriod();
    }

    if (this.isLocked) {
      this.onChange('locked');
    } else {
      this.onChange(lifecycleState === 'active' ? 'unlocked' : 'covered');
    }
  }

  /** System UI that opens or closes in the background can shorten the period, never extend it. */
  private updateGracePeriod(): void {
    const { instant } = this.services.clock.getNow();
    const delayMs = this.systemUiCount > 0 ? SYSTEM_UI_RELOCK_DELAY_MS : RELOCK_DELAY_MS;
    this.gracePeriod ??= { startInstant: instant, endInstant: Infinity };
    this.gracePeriod.endInstant = Math.min(this.gracePeriod.endInstant, instant + delayMs);
  }

  private handleResume(): void {
    if (this.gracePeriod !== null) {
      const { startInstant, endInstant } = this.gracePeriod;
      const { instant } = this.services.clock.getNow();
      this.gracePeriod = null;
      // Before `startInstant` the clock was set back, so the real duration is unknown.
      if (instant < startInstant || instant >= endInstant) {
        this.lockIfEnabled();
      }
    }
    if (this.isPromptDue) {
      this.isPromptDue = false;
      void this.unlockApp();
    }
  }
}

import type { Database } from '@/db/database';
import { getSettings } from '@/db/settings';
import { MINUTE_MS } from '@/domain/dates';
import type { Services } from '@/services/services';

import { logError } from './log-error';
import type { SystemUiRunner } from './system-ui';

const RELOCK_DELAY_MS = MINUTE_MS;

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
  /** When the app was first in the background with no system UI open; null after it resumes. */
  private backgroundInstant: number | null = null;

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
    const { appLifecycle, clock } = this.services;
    const lifecycleState = appLifecycle.getState();
    if (lifecycleState === 'active') {
      this.handleResume();
    } else if (lifecycleState === 'background' && this.systemUiCount === 0) {
      this.backgroundInstant ??= clock.getNow().instant;
    }

    if (this.isLocked) {
      this.onChange('locked');
    } else {
      this.onChange(lifecycleState === 'active' ? 'unlocked' : 'covered');
    }
  }

  private handleResume(): void {
    if (this.backgroundInstant !== null) {
      const elapsedMs = this.services.clock.getNow().instant - this.backgroundInstant;
      this.backgroundInstant = null;
      // A negative duration means that the clock was set back, so the real one is unknown.
      if (elapsedMs >= RELOCK_DELAY_MS || elapsedMs < 0) {
        this.lockIfEnabled();
      }
    }
    if (this.isPromptDue) {
      this.isPromptDue = false;
      void this.unlockApp();
    }
  }
}

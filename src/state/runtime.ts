import { createStore } from 'jotai';

import type { Database } from '@/db/database';
import { getSettings } from '@/db/settings';
import type { Services } from '@/services/services';
import { AppLockController } from '@/workflows/app-lock-controller';
import { EntitlementController } from '@/workflows/entitlement-controller';
import { readEntitlement } from '@/workflows/entitlement-storage';
import { launchApp } from '@/workflows/launch';
import { logError } from '@/workflows/log-error';
import { ReminderScheduler } from '@/workflows/reminder-scheduler';
import { trackSystemUi } from '@/workflows/system-ui';

import { databaseRevisionAtom } from './database-revision-atom';
import {
  appLockStateAtom,
  entitlementAtom,
  reminderStatusAtom,
  tappedReminderDateAtom,
} from './runtime-atoms';
import { waitForPaint } from './wait-for-paint';

/** The objects that live as long as one launch. */
export interface Runtime {
  /** The device's services, with the calls that open system UI reported to `appLock`. */
  services: Services;
  database: Database;
  store: ReturnType<typeof createStore>;
  appLock: AppLockController;
  entitlements: EntitlementController;
  reminders: ReminderScheduler;
}

/** Rejects if the database cannot be opened. It waits for the keychain, but never for the store. */
export async function createRuntime(deviceServices: Services): Promise<Runtime> {
  const [database, entitlement] = await Promise.all([
    launchApp(deviceServices),
    readEntitlement(deviceServices.secureStorage),
  ]);
  const store = createStore();
  store.set(entitlementAtom, entitlement);

  const appLock = new AppLockController(deviceServices, database, (state) =>
    store.set(appLockStateAtom, state),
  );
  const services = trackSystemUi(deviceServices, appLock.runSystemUi);
  const entitlements = new EntitlementController(services, entitlement, (newEntitlement) =>
    store.set(entitlementAtom, newEntitlement),
  );
  const reminders = new ReminderScheduler(services, database, (status) =>
    store.set(reminderStatusAtom, status),
  );

  // The trial start is missing if its keychain write failed when the disclaimer was accepted.
  if (getSettings(database).disclaimerAcceptedAt !== null) {
    await entitlements.startTrial();
  }
  return { services, database, store, appLock, entitlements, reminders };
}

/** Connects `runtime` to the phone's events and to every write. Returns the stop function. */
export function startRuntime(runtime: Runtime): () => void {
  const { services, store, appLock, entitlements, reminders } = runtime;

  services.screenPrivacy.enableProtection().catch((error: unknown) => {
    logError('Enabling the screen protection failed.', error);
  });
  // Reminders wait for the paint, so that they delay neither the first screen nor a tap.
  void waitForPaint().then(() => reminders.rescheduleReminders());

  const stopFunctions = [
    appLock.startListening(),
    entitlements.startListening(),
    reminders.startListening(),
    store.sub(databaseRevisionAtom, () => {
      void waitForPaint().then(() => reminders.syncReminders());
    }),
    services.notifications.addTapListener((date) => store.set(tappedReminderDateAtom, date)),
  ];
  return () => {
    for (const stopListening of stopFunctions) {
      stopListening();
    }
  };
}

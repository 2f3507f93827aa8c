import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { App } from '@/app-root';
import { saveCycle } from '@/db/cycle-writes';
import { acceptDisclaimer } from '@/db/settings';
import type { NotificationPermission } from '@/services/notification-service';

import { buildCyclePlan, type CycleOverrides } from '../dev/sample-data/plan-builders';
import { FakeDateTimeField } from '../dev/stand-ins/fake-date-time-field';
import { createTestApp, type TestApp } from './create-test-app';
import type { TestServicesOptions } from './create-test-services';
import { flushUpdates } from './screen-actions';

/** Launches the whole app, with the real router, on the stand-ins and database of `app`. */
export async function renderApp(app: Pick<TestApp, 'services'>, path?: string) {
  jest.useFakeTimers();
  const services = { ...app.services, DateTimeField: FakeDateTimeField };
  render(<App services={services} routeContext={getMockContext('./src/app')} />);
  await flushUpdates();

  if (path !== undefined) {
    act(() => router.navigate(path));
    await flushUpdates();
  }
}

interface OnboardedAppOptions extends TestServicesOptions {
  cycles?: CycleOverrides[];
  /** Defaults to true, so that the clock can move freely. Otherwise the trial starts at launch. */
  isPurchased?: boolean;
  /** Defaults to `granted`, so that no reminder banner hides another banner. */
  notificationPermission?: NotificationPermission;
}

/** Returns an app that is past its first launch and holds `cycles`. It is not rendered yet. */
export async function createOnboardedApp({
  cycles = [],
  isPurchased = true,
  notificationPermission = 'granted',
  ...options
}: OnboardedAppOptions = {}) {
  const app = await createTestApp(options);
  app.commitWrite(acceptDisclaimer, undefined);
  app.services.notifications.permission = notificationPermission;
  if (isPurchased) {
    app.services.billing.setPurchaseState('purchased');
  }
  for (const cycle of cycles) {
    app.commitWrite(saveCycle, { plan: buildCyclePlan(cycle) });
  }
  return app;
}

/** Creates an onboarded app and renders it at `path`. */
export async function startApp({ path, ...options }: OnboardedAppOptions & { path?: string } = {}) {
  const app = await createOnboardedApp(options);
  await renderApp(app, path);
  return app;
}

import type { Database as SqlJsDatabase } from 'sql.js';

import { addResumeListener } from '@/services/app-lifecycle-service';
import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { FailureInjector } from './failure-injector';
import { FakeAppLifecycleService } from './fake-app-lifecycle-service';
import { FakeClockService } from './fake-clock-service';
import { FakeDatabaseService } from './fake-database-service';
import { FakeHapticsService } from './fake-haptics-service';
import { FakeLocaleService } from './fake-locale-service';
import { FakeToastService } from './fake-toast-service';

export interface FakeServices extends Omit<Services, 'DateTimeField'> {
  failures: FailureInjector;
  database: FakeDatabaseService;
  clock: FakeClockService;
  appLifecycle: FakeAppLifecycleService;
  locale: FakeLocaleService;
  toast: FakeToastService;
  haptics: FakeHapticsService;
}

/** Builds the stand-ins that the preview and the tests share. None needs React or a DOM. */
export function createFakeServices(sqlJsDatabase: SqlJsDatabase): FakeServices {
  const failures = new FailureInjector();
  const clock = new FakeClockService();
  const appLifecycle = new FakeAppLifecycleService();
  addResumeListener(appLifecycle, () => clock.notifyListeners());

  return {
    failures,
    database: new FakeDatabaseService(sqlJsDatabase, failures),
    clock,
    appLifecycle,
    locale: new FakeLocaleService(),
    generateId: createIdGenerator(() => crypto.randomUUID()),
    toast: new FakeToastService(),
    haptics: new FakeHapticsService(),
  };
}

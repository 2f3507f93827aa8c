import { runWrite, type Write } from '@/db/database';
import { launchApp } from '@/workflows/launch';

import { createTestServices, type TestServicesOptions } from './create-test-services';

/** Returns stand-ins with a migrated, empty SQLite database, and no UI. */
export async function createTestApp(options?: TestServicesOptions) {
  const services = await createTestServices(options);
  const database = await launchApp(services);

  /** Commits `write` at the fake clock's current time. */
  function commitWrite<Input = void, Output = void>(write: Write<Input, Output>, input: Input) {
    const context = { database, now: services.clock.getNow(), generateId: services.generateId };
    return runWrite(context, write, input);
  }

  return { services, database, commitWrite };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

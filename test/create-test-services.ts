import initSqlJs from 'sql.js';

import type { LocalDateTime } from '@/domain/dates';
import type { Locale } from '@/domain/locale';

import { createFakeServices, type FakeServices } from '../dev/stand-ins/create-fake-services';

export type TestServices = FakeServices;

export interface TestServicesOptions {
  now?: LocalDateTime;
  timeZone?: string;
  locale?: Partial<Locale>;
}

/** Returns the stand-ins of a phone with a fresh install. The database is not migrated yet. */
export async function createTestServices({
  now = '2027-01-08T09:41',
  timeZone = 'America/New_York',
  locale = {},
}: TestServicesOptions = {}): Promise<TestServices> {
  const sqlJs = await initSqlJs();
  const services = createFakeServices({
    sqlJsDatabase: new sqlJs.Database(),
    files: new Map(),
    keychainEntries: new Map(),
  });
  services.clock.setDateTime(now, timeZone);
  services.locale.setLocale(locale);
  return services;
}

import initSqlJs from 'sql.js';

import { launchApp } from '@/workflows/launch';

import { createFakeServices } from '../../dev/stand-ins/create-fake-services';
import type { TestApp } from '../create-test-app';

interface PhoneStorage {
  databaseBytes: Uint8Array;
  files: Map<string, Uint8Array>;
}

/** Returns `id-1`, `id-2` and so on, so that two runs produce equal data. */
function createSequentialIdGenerator() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `id-${idCount}`;
  };
}

export function readStorage({ services }: Pick<TestApp, 'services'>): PhoneStorage {
  const { database, fileSystem } = services;
  return {
    databaseBytes: database.client.exportBytes(),
    files: new Map(fileSystem.listPaths().map((path) => [path, fileSystem.getBytes(path)])),
  };
}

/** Launches the app on a copy of `storage`, at 2027-01-08T09:41 in New York. */
export async function launchFromStorage({ databaseBytes, files }: PhoneStorage) {
  const sqlJs = await initSqlJs();
  const services = createFakeServices({
    sqlJsDatabase: new sqlJs.Database(new Uint8Array(databaseBytes)),
    files: new Map(files),
    keychainEntries: new Map(),
  });
  services.clock.setDateTime('2027-01-08T09:41', 'America/New_York');
  services.generateId = createSequentialIdGenerator();
  return { services, database: await launchApp(services) };
}

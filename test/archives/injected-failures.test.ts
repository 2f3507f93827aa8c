import { saveCycle } from '@/db/cycle-writes';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesTaken } from '@/db/dose-writes';
import { deletePhoto } from '@/db/photos';
import { saveVial } from '@/db/vial-writes';
import { clearAllData } from '@/workflows/clear-all-data';
import { launchApp } from '@/workflows/launch';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { buildJpeg } from '../build-jpeg';
import type { TestApp } from '../create-test-app';
import { silenceConsole } from '../silence-console';
import { addPhoto, createFilledApp } from './fill-every-table';
import { launchFromStorage, readStorage } from './phone-storage';
import { readSnapshot } from './read-snapshot';
import { createRestoredApp, exportArchive, importArchive } from './transfer-actions';

type Phone = Pick<TestApp, 'database' | 'services'>;

let initialStorage: ReturnType<typeof readStorage>;
let archive: Uint8Array;

// The archive adds, changes and removes rows and photos, so that every step has work to do.
beforeAll(async () => {
  const app = await createFilledApp();
  const otherApp = await createRestoredApp(app);
  const doseIds = listComponentDoses(otherApp.database, 'cycle-1-0').map(({ id }) => id);
  const plan = buildCyclePlan({ id: 'cycle-2', components: [{ durationDays: 1 }] });
  otherApp.commitWrite(markDosesTaken, { doseIds: doseIds.slice(0, 6), takenAt: 'now' });
  otherApp.commitWrite(saveCycle, { plan });
  otherApp.commitWrite(saveVial, buildVialInput({ id: 'vial-2', mixedDate: '2027-01-08' }));
  otherApp.commitWrite(deletePhoto, 'photo-1');
  addPhoto(otherApp, { id: 'photo-2' }, buildJpeg(8, 8));
  addPhoto(otherApp, { id: 'photo-3' });
  archive = await exportArchive(otherApp);
  initialStorage = readStorage(app);
});

const OPERATIONS: Record<string, (phone: Phone) => Promise<unknown>> = {
  Replace: (phone) => importArchive(phone, archive, 'replace'),
  Merge: (phone) => importArchive(phone, archive, 'merge'),
  Clear: ({ database, services }) => clearAllData(database, services),
};

/** Runs `operation` on a copy of the phone, and returns the state after the next launch. */
async function runAndRelaunch(operation: (phone: Phone) => unknown) {
  const phone = await launchFromStorage(initialStorage);
  const { services } = phone;
  services.failures.reset();
  await operation(phone);
  const { operationCount } = services.failures;

  services.failures.reset();
  const snapshot = readSnapshot({ services, database: await launchApp(services) });
  const stagedPaths = services.fileSystem.listPaths('/cache/staging');
  services.database.client.close();
  return { operationCount, state: JSON.stringify({ snapshot, stagedPaths }) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it.each([
    ['a failure', 'failOperation'],
    ['a kill', 'failFromOperation'],
  ] as const)('leaves all old or all new data after %s at any operation', async (_, method) => {
    silenceConsole('error');
    const { state: oldState } = await runAndRelaunch(() => undefined);
    const { state: newState, operationCount } = await runAndRelaunch(operation);

    const states = new Set<string>();
    for (let operationNumber = 1; operationNumber <= operationCount; operationNumber += 1) {
      const { state } = await runAndRelaunch((phone) => {
        phone.services.failures[method](operationNumber);
        return operation(phone);
      });
      states.add(state);
    }

    expect([...states]).toEqual([oldState, newState]);
  });
});

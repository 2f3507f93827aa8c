import { getSettings, setAppLock } from '@/db/settings';

import { addPhoto, createFilledApp, LOGGED_WORD } from '../../test/archives/fill-every-table';
import { readStorage } from '../../test/archives/phone-storage';
import { readSnapshot } from '../../test/archives/read-snapshot';
import { exportArchive, requireOutput, stageArchive } from '../../test/archives/transfer-actions';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { silenceConsole } from '../../test/silence-console';
import { clearAllData } from './clear-all-data';
import { createExport, shareExport } from './create-export';
import { launchApp } from './launch';
import { ReminderScheduler } from './reminder-scheduler';

/** Has an old export, a staged import, and reminders that are pending and shown. */
async function createUsedApp() {
  const app = await createFilledApp();
  app.commitWrite(setAppLock, true);
  await stageArchive(app, await exportArchive(app));
  await shareExport(app, requireOutput(await createExport(app)));
  app.services.notifications.permission = 'granted';
  await new ReminderScheduler(app.services, app.database, jest.fn()).rescheduleReminders();
  app.services.clock.setDateTime('2027-01-09T12:00');
  return app;
}

/** Returns the paths of the files, the database included, whose bytes hold logged text. */
function searchFiles(app: TestApp) {
  const { databaseBytes, files } = readStorage(app);
  return [...files.set('planner.db', databaseBytes)]
    .filter(([, bytes]) => Buffer.from(bytes).includes(LOGGED_WORD))
    .map(([path]) => path);
}

/** Runs Clear on a phone whose files and notifications fail after the rows are deleted. */
function interruptClear({ database, services }: TestApp) {
  silenceConsole('error');
  const rejectCall = () => Promise.reject(new Error('Killed.'));
  return clearAllData(database, {
    ...services,
    fileSystem: { ...services.fileSystem, listFiles: rejectCall, purgeTemporaryFiles: rejectCall },
    notifications: { ...services.notifications, clearNotifications: rejectCall },
  });
}

it('leaves the rows of a fresh install', async () => {
  const app = await createUsedApp();

  await clearAllData(app.database, app.services);

  expect(readSnapshot(app)).toEqual(readSnapshot(await createTestApp()));
});

it('leaves the settings of a fresh install', async () => {
  const [app, freshApp] = await Promise.all([createUsedApp(), createTestApp()]);

  await clearAllData(app.database, app.services);

  expect(getSettings(app.database)).toEqual(getSettings(freshApp.database));
});

it('leaves no logged text in the bytes of any file', async () => {
  const app = await createUsedApp();
  expect(searchFiles(app)).toEqual([expect.stringMatching(/data\.json$/), 'planner.db']);

  await clearAllData(app.database, app.services);

  expect(searchFiles(app)).toEqual([]);
});

it('deletes the photos, old exports and temporary files', async () => {
  const { database, services } = await createUsedApp();

  await clearAllData(database, services);

  expect(services.fileSystem.listPaths()).toEqual([]);
});

it('leaves no notification pending or shown', async () => {
  const { database, services } = await createUsedApp();

  await clearAllData(database, services);

  expect(services.notifications).toMatchObject({ scheduled: [], delivered: [] });
});

describe('an interrupted Clear', () => {
  it('is reported as unfinished', async () => {
    expect(await interruptClear(await createUsedApp())).toBe('unfinished');
  });

  it('finishes at the next launch', async () => {
    const app = await createUsedApp();
    app.services.fileSystem.setBytes('/cache/recent.csv', new Uint8Array([1]));
    await interruptClear(app);

    await launchApp(app.services);

    expect(app.services.fileSystem.listPaths()).toEqual([]);
    expect(app.services.notifications).toMatchObject({ scheduled: [], delivered: [] });
  });

  it('keeps a photo that was added before the next launch', async () => {
    const app = await createUsedApp();
    await interruptClear(app);
    addPhoto(app, { id: 'new' });

    await launchApp(app.services);

    expect(app.services.fileSystem.listPaths()).toEqual(['/documents/photos/new.jpg']);
  });
});

import { readTables } from '@/db/all-tables';
import { getSettings, setAppLock } from '@/db/settings';
import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';

import { addPhoto, createFilledApp } from '../../test/archives/fill-every-table';
import { readSnapshot } from '../../test/archives/read-snapshot';
import {
  exportArchive,
  importArchive,
  requireOutput,
  stageArchive,
  transferData,
} from '../../test/archives/transfer-actions';
import { buildJpeg } from '../../test/build-jpeg';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { applyImport, type ImportMode } from './apply-import';

const MODES: ImportMode[] = ['merge', 'replace'];
const FIRST_PHOTO_PATH = '/documents/photos/photo-1.jpg';

async function createAppWithPhoto() {
  const app = await createTestApp();
  addPhoto(app, { id: 'local' });
  return app;
}

describe('Replace', () => {
  it('leaves exactly the rows, preferences and photos of the archive', async () => {
    const [source, target] = await Promise.all([createFilledApp(), createAppWithPhoto()]);

    await transferData(source, target, 'replace');

    expect(readSnapshot(target)).toEqual(readSnapshot(source));
  });

  it('keeps the app lock and the accepted disclaimer', async () => {
    const target = await createFilledApp();
    target.commitWrite(setAppLock, true);

    await transferData(await createTestApp(), target, 'replace');

    expect(getSettings(target.database)).toMatchObject({
      appLockOn: true,
      disclaimerAcceptedAt: '2027-01-08T09:41:00-05:00',
    });
  });

  it('restores a photo whose local file is damaged', async () => {
    const app = await createFilledApp();
    const archive = await exportArchive(app);
    app.services.fileSystem.setBytes(FIRST_PHOTO_PATH, new Uint8Array([1]));

    await importArchive(app, archive, 'replace');

    const [{ fileName }] = readTables(app.database).photos;
    expect(app.services.fileSystem.getBytes(`/documents/photos/${fileName}`)).toEqual(buildJpeg());
  });
});

describe('Merge', () => {
  it('adds every row of the archive but keeps the local preferences', async () => {
    const [source, target] = await Promise.all([createFilledApp(), createTestApp()]);

    await transferData(source, target, 'merge');

    expect(readSnapshot(target).rows).toEqual({
      ...readSnapshot(source).rows,
      settings: [{ massUnit: 'lb', lengthUnit: 'in', weekStart: 1, reminderLeadMin: 0 }],
    });
  });

  it('leaves the photo files of both sides and no other file', async () => {
    const target = await createAppWithPhoto();

    await transferData(await createFilledApp(), target, 'merge');

    expect(target.services.fileSystem.listPaths()).toEqual([
      '/documents/photos/local.jpg',
      '/documents/photos/photo-1.jpg',
      '/documents/photos/photo-2.jpg',
    ]);
  });

  it('reports what it added and kept', async () => {
    const summary = await transferData(
      await createFilledApp(),
      await createAppWithPhoto(),
      'merge',
    );

    expect(summary).toMatchObject({ addedCounts: { doseCount: 12, photoCount: 2 }, keptCount: 1 });
  });
});

describe.each(MODES)('in mode %s', (mode) => {
  it('restores a photo whose local file is missing', async () => {
    const app = await createFilledApp();
    const archive = await exportArchive(app);
    await app.services.fileSystem.deletePath(FIRST_PHOTO_PATH);

    await importArchive(app, archive, mode);

    expect(app.services.fileSystem.getBytes(FIRST_PHOTO_PATH)).toEqual(buildJpeg());
  });

  it.each(['unpacking', 'checkingRecords', 'checkingPhotos', 'copyingPhotos', 'saving'])(
    'changes nothing when cancelled at the start of %s',
    async (cancelledStep) => {
      const archive = await exportArchive(await createFilledApp());
      const app = await createAppWithPhoto();
      const snapshot = readSnapshot(app);
      const controller = new AbortController();
      const onProgress = ({ step }) => step === cancelledStep && controller.abort();

      await importArchive({ ...app, signal: controller.signal, onProgress }, archive, mode);

      expect(readSnapshot(app)).toEqual(snapshot);
      expect(app.services.fileSystem.listPaths('/cache')).toEqual([]);
    },
  );
});

describe('after the trial', () => {
  async function importAfterTrial(app: TestApp, mode: ImportMode) {
    const staged = requireOutput(
      await stageArchive(app, await exportArchive(await createFilledApp())),
    );
    const entitlement = { ...INITIAL_ENTITLEMENT, trialStartedAt: '2026-12-01T09:00:00-05:00' };
    return applyImport(app, { staged, mode, entitlement });
  }

  it('imports into an empty app', async () => {
    const result = await importAfterTrial(await createTestApp(), 'replace');

    expect(result.isSuccess).toBe(true);
  });

  it.each(MODES)('refuses to %s in an app that has data', async (mode) => {
    const app = await createAppWithPhoto();
    const snapshot = readSnapshot(app);

    const result = await importAfterTrial(app, mode);

    expect(result).toEqual({ isSuccess: false, failure: 'purchaseRequired' });
    expect(readSnapshot(app)).toEqual(snapshot);
  });
});

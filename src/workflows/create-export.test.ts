import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js/index-native.cjs';

import { countStoredTables } from '@/db/all-tables';
import { getSettings, setAppLock } from '@/db/settings';

import { createFilledApp } from '../../test/archives/fill-every-table';
import {
  exportArchive,
  PASSWORD,
  requireOutput,
  stageArchive,
} from '../../test/archives/transfer-actions';
import { computeSha256, decodeJson, readArchiveData, readZip } from '../../test/archives/zip-files';
import { silenceConsole } from '../../test/silence-console';
import { createExport, shareExport } from './create-export';

it('shares one zip file that is named after the date', async () => {
  const app = await createFilledApp();
  app.services.clock.setDateTime('2027-02-10T23:30');

  await shareExport(app, requireOutput(await createExport(app)));

  expect(app.services.shareSheet.sharedFiles).toMatchObject([
    { name: 'planner-2027-02-10.zip', mimeType: 'application/zip' },
  ]);
});

it('holds the data, the photos and a checksum of each', async () => {
  const archive = await exportArchive(await createFilledApp());

  const files = await readZip(archive);

  expect(decodeJson(files['checksums.json'])).toEqual({
    'data.json': computeSha256(files['data.json']),
    'photos/photo-1.jpg': computeSha256(files['photos/photo-1.jpg']),
    'photos/photo-2.jpg': computeSha256(files['photos/photo-2.jpg']),
  });
});

it('holds the preferences but no state of the phone', async () => {
  const app = await createFilledApp();
  app.commitWrite(setAppLock, true);

  const data = await readArchiveData(await exportArchive(app));

  expect(data).toEqual({
    format: 'planner-export',
    schemaVersion: 1,
    exportedAt: '2027-01-08T09:41:00-05:00',
    preferences: { massUnit: 'kg', lengthUnit: 'in', weekStart: 6, reminderLeadMin: 10 },
    tables: expect.any(Object),
  });
});

it('reports the counts that the database shows beforehand', async () => {
  const app = await createFilledApp();

  const { counts } = requireOutput(await createExport(app));

  expect(counts).toEqual(countStoredTables(app.database));
});

it('encrypts every entry with AES-256', async () => {
  const archive = await exportArchive(await createFilledApp(), PASSWORD);

  const entries = await new ZipReader(new Uint8ArrayReader(archive)).getEntries();

  expect(entries.map((entry) => entry.extraFieldAES?.strength)).toEqual([3, 3, 3, 3]);
});

it('leaves only the finished archive in the cache', async () => {
  const app = await createFilledApp();

  await createExport(app, PASSWORD);

  expect(app.services.fileSystem.listPaths('/cache')).toEqual([
    '/cache/exports/planner-2027-01-08.zip',
  ]);
});

describe('with a missing photo file', () => {
  async function createAppWithMissingPhoto() {
    const app = await createFilledApp();
    await app.services.fileSystem.deletePath('/documents/photos/photo-1.jpg');
    return app;
  }

  it('reports that it left the photo out', async () => {
    const file = requireOutput(await createExport(await createAppWithMissingPhoto()));

    expect(file).toMatchObject({ missingPhotoCount: 1, counts: { photoCount: 1 } });
  });

  it('writes an archive that imports', async () => {
    const app = await createAppWithMissingPhoto();

    const { data } = requireOutput(await stageArchive(app, await exportArchive(app)));

    expect(data.tables.photos).toMatchObject([{ id: 'photo-2' }]);
  });
});

it('fails if the archiver drops a file without an error', async () => {
  const app = await createFilledApp();
  const { archiver, fileSystem } = app.services;
  const { createArchive } = archiver;
  archiver.createArchive = async (options) => {
    await fileSystem.deletePath(`${options.sourceDirectory}/photos/photo-2.jpg`);
    await createArchive(options);
  };

  expect(await createExport(app)).toEqual({ isSuccess: false, failure: 'damaged' });
});

it('fails if the free space cannot hold the data twice', async () => {
  const app = await createFilledApp();
  app.services.fileSystem.freeByteCount = 10_000;

  expect(await createExport(app)).toEqual({ isSuccess: false, failure: 'diskFull' });
});

it.each(['copyingPhotos', 'packing', 'unpacking', 'checkingPhotos'])(
  'leaves no file when cancelled during %s',
  async (cancelledStep) => {
    const app = await createFilledApp();
    const controller = new AbortController();
    const onProgress = ({ step }) => step === cancelledStep && controller.abort();

    const result = await createExport({ ...app, signal: controller.signal, onProgress });

    expect(result).toEqual({ isSuccess: false, failure: 'cancelled' });
    expect(app.services.fileSystem.listPaths('/cache')).toEqual([]);
  },
);

it('records the export once the share sheet has closed', async () => {
  const app = await createFilledApp();

  await shareExport(app, requireOutput(await createExport(app)));

  expect(getSettings(app.database).lastExportedAt).toBe('2027-01-08T09:41:00-05:00');
});

it('records no export if the share sheet fails', async () => {
  silenceConsole('error');
  const app = await createFilledApp();
  app.services.shareSheet.shareFile = () => Promise.reject(new Error('No activity.'));

  await shareExport(app, requireOutput(await createExport(app)));

  expect(getSettings(app.database).lastExportedAt).toBeNull();
});

import { saveJournalEntry } from '@/db/journal-entries';
import type { ArchiveData } from '@/domain/archive';
import type { Tables } from '@/domain/tables';

import { createFilledApp } from '../../test/archives/fill-every-table';
import { readSnapshot } from '../../test/archives/read-snapshot';
import {
  exportArchive,
  PASSWORD,
  requireOutput,
  stageArchive,
} from '../../test/archives/transfer-actions';
import {
  editArchiveData,
  editArchiveFiles,
  encodeJson,
  readZip,
  writeZip,
} from '../../test/archives/zip-files';
import { buildJournalEntry } from '../../test/build-log-entries';
import { createTestApp } from '../../test/create-test-app';
import { createTestCycle } from '../../test/create-test-cycle';

let archive: Uint8Array;

beforeAll(async () => {
  archive = await exportArchive(await createFilledApp());
});

/** Returns the failure, or `staged`. */
async function stageInEmptyApp(bytes: Uint8Array, source?: Parameters<typeof stageArchive>[2]) {
  const result = await stageArchive(await createTestApp(), bytes, source);
  return result.isSuccess ? 'staged' : result.failure;
}

describe('the preview', () => {
  it('counts the records of the archive', async () => {
    const { preview } = requireOutput(await stageArchive(await createTestApp(), archive));

    expect(preview.archiveCounts).toEqual({
      cycleCount: 1,
      doseCount: 12,
      entryCount: 5,
      photoCount: 2,
      blendCount: 1,
      vialCount: 1,
      customMetricCount: 1,
    });
  });

  it('counts the records that were added or edited since the export as lost by Replace', async () => {
    const app = await createFilledApp();
    const ownArchive = await exportArchive(app);
    app.commitWrite(saveJournalEntry, buildJournalEntry({ text: 'Edited' }));
    app.commitWrite(saveJournalEntry, buildJournalEntry({ id: 'added' }));

    const { preview } = requireOutput(await stageArchive(app, ownArchive));

    expect(preview.replaceLoss.otherCounts).toMatchObject({ entryCount: 2, photoCount: 0 });
  });

  it('changes no data', async () => {
    const app = await createTestApp();
    const snapshot = readSnapshot(app);

    await stageArchive(app, archive);

    expect(readSnapshot(app)).toEqual(snapshot);
  });
});

describe('a file that is not an export', () => {
  it('is refused if it is JSON', async () => {
    expect(await stageInEmptyApp(encodeJson({ a: 1 }), { name: 'a.json' })).toBe('notAnExport');
  });

  it.each(['notes.txt', 'data.json'])('is refused if it is a zip of another %s', async (path) => {
    const otherZip = await writeZip({ [path]: encodeJson({ schemaVersion: 7 }) });

    expect(await stageInEmptyApp(otherZip)).toBe('notAnExport');
  });
});

it('refuses a newer version whatever its contents', async () => {
  const data = encodeJson({ format: 'planner-export', schemaVersion: 2 });

  expect(await stageInEmptyApp(await writeZip({ 'data.json': data }))).toBe('newerVersion');
});

it.each(['data.json', 'checksums.json', 'photos/photo-1.jpg'])(
  'refuses an archive without %s as damaged',
  async (path) => {
    const editedArchive = await editArchiveFiles(archive, (files) => delete files[path]);

    expect(await stageInEmptyApp(editedArchive)).toBe('damaged');
  },
);

function getMove({ doses }: Tables) {
  const original = doses.find(({ state }) => state === 'rescheduled');
  return { original, moved: doses.find(({ origin }) => origin === 'reschedule') };
}

function appendCopies<Row extends object>(rows: Row[], copyCount: number) {
  rows.push(
    ...Array.from({ length: copyCount }, (_, index) => ({ ...rows[0], id: `copy-${index}` })),
  );
}

it.each<[string, (tables: Tables) => unknown]>([
  ['February 30', ({ journalEntries }) => (journalEntries[0].date = '2027-02-30')],
  ['a repeated id', ({ sideEffects }) => sideEffects.push(sideEffects[0])],
  ['two check-ins on one date', ({ checkIns }) => appendCopies(checkIns, 1)],
  ['two photos with one file', ({ photos }) => appendCopies(photos, 1)],
  ['an amount of 0', ({ doses }) => (doses[0].plannedAmount = 0)],
  ['a weight of 19 kg', ({ metricEntries }) => (metricEntries[0].valueSI = 19)],
  ['a changed built-in metric', ({ metricTypes }) => (metricTypes[0].unitKind = 'percent')],
  ['21 components', ({ cycleComponents }) => appendCopies(cycleComponents, 19)],
  ['21 ingredients', ({ blendIngredients }) => appendCopies(blendIngredients, 19)],
  ['a cycle without components', ({ cycles }) => appendCopies(cycles, 1)],
  ['a move to another component', (tables) => (getMove(tables).moved.componentId = 'cycle-1-1')],
  ['a moved dose without an original', ({ doses }) => (doses[0].origin = 'reschedule')],
  [
    'a chain of moves',
    (tables) => {
      const { moved } = getMove(tables);
      tables.doses.push({ ...moved, id: 'moved-again' });
      Object.assign(moved, { state: 'rescheduled', rescheduledToDoseId: 'moved-again' });
    },
  ],
  [
    'two originals of one moved dose',
    (tables) => tables.doses.push({ ...getMove(tables).original, id: 'second' }),
  ],
])('refuses %s as damaged', async (_, editTables) => {
  const editedArchive = await editArchiveData(archive, ({ tables }: ArchiveData) =>
    editTables(tables),
  );

  expect(await stageInEmptyApp(editedArchive)).toBe('damaged');
});

it('accepts an export that a computer unpacked and zipped again', async () => {
  const files = Object.entries(await readZip(archive));
  const metadata = new Uint8Array([0, 5, 22, 7]);

  const rezippedArchive = await writeZip({
    '__MACOSX/planner copy/._data.json': metadata,
    'planner copy/.DS_Store': metadata,
    'planner copy/photos/.DS_Store': metadata,
    ...Object.fromEntries(files.map(([path, bytes]) => [`planner copy/${path}`, bytes])),
  });

  expect(await stageInEmptyApp(rezippedArchive)).toBe('staged');
});

describe('a protected archive', () => {
  it.each([
    [undefined, 'passwordRequired'],
    ['incorrect horse', 'wrongPassword'],
    [PASSWORD, 'staged'],
  ])('with password %s is %s', async (password, expected) => {
    const protectedArchive = await exportArchive(await createFilledApp(), PASSWORD);

    expect(await stageInEmptyApp(protectedArchive, { password })).toBe(expected);
  });

  it('opens with another Unicode encoding of its password', async () => {
    const protectedArchive = await exportArchive(await createTestApp(), 'caf\u00e9 au lait!');

    expect(await stageInEmptyApp(protectedArchive, { password: 'cafe\u0301 au lait!' })).toBe(
      'staged',
    );
  });
});

describe('the size limits', () => {
  function buildEntry(path: string, byteCount: number) {
    return { path, byteCount, isDirectory: false, isEncrypted: false };
  }

  it.each([
    ['100 MB of JSON', [buildEntry('data.json', 100_000_001)]],
    ['4 GB', [buildEntry('data.json', 1), ...Array(80).fill(buildEntry('a.jpg', 50_000_000))]],
  ])('refuse an archive that declares over %s', async (_, entries) => {
    const app = await createTestApp();
    app.services.archiver.listEntries = async () => entries;

    expect(await stageArchive(app, archive)).toMatchObject({ failure: 'tooLarge' });
  });

  it('refuse a file that is larger than its header declares', async () => {
    const app = await createTestApp();
    const files = [{ relativePath: 'data.json', byteCount: 100_000_001 }];
    app.services.fileSystem.listFiles = async () => files;

    expect(await stageArchive(app, archive)).toMatchObject({ failure: 'tooLarge' });
  });
});

it('refuses an archive that exceeds the free space', async () => {
  const app = await createTestApp();
  app.services.fileSystem.freeByteCount = 1000;

  expect(await stageArchive(app, archive)).toMatchObject({ failure: 'diskFull' });
});

it('validates 374 rows in two batches', async () => {
  const app = await createTestCycle({ durationDays: 365 });
  const steps: string[] = [];

  await stageArchive(
    { ...app, onProgress: ({ step }) => steps.push(step) },
    await exportArchive(app),
  );

  expect(steps.filter((step) => step === 'checkingRecords')).toHaveLength(2);
});

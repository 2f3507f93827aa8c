import fc from 'fast-check';

import type { ArchiveData } from '@/domain/archive';

import type { TestApp } from '../create-test-app';
import { createFilledApp } from './fill-every-table';
import { readSnapshot } from './read-snapshot';
import { exportArchive, importArchive } from './transfer-actions';
import { editArchiveData, editArchiveFiles } from './zip-files';

/** `npm run test:archives` sets the variable to 1,000. */
const ARCHIVE_COUNT = Number(process.env.DAMAGED_ARCHIVE_COUNT ?? 64);
const DAMAGE_KIND_COUNT = 8;
const RUN_PARAMETERS = { seed: 20270108, numRuns: Math.ceil(ARCHIVE_COUNT / DAMAGE_KIND_COUNT) };

const UNSAFE_NAMES = ['../a.jpg', '../../documents/photos/photo-1.jpg', '/a.jpg', '..\\a.jpg'];
const REFERENCE_KEY_PATTERN = /[a-z]Id$/;

/** `choice` is a random number that selects where and how `archive` is damaged. */
type DamageArchive = (archive: Uint8Array, choice: number) => Uint8Array | Promise<Uint8Array>;

interface Field {
  parent: Record<string, unknown>;
  key: string;
  value: unknown;
}

function selectValue<Value>(values: Value[], choice: number) {
  return values[choice % values.length];
}

/** Returns the fields of `value` and of every object inside it. */
function listFields(value: unknown): Field[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const parent = value as Field['parent'];
  const keys = Array.isArray(value) ? [] : Object.keys(parent);
  const ownFields = keys.map((key) => ({ parent, key, value: parent[key] }));
  return [...ownFields, ...Object.values(parent).flatMap(listFields)];
}

function listReferences(data: ArchiveData) {
  return listFields(data).filter(
    ({ key, value }) => REFERENCE_KEY_PATTERN.test(key) && value !== null,
  );
}

const DAMAGES: Record<string, DamageArchive> = {
  'is truncated': (archive, choice) => archive.slice(0, choice % archive.length),
  'has a changed byte in one of its files': (archive, choice) =>
    editArchiveFiles(archive, (files) => {
      const bytes = selectValue(Object.values(files), choice);
      bytes[choice % bytes.length] ^= 1;
    }),
  'lacks a key': (archive, choice) =>
    editArchiveData(archive, (data) => {
      const { parent, key } = selectValue(listFields(data), choice);
      delete parent[key];
    }),
  'has a value of the wrong type': (archive, choice) =>
    editArchiveData(archive, (data) => {
      const { parent, key, value } = selectValue(listFields(data), choice);
      const isText = typeof value === 'string' || value === null;
      parent[key] = isText ? selectValue([true, [], {}], choice) : JSON.stringify(value);
    }),
  'has a dangling id': (archive, choice) =>
    editArchiveData(archive, (data) => {
      const { parent, key } = selectValue(listReferences(data), choice);
      parent[key] = 'missing';
    }),
  'has an unsafe entry name': (archive, choice) =>
    editArchiveFiles(archive, (files) => {
      files[selectValue(UNSAFE_NAMES, choice)] = new Uint8Array([choice]);
    }),
  'has an unsafe photo name': (archive, choice) =>
    editArchiveData(archive, ({ tables }) => {
      selectValue(tables.photos, choice).fileName = selectValue(UNSAFE_NAMES, choice);
    }),
};

let app: TestApp;
let intactArchive: Uint8Array;
let initialState: ReturnType<typeof readState>;

function readState() {
  return { ...readSnapshot(app), paths: app.services.fileSystem.listPaths() };
}

beforeAll(async () => {
  app = await createFilledApp();
  intactArchive = await exportArchive(app);
  initialState = readState();
});

it.each(Object.entries(DAMAGES))('refuses an archive that %s', async (_, damageArchive) => {
  const property = fc.asyncProperty(fc.noBias(fc.nat()), async (choice) => {
    const archive = await damageArchive(intactArchive, choice);

    const result = await importArchive(app, archive, 'replace');

    expect(result).toMatchObject({ failure: expect.stringMatching(/^(damaged|notAnExport)$/) });
    expect(readState()).toEqual(initialState);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

// A flipped bit can be harmless, as in an entry's date, or can mark an entry as encrypted or large.
it('refuses a zip file with a flipped bit, or else restores it exactly', async () => {
  const property = fc.asyncProperty(fc.noBias(fc.nat()), fc.nat(7), async (choice, bitIndex) => {
    const archive = intactArchive.slice();
    archive[choice % archive.length] ^= 1 << bitIndex;

    const result = await importArchive(app, archive, 'replace');

    expect(result).not.toMatchObject({ failure: 'unexpected' });
    expect(initialState).toMatchObject(readSnapshot(app));
  });

  await fc.assert(property, RUN_PARAMETERS);
});

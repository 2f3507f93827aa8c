import type { PhotoFile } from '@/domain/photo';

import { addGpsData, buildJpeg } from '../../test/build-jpeg';
import { createTestServices, type TestServices } from '../../test/create-test-services';
import { addInterruptedPhoto, addPhoto } from './add-photo';

const PLAIN_JPEG = buildJpeg(800, 600);

let services: TestServices;
let savedFiles: PhotoFile[];

function saveRow(file: PhotoFile) {
  savedFiles.push(file);
  return true;
}

function getSavedPath() {
  return `/documents/photos/${savedFiles[0].fileName}`;
}

beforeEach(async () => {
  services = await createTestServices();
  services.imagePicker.selectedBytes = addGpsData(PLAIN_JPEG);
  savedFiles = [];
});

afterEach(() => jest.restoreAllMocks());

it('stores a JPEG with GPS data without it', async () => {
  await addPhoto(services, 'library', saveRow);

  expect(services.fileSystem.getBytes(getSavedPath())).toEqual(PLAIN_JPEG);
});

it('deletes the copy of the picker', async () => {
  await addPhoto(services, 'camera', saveRow);

  expect(services.fileSystem.listPaths()).toEqual([getSavedPath()]);
});

it('limits the longer edge to 1600 pixels', async () => {
  await addPhoto(services, 'camera', saveRow);

  expect(services.imageCompressor.requestedEdgeLengths).toEqual([1600]);
});

it('records the dimensions of the stored file', async () => {
  await addPhoto(services, 'camera', saveRow);

  expect(savedFiles).toMatchObject([{ width: 800, height: 600 }]);
});

describe.each([
  ['denied', () => (services.imagePicker.permissions.camera = 'denied')],
  ['cancelled', () => (services.imagePicker.selectedBytes = null)],
  ['unreadable', () => (services.imagePicker.selectedBytes = Buffer.from('not an image'))],
  ['unreadable', () => (services.imagePicker.selectedBytes = PLAIN_JPEG.subarray(0, 300))],
  ['diskFull', () => (services.fileSystem.freeByteCount = 0)],
])('a pick that ends as %s', (expectedOutcome, arrangeFailure) => {
  beforeEach(() => {
    arrangeFailure();
  });

  it('reports that outcome', async () => {
    await expect(addPhoto(services, 'camera', saveRow)).resolves.toBe(expectedOutcome);
  });

  it('leaves no file', async () => {
    await addPhoto(services, 'camera', saveRow);

    expect(services.fileSystem.listPaths()).toEqual([]);
  });
});

it('leaves no file if the row is refused', async () => {
  await addPhoto(services, 'camera', () => false);

  expect(services.fileSystem.listPaths()).toEqual([]);
});

it('reports a picker that rejects as failed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.imagePicker.readSelection = () => Promise.reject(new Error('No camera is available.'));

  await expect(addPhoto(services, 'camera', saveRow)).resolves.toBe('failed');
});

it('stores an interrupted pick without its GPS data', async () => {
  services.imagePicker.setPendingImage(addGpsData(PLAIN_JPEG));

  await addInterruptedPhoto(services, saveRow);

  expect(services.fileSystem.getBytes(getSavedPath())).toEqual(PLAIN_JPEG);
});

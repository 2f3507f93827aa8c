import { stripJpegMetadata, type Jpeg } from '@/domain/jpeg';
import { MAX_PHOTO_EDGE_LENGTH, type PhotoFile } from '@/domain/photo';
import { DiskFullError } from '@/services/file-system-service';
import type { ImageSource } from '@/services/image-picker-service';
import type { Services } from '@/services/services';

import { logError } from './log-error';
import { discardFile, getPhotoPath } from './photo-files';

type PhotoServices = Pick<
  Services,
  'fileSystem' | 'generateId' | 'imageCompressor' | 'imagePicker'
>;

/** Commits the row for a stored file, and returns whether it was saved. */
type SaveRow = (file: PhotoFile) => boolean;

export type PhotoFailure = 'denied' | 'unreadable' | 'diskFull' | 'failed';

/** `refused` means that `SaveRow` returned false. Only `added` leaves a file behind. */
export type AddPhotoOutcome = 'added' | 'cancelled' | 'refused' | PhotoFailure;

function classifyError(error: unknown): PhotoFailure {
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  logError('Adding a photo failed.', error);
  return 'failed';
}

/** Returns null if the file at `path` is not an image that can be decoded. */
async function convertToJpeg(services: PhotoServices, path: string): Promise<Jpeg | null> {
  try {
    const bytes = await services.imageCompressor.compressImage(path, MAX_PHOTO_EDGE_LENGTH);
    return stripJpegMetadata(bytes);
  } catch {
    return null;
  }
}

/** Stores the picker's copy at `pickedPath` as a photo, and deletes that copy in every case. */
async function storePickedImage(
  services: PhotoServices,
  pickedPath: string,
  saveRow: SaveRow,
): Promise<AddPhotoOutcome> {
  const { fileSystem, generateId } = services;
  const jpeg = await convertToJpeg(services, pickedPath);
  // The copy is larger than the result, so deleting it first makes room on a nearly full disk.
  await discardFile(fileSystem, pickedPath);
  if (jpeg === null) {
    return 'unreadable';
  }

  const fileName = `${generateId()}.jpg`;
  const photoPath = getPhotoPath(fileSystem, fileName);
  await fileSystem.writeFile(photoPath, jpeg.bytes);
  if (saveRow({ fileName, width: jpeg.width, height: jpeg.height })) {
    return 'added';
  }
  await discardFile(fileSystem, photoPath);
  return 'refused';
}

export async function addPhoto(
  services: PhotoServices,
  source: ImageSource,
  saveRow: SaveRow,
): Promise<AddPhotoOutcome> {
  try {
    const pick = await services.imagePicker.pickImage(source);
    return pick.status === 'picked'
      ? await storePickedImage(services, pick.path, saveRow)
      : pick.status;
  } catch (error) {
    return classifyError(error);
  }
}

/** Adds the image of a pick that outlived the app. Resolves to `cancelled` if there is none. */
export async function addInterruptedPhoto(
  services: PhotoServices,
  saveRow: SaveRow,
): Promise<AddPhotoOutcome> {
  try {
    const pickedPath = await services.imagePicker.getPendingImagePath();
    return pickedPath === null
      ? 'cancelled'
      : await storePickedImage(services, pickedPath, saveRow);
  } catch (error) {
    return classifyError(error);
  }
}

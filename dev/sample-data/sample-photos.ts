import type { Database, WriteContext } from '@/db/database';
import { listPhotoFileNames, savePhoto } from '@/db/photos';
import { addDays } from '@/domain/dates';
import type { FileSystemService } from '@/services/file-system-service';
import { getPhotoPath } from '@/workflows/photo-files';

import { encodeJpeg, type Rgb } from './encode-jpeg';
import { getCyclicValue } from './sample-entries';

const PHOTO_SIZE = { width: 600, height: 800 };

interface Artwork {
  top: Rgb;
  bottom: Rgb;
  glow: Rgb;
  glowX: number;
  glowY: number;
}

const ARTWORKS: Artwork[] = [
  { top: [62, 68, 178], bottom: [236, 150, 150], glow: [255, 226, 184], glowX: 0.6, glowY: 0.55 },
  { top: [16, 88, 104], bottom: [134, 204, 176], glow: [240, 246, 208], glowX: 0.35, glowY: 0.4 },
  { top: [108, 56, 128], bottom: [244, 172, 108], glow: [255, 236, 200], glowX: 0.5, glowY: 0.65 },
  { top: [30, 44, 92], bottom: [112, 160, 224], glow: [222, 234, 255], glowX: 0.65, glowY: 0.35 },
  { top: [168, 78, 72], bottom: [240, 204, 148], glow: [255, 244, 224], glowX: 0.4, glowY: 0.5 },
];

function mixColors(first: Rgb, second: Rgb, fraction: number): Rgb {
  const mixChannel = (index: 0 | 1 | 2): number =>
    first[index] + (second[index] - first[index]) * fraction;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Draws a soft disc on a vertical gradient. */
function drawArtwork({ top, bottom, glow, glowX, glowY }: Artwork): Uint8Array {
  const { width, height } = PHOTO_SIZE;
  return encodeJpeg(width, height, (x, y) => {
    const distance = Math.hypot(x - glowX, ((y - glowY) * height) / width);
    return mixColors(mixColors(top, bottom, y), glow, Math.exp(-7 * distance ** 2));
  });
}

/** Writes the row only; `writePhotoFiles` follows. */
export function writePhoto(
  context: WriteContext,
  daysAgo: number,
  note: string | null = null,
): void {
  const id = context.generateId();
  const date = addDays(context.now.date, -daysAgo);
  savePhoto(context, { id, date, fileName: `${id}.jpg`, ...PHOTO_SIZE, note });
}

/** Writes an abstract image for every photo row. */
export async function writePhotoFiles(
  database: Database,
  fileSystem: FileSystemService,
): Promise<void> {
  const images = ARTWORKS.map(drawArtwork);
  for (const [index, fileName] of listPhotoFileNames(database).entries()) {
    await fileSystem.writeFile(getPhotoPath(fileSystem, fileName), getCyclicValue(images, index));
  }
}

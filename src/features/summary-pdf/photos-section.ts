import { getDayNumber } from '@/domain/cycle';
import type { Formatter } from '@/domain/formatter';
import type { Photo } from '@/domain/photo';
import { formatPhotosTitle } from '@/features/summary/summary-text';
import type { FileSystemService } from '@/services/file-system-service';
import { getPhotoPath } from '@/workflows/photo-files';

import { renderSection } from './elements';
import { buildMarkup, type Markup } from './markup';
import type { Report } from './report';

/** Each byte of a chunk is one argument of a call, and the number of arguments is limited. */
const CHUNK_BYTE_COUNT = 8192;

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
}

/** Embeds the file, because the printer on iOS cannot load a local URL. */
async function renderImage(photo: Photo, fileSystem: FileSystemService): Promise<Markup> {
  const path = getPhotoPath(fileSystem, photo.fileName);
  if ((await fileSystem.getByteCount(path)) === null) {
    return buildMarkup`<p>This photo can’t be shown.</p>`;
  }
  const base64 = encodeBase64(await fileSystem.readBytes(path));
  return buildMarkup`<img alt="" src="data:image/jpeg;base64,${base64}">`;
}

export async function renderPhotosSection(
  { cycle, photos }: Report,
  fileSystem: FileSystemService,
  formatter: Formatter,
): Promise<Markup | null> {
  if (photos.length === 0) {
    return null;
  }

  async function renderFigure(photo: Photo): Promise<Markup> {
    const image = await renderImage(photo, fileSystem);
    const dayNumber = getDayNumber(cycle.startDate, photo.date);
    const dateText = formatter.formatDate(photo.date, 'monthDayYear');
    return buildMarkup`<figure>${image}<figcaption><strong>Day ${dayNumber}</strong> · ${dateText}</figcaption></figure>`;
  }

  const figures = await Promise.all(photos.map(renderFigure));
  return renderSection({
    title: formatPhotosTitle(photos.length),
    content: figures,
    avoidsPageBreak: true,
  });
}

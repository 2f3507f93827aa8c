import { between, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';
import { photoSchema, type Photo } from '@/domain/photo';

import type { Database, WriteContext } from './database';
import { NO_LIMIT } from './paging';
import { prepareOnce, RANGE_PLACEHOLDERS, type SelectBuilder } from './prepared-query';
import { rowId } from './row-id';
import { photos } from './schema/photos';

/** Selects the newest photo first. */
function selectPhotos(database: Database, condition?: SQL, limit = NO_LIMIT): SelectBuilder<Photo> {
  return database
    .select()
    .from(photos)
    .where(condition)
    .orderBy(desc(photos.date), desc(rowId))
    .limit(limit);
}

function selectOldestPhoto(database: Database, condition?: SQL): Photo | undefined {
  return database.select().from(photos).where(condition).orderBy(photos.date, rowId).limit(1).get();
}

export function listPhotos(database: Database, limit: number): Photo[] {
  return selectPhotos(database, undefined, limit).all();
}

const getPhotosOnDateQuery = prepareOnce((database) =>
  selectPhotos(database, eq(photos.date, sql.placeholder('date'))),
);

export function listPhotosOnDate(database: Database, date: LocalDate): Photo[] {
  return getPhotosOnDateQuery(database).all({ date });
}

export function findPhoto(database: Database, photoId: string): Photo | undefined {
  return selectPhotos(database, eq(photos.id, photoId)).all()[0];
}

export function findOldestPhoto(database: Database): Photo | undefined {
  return selectOldestPhoto(database);
}

/** Returns the photos on either side of `photoId` in the order of `listPhotos`. */
export function findAdjacentPhotos(
  database: Database,
  photoId: string,
): { newerPhoto?: Photo; olderPhoto?: Photo } {
  const sortKey = sql`(${photos.date}, ${rowId})`;
  const currentSortKey = database
    .select({ date: photos.date, rowId })
    .from(photos)
    .where(eq(photos.id, photoId));
  return {
    newerPhoto: selectOldestPhoto(database, sql`${sortKey} > ${currentSortKey}`),
    olderPhoto: selectPhotos(database, sql`${sortKey} < ${currentSortKey}`, 1).all()[0],
  };
}

const getPhotoDatesQuery = prepareOnce((database) =>
  database
    .selectDistinct({ date: photos.date })
    .from(photos)
    .where(between(photos.date, RANGE_PLACEHOLDERS.startDate, RANGE_PLACEHOLDERS.endDate)),
);

export function listPhotoDates(database: Database, { startDate, endDate }: DateRange): LocalDate[] {
  const rows = getPhotoDatesQuery(database).all({ startDate, endDate });
  return rows.map(({ date }) => date);
}

export function listPhotoFileNames(database: Database): string[] {
  const rows = database.select({ fileName: photos.fileName }).from(photos).all();
  return rows.map(({ fileName }) => fileName);
}

/** Creates or updates a row. Its file must already be in the photo directory. */
export function savePhoto({ database }: WriteContext, photo: Photo): void {
  assertValid(photoSchema, photo);
  database.insert(photos).values(photo).onConflictDoUpdate({ target: photos.id, set: photo }).run();
}

/** Deletes the row. The caller deletes the file after the commit. */
export function deletePhoto({ database }: WriteContext, photoId: string): void {
  database.delete(photos).where(eq(photos.id, photoId)).run();
}

import type { WriteContext } from '@/db/database';
import { saveMetricType } from '@/db/metric-types';
import { listPhotoFileNames } from '@/db/photos';
import { MAX_JOURNAL_LENGTH } from '@/domain/journal';

import {
  listDaysAgo,
  writeCheckIn,
  writeEarlierWeight,
  writeJournalEntry,
  writeMetric,
  writeSideEffect,
} from './sample-entries';
import { writePhoto } from './sample-photos';

/** The history ends before the design sample's oldest weight, and gives the chart 2,000 points. */
const HISTORY_END_DAYS_AGO = 131;
const HISTORY_START_DAYS_AGO = 2081;
const SIDE_EFFECT_HISTORY_END_DAYS_AGO = 222;
const TOTAL_PHOTO_COUNT = 1000;

const LONG_NOTE =
  'Noticed it first after the evening walk, and again the next morning while making breakfast. '.repeat(
    20,
  );

/** Adds over five years of daily entries to the design sample, and brings its photos to 1,000. */
export function writeLogHistory(context: WriteContext): void {
  for (const daysAgo of listDaysAgo(HISTORY_END_DAYS_AGO, HISTORY_START_DAYS_AGO)) {
    writeEarlierWeight(context, daysAgo);
    writeCheckIn(context, daysAgo);
    writeJournalEntry(context, daysAgo);
  }
  for (const daysAgo of listDaysAgo(SIDE_EFFECT_HISTORY_END_DAYS_AGO, HISTORY_START_DAYS_AGO)) {
    writeSideEffect(context, daysAgo);
  }

  const photoCount = TOTAL_PHOTO_COUNT - listPhotoFileNames(context.database).length;
  const daysPerPhoto = (HISTORY_START_DAYS_AGO - HISTORY_END_DAYS_AGO) / photoCount;
  for (let index = 0; index < photoCount; index += 1) {
    writePhoto(context, HISTORY_END_DAYS_AGO + Math.round(index * daysPerPhoto));
  }
}

/** Every name has the maximum length, and yesterday has an entry of every kind. */
export function writeLongNameLog(context: WriteContext): void {
  const typeId = 'long-name';
  saveMetricType(context, {
    id: typeId,
    name: 'Steps counted by the watch between waking up and late dinner',
    unitKind: 'none',
  });
  for (const [index, value] of [123456.789, 98765.432, 110000].entries()) {
    writeMetric(context, 1 + 9 * index, { typeId, value });
  }
  writeMetric(context, 45, { typeId: 'weight', value: 881.8 });

  const name = 'Tingling and mild numbness in both hands, mostly upon waking';
  writeSideEffect(context, 1, { name, ongoing: true, durationMinutes: null, notes: LONG_NOTE });
  writeSideEffect(context, 16, { name, severity: 5, durationMinutes: 18_659 });
  writeCheckIn(context, 1, { sleepHours: 10.25, sleepQuality: 1, note: LONG_NOTE });
  writeJournalEntry(context, 1, ''.padEnd(MAX_JOURNAL_LENGTH, LONG_NOTE));
  writePhoto(context, 1, LONG_NOTE);
  writePhoto(context, 400);
}

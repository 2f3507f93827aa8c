import type { WriteContext } from '@/db/database';
import { saveMetricType } from '@/db/metric-types';

import {
  listDaysAgo,
  writeCheckIn,
  writeEarlierWeight,
  writeJournalEntry,
  writeMetric,
  writeSideEffect,
} from './sample-entries';
import { writePhoto } from './sample-photos';

/** Every second day, starting today. */
const RECENT_WEIGHTS = [
  182.4, 183, 183.5, 184.4, 184.2, 184.9, 185.6, 185.3, 186.4, 186.2, 186.8, 186.9, 186.6, 187.3,
  187,
];

/** Every week, starting four days ago. */
const WEEKLY_VALUES = {
  waist: [34.25, 34.5, 34.5, 35, 35.25, 35.25],
  'body-fat': [18.2, 18.6, 19.1],
  hips: [40.5],
  'resting-heart-rate': [58, 61, 60, 63],
};

function writeMetrics(context: WriteContext): void {
  saveMetricType(context, {
    id: 'resting-heart-rate',
    name: 'Resting heart rate',
    unitKind: 'none',
  });
  saveMetricType(context, { id: 'calf', name: 'Calf', unitKind: 'length' });

  for (const [index, value] of RECENT_WEIGHTS.entries()) {
    writeMetric(context, 2 * index, { typeId: 'weight', value });
  }
  for (const daysAgo of listDaysAgo(31, 130, 3)) {
    writeEarlierWeight(context, daysAgo);
  }
  for (const [typeId, values] of Object.entries(WEEKLY_VALUES)) {
    for (const [weekIndex, value] of values.entries()) {
      writeMetric(context, 4 + 7 * weekIndex, { typeId, value });
    }
  }
}

function writeCheckIns(context: WriteContext): void {
  for (const daysAgo of [1, 3, 4, 5, 9, 11, 15, 17, ...listDaysAgo(18, 46, 2)]) {
    writeCheckIn(context, daysAgo);
  }
  writeCheckIn(context, 2, { note: 'Woke up before the alarm.' });
}

function writeSideEffects(context: WriteContext): void {
  writeSideEffect(context, 3, {
    name: 'Redness at the site',
    severity: 2,
    ongoing: true,
    durationMinutes: null,
    notes: 'About the size of a coin. Fading.',
  });
  writeSideEffect(context, 9, { name: 'Headache', severity: 3, durationMinutes: 180 });
  writeSideEffect(context, 88, { name: 'Tiredness', severity: 1, durationMinutes: 1440 });
  writeSideEffect(context, 95, { name: 'Nausea', severity: 4, durationMinutes: 45 });
  writeSideEffect(context, 98, { name: 'Headache', severity: 2, durationMinutes: 120 });
  for (const daysAgo of listDaysAgo(168, 219, 3)) {
    writeSideEffect(context, daysAgo);
  }
}

function writeJournal(context: WriteContext): void {
  writeJournalEntry(
    context,
    1,
    'Back at the gym for the first time since the holidays. Pressed overhead with light weights, and the shoulder was quiet afterwards.\n\nAsk the physio about adding rows next week.',
  );
  writeJournalEntry(context, 18, 'First day of the winter cycle. Took photos and measurements.');
  for (const daysAgo of listDaysAgo(4, 119, 5)) {
    writeJournalEntry(context, daysAgo);
  }
}

function writePhotos(context: WriteContext): void {
  writePhoto(context, 4, 'Morning, same light as last week.');
  for (const daysAgo of [11, 18, ...listDaysAgo(25, 121, 4)]) {
    writePhoto(context, daysAgo);
  }
}

/** Every list has more than its first page, so timings compare with those of a larger sample. */
export function writeDesignLog(context: WriteContext): void {
  writeMetrics(context);
  writeCheckIns(context);
  writeSideEffects(context);
  writeJournal(context);
  writePhotos(context);
}

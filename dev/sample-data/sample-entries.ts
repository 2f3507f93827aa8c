import { saveCheckIn } from '@/db/check-ins';
import type { WriteContext } from '@/db/database';
import { saveJournalEntry } from '@/db/journal-entries';
import { saveMetricEntry } from '@/db/metric-entries';
import { getMetricType } from '@/db/metric-types';
import { saveSideEffect } from '@/db/side-effects';
import type { CheckIn } from '@/domain/check-in';
import { addDays, combineDateAndTime } from '@/domain/dates';
import { convertToSI, getMetricUnit } from '@/domain/metric-units';
import type { Rating } from '@/domain/rating';
import type { SideEffect } from '@/domain/side-effect';
import { convertToTimestamp } from '@/domain/time';

const MOODS: Rating[] = [4, 4, 5, 3, 4, 4, 3, 5, 4, 2, 3, 4, 3, 5, 4, 3, 4, 3, 3];
const SLEEP_HOURS = [7.5, 8, 7, 6.5, 7.5, 8.5, 7, 6, 7.5, 5.5, 7, 8, 6.5];
const SLEEP_QUALITIES: Rating[] = [3, 4, 4, 2, 3, 5, 4];

const SIDE_EFFECTS: Pick<SideEffect, 'name' | 'severity' | 'durationMinutes'>[] = [
  { name: 'Headache', severity: 2, durationMinutes: 90 },
  { name: 'Itching at the site', severity: 1, durationMinutes: 20 },
  { name: 'Tiredness', severity: 2, durationMinutes: 360 },
  { name: 'Flushing', severity: 3, durationMinutes: 15 },
  { name: 'Nausea', severity: 2, durationMinutes: 60 },
];

const JOURNAL_TEXTS = [
  'Long walk after work. Ate dinner early and was in bed by ten.',
  'Busy day, so lunch was late. Stretched for twenty minutes in the evening.',
  'Swam forty lengths, slowly. The shoulder felt tight for the first ten and then loosened up.',
  'Rest day. Cooked for the week and tidied the fridge.',
  'Physio appointment. New set of band exercises, three times a week, and a check in a month.',
  'Slept badly because of the street noise. Two coffees before noon.',
  'Gym: legs and core. Kept the weights the same as last week.',
];

/** Treats `values` as repeating, so that sample data varies but is the same on every load. */
export function getCyclicValue<Value>(values: Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new Error(`No value at index ${index} of ${values.length} values.`);
  }
  return value;
}

/** Returns the day offsets from `first` up to `last`, `interval` apart. */
export function listDaysAgo(first: number, last: number, interval = 1): number[] {
  const dayCount = Math.floor((last - first) / interval) + 1;
  return Array.from({ length: dayCount }, (_, index) => first + index * interval);
}

/** `value` is in pounds for a mass and in inches for a length. */
export function writeMetric(
  context: WriteContext,
  daysAgo: number,
  { typeId, value }: { typeId: string; value: number },
): void {
  const { unitKind } = getMetricType(context.database, typeId);
  const unit = getMetricUnit(unitKind, { massUnit: 'lb', lengthUnit: 'in' });
  saveMetricEntry(context, {
    id: context.generateId(),
    typeId,
    date: addDays(context.now.date, -daysAgo),
    valueSI: convertToSI(value, unit),
  });
}

/** For a day more than a month ago: a slow trend, a seasonal wave and daily noise. */
export function writeEarlierWeight(context: WriteContext, daysAgo: number): void {
  const pounds = 186 + daysAgo / 110 + 4 * Math.sin(daysAgo / 95) + 0.4 * Math.sin(daysAgo * 1.7);
  writeMetric(context, daysAgo, { typeId: 'weight', value: Number(pounds.toFixed(1)) });
}

export function writeCheckIn(
  context: WriteContext,
  daysAgo: number,
  overrides: Partial<Omit<CheckIn, 'id' | 'date'>> = {},
): void {
  saveCheckIn(context, {
    date: addDays(context.now.date, -daysAgo),
    mood: getCyclicValue(MOODS, daysAgo),
    sleepHours: getCyclicValue(SLEEP_HOURS, daysAgo),
    sleepQuality: getCyclicValue(SLEEP_QUALITIES, daysAgo),
    ...overrides,
  });
}

export function writeSideEffect(
  context: WriteContext,
  daysAgo: number,
  overrides: Partial<SideEffect> = {},
): void {
  const { date: today, timeZone } = context.now;
  saveSideEffect(context, {
    id: context.generateId(),
    startedAt: convertToTimestamp(combineDateAndTime(addDays(today, -daysAgo), '09:00'), timeZone),
    ongoing: false,
    notes: null,
    ...getCyclicValue(SIDE_EFFECTS, daysAgo),
    ...overrides,
  });
}

export function writeJournalEntry(
  context: WriteContext,
  daysAgo: number,
  text = getCyclicValue(JOURNAL_TEXTS, daysAgo),
): void {
  const date = addDays(context.now.date, -daysAgo);
  saveJournalEntry(context, { id: context.generateId(), date, text });
}

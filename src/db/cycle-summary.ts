import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { getDatePart, type DateRange } from '@/domain/dates';
import type { Photo } from '@/domain/photo';
import type { CurrentDay, SideEffect } from '@/domain/side-effect';
import { getPeriodRanges, PERIODS, type Period, type PeriodRanges } from '@/domain/summary-periods';
import type { Now } from '@/domain/time';

import { countCycleDoses, type DoseCounts } from './cycle-doses';
import type { Database } from './database';
import { listPhotoDates, listPhotosOnDate } from './photos';
import { listSideEffectsIn } from './side-effects';
import { listSeriesAverages, type SeriesAverages } from './summary-averages';
import { hasOtherTakenDoses, listComponentSummaries, type ComponentSummary } from './summary-doses';

/** Each list is in time order. */
export interface CycleSideEffects {
  /** Those that cover a day of the cycle, even if they began before it. */
  during: SideEffect[];
  /** Those that began in the period after it. A cycle that is ended early ends at its last dose. */
  after: SideEffect[];
}

export interface CycleSummary {
  cycle: CycleWithDates;
  counts: DoseCounts;
  components: ComponentSummary[];
  periodRanges: PeriodRanges;
  /** The periods in which doses of other cycles were taken. */
  overlappingPeriods: Period[];
  seriesAverages: SeriesAverages[];
  sideEffects: CycleSideEffects;
  /** The cycle's first photo and, if it has more than one, its last. */
  photos: Photo[];
}

export function listCycleSideEffects(
  database: Database,
  cycle: CycleWithDates,
  currentDay: CurrentDay,
): CycleSideEffects {
  function listSideEffects(range: DateRange | null): SideEffect[] {
    const rows = range ? listSideEffectsIn(database, range, currentDay) : [];
    return rows
      .map(({ sideEffect }) => sideEffect)
      .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  }

  const cycleRange = getCycleRange(cycle);
  const { during, after } = getPeriodRanges(cycleRange, currentDay.date);
  return {
    during: listSideEffects(during),
    after: listSideEffects(after).filter(
      ({ startedAt }) => getDatePart(startedAt) > cycleRange.endDate,
    ),
  };
}

export function listFirstAndLastPhotos(database: Database, range: DateRange): Photo[] {
  const dates = listPhotoDates(database, range).sort();
  const photos = pickFirstAndLast(dates).flatMap((date) =>
    listPhotosOnDate(database, date).reverse(),
  );
  return pickFirstAndLast(photos);
}

function pickFirstAndLast<Value>(values: Value[]): Value[] {
  return values.filter((_, index) => index === 0 || index === values.length - 1);
}

export function getCycleSummary(database: Database, cycle: CycleWithDates, now: Now): CycleSummary {
  const range = getCycleRange(cycle);
  const periodRanges = getPeriodRanges(range, now.date);
  const overlappingPeriods = PERIODS.filter((period) => {
    const periodRange = periodRanges[period];
    return periodRange !== null && hasOtherTakenDoses(database, cycle.id, periodRange);
  });
  return {
    cycle,
    counts: countCycleDoses(database, cycle.id, now),
    components: listComponentSummaries(database, cycle, now),
    periodRanges,
    overlappingPeriods,
    seriesAverages: listSeriesAverages(database, range, now.date),
    sideEffects: listCycleSideEffects(database, cycle, now),
    photos: listFirstAndLastPhotos(database, range),
  };
}

import { between } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/dates';
import { getMetricUnit } from '@/domain/metric-units';
import {
  averageByPeriod,
  getComparisonRange,
  getPeriodRanges,
  PERIODS,
  type PeriodAverages,
} from '@/domain/summary-periods';
import type { TrendPoint } from '@/domain/trend';

import type { Database } from './database';
import { listDailyMetricValues } from './metric-entries';
import { listMetricTypes } from './metric-types';
import { checkIns } from './schema/check-ins';
import { getSettings } from './settings';

const CHECK_IN_FIELDS = [
  { id: 'mood', name: 'Mood', unitSymbol: '1–5' },
  { id: 'sleepHours', name: 'Sleep', unitSymbol: 'h' },
  { id: 'sleepQuality', name: 'Sleep quality', unitSymbol: '1–5' },
] as const;

interface Series {
  id: string;
  source: 'metric' | 'checkIn';
  name: string;
  /** Empty for a plain number. */
  unitSymbol: string;
  /** In the unit of `unitSymbol`. */
  dailyValues: TrendPoint[];
}

export interface SeriesAverages extends Omit<Series, 'dailyValues'> {
  averages: PeriodAverages;
}

function listMetricSeries(database: Database, range: DateRange): Series[] {
  const settings = getSettings(database);
  return listMetricTypes(database).map(({ id, name, unitKind }) => {
    const unit = getMetricUnit(unitKind, settings);
    const dailyValues = listDailyMetricValues(database, id, range).map(({ date, value }) => ({
      date,
      value: value / unit.factor,
    }));
    return { id, source: 'metric', name, unitSymbol: unit.symbol, dailyValues };
  });
}

function listCheckInSeries(database: Database, { startDate, endDate }: DateRange): Series[] {
  const { date, mood, sleepHours, sleepQuality } = checkIns;
  const rows = database
    .select({ date, mood, sleepHours, sleepQuality })
    .from(checkIns)
    .where(between(date, startDate, endDate))
    .all();

  return CHECK_IN_FIELDS.map((field) => {
    const dailyValues = rows.flatMap((row) => {
      const value = row[field.id];
      return value === null ? [] : [{ date: row.date, value }];
    });
    return { ...field, source: 'checkIn', dailyValues };
  });
}

/** Returns the averages, in the user's units, of each series that has an entry in some period. */
export function listSeriesAverages(
  database: Database,
  cycleRange: DateRange,
  today: LocalDate,
): SeriesAverages[] {
  const range = getComparisonRange(cycleRange);
  const periodRanges = getPeriodRanges(cycleRange, today);
  return [...listMetricSeries(database, range), ...listCheckInSeries(database, range)]
    .map(({ dailyValues, ...series }) => ({
      ...series,
      averages: averageByPeriod(dailyValues, periodRanges),
    }))
    .filter(({ averages }) => PERIODS.some((period) => averages[period] !== null));
}

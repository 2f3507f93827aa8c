import { listIngredientsByBlendId } from '@/db/blends';
import { listCheckIns } from '@/db/check-ins';
import type { Database } from '@/db/database';
import { listDoseLog } from '@/db/dose-log';
import { listMetricEntries } from '@/db/metric-entries';
import { listMetricTypes } from '@/db/metric-types';
import { NO_LIMIT } from '@/db/paging';
import { getSettings } from '@/db/settings';
import { listEndedSideEffects, listOngoingSideEffects } from '@/db/side-effects';
import type { SpreadsheetKind } from '@/db/spreadsheet-counts';
import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  getWallClockTime,
  type LocalDateTime,
} from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { convertFromSI, getMetricUnit } from '@/domain/metric-units';
import { SITE_NAMES } from '@/domain/site';
import type { Now } from '@/domain/time';
import { formatRecipe } from '@/features/blends/recipe-text';
import { STATUS_TITLES } from '@/features/doses/dose-status-style';
import { formatMixture } from '@/features/vials/vial-text';

import { formatCsv, type CsvCell } from './csv';

interface TableContext {
  database: Database;
  formatter: Formatter;
  now: Now;
}

/** Returns a header row from the keys of `columns`, then one row per record. */
function buildTable<Row>(
  records: Row[],
  columns: Record<string, (record: Row) => CsvCell>,
): CsvCell[][] {
  const cellGetters = Object.values(columns);
  const rows = records.map((record) => cellGetters.map((getCell) => getCell(record)));
  return [Object.keys(columns), ...rows];
}

/** Returns "2027-02-10 08:00". Excel reads the form with a "T" as text. */
function formatDateTime(dateTime: LocalDateTime): string {
  return `${getDatePart(dateTime)} ${getTimePart(dateTime)}`;
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function buildDoseTable({ database, formatter, now }: TableContext): CsvCell[][] {
  const entries = listDoseLog(database, now);
  const blendIds = new Set(entries.flatMap(({ component }) => component.blendId ?? []));
  const recipesByBlendId = new Map<string | null, string>();
  for (const [blendId, ingredients] of listIngredientsByBlendId(database, [...blendIds])) {
    recipesByBlendId.set(blendId, formatRecipe(ingredients, formatter));
  }

  return buildTable(entries, {
    Date: ({ dose }) => getDatePart(dose.scheduledAt),
    Time: ({ dose }) => getTimePart(dose.scheduledAt),
    Cycle: ({ cycleName }) => cycleName,
    Item: ({ component }) => component.itemName,
    Status: ({ status }) => STATUS_TITLES[status],
    'Planned amount': ({ dose }) => (dose.origin === 'unplanned' ? null : dose.plannedAmount),
    'Amount taken': ({ dose }) => dose.amountTaken,
    Unit: ({ dose }) => (dose.unit === 'units' ? 'syringe units' : dose.unit),
    'Taken at': ({ dose }) => dose.actualAt && formatDateTime(getWallClockTime(dose.actualAt)),
    'Rescheduled from': ({ rescheduledFrom }) => rescheduledFrom && formatDateTime(rescheduledFrom),
    'Extra dose': ({ dose }) => formatBoolean(dose.origin === 'unplanned'),
    Site: ({ dose }) => dose.site && SITE_NAMES[dose.site],
    Vial: ({ vial }) => vial && formatMixture(vial, formatter),
    'Blend per vial': ({ component }) => recipesByBlendId.get(component.blendId) ?? null,
    Note: ({ note }) => note,
  });
}

function buildMetricTable({ database }: TableContext): CsvCell[][] {
  const settings = getSettings(database);
  const records = listMetricTypes(database)
    .flatMap((type) => {
      const unit = getMetricUnit(type.unitKind, settings);
      const entries = listMetricEntries(database, NO_LIMIT, type.id).reverse();
      return entries.map(({ date, valueSI }) => ({ date, valueSI, name: type.name, unit }));
    })
    .sort((first, second) => countDaysBetween(second.date, first.date));

  return buildTable(records, {
    Date: ({ date }) => date,
    Metric: ({ name }) => name,
    Value: ({ valueSI, unit }) => convertFromSI(valueSI, unit),
    Unit: ({ unit }) => unit.symbol,
  });
}

function buildCheckInTable({ database }: TableContext): CsvCell[][] {
  return buildTable(listCheckIns(database, NO_LIMIT).reverse(), {
    Date: ({ date }) => date,
    'Mood (1-5)': ({ mood }) => mood,
    'Sleep (hours)': ({ sleepHours }) => sleepHours,
    'Sleep quality (1-5)': ({ sleepQuality }) => sleepQuality,
    Note: ({ note }) => note,
  });
}

function buildSideEffectTable({ database }: TableContext): CsvCell[][] {
  const sideEffects = [
    ...listEndedSideEffects(database, NO_LIMIT),
    ...listOngoingSideEffects(database),
  ].sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));

  return buildTable(sideEffects, {
    Date: ({ startedAt }) => getDatePart(startedAt),
    Time: ({ startedAt }) => getTimePart(startedAt),
    'Side effect': ({ name }) => name,
    'Severity (1-5)': ({ severity }) => severity,
    'Duration (minutes)': ({ durationMinutes }) => durationMinutes,
    Ongoing: ({ ongoing }) => formatBoolean(ongoing),
    Note: ({ notes }) => notes,
  });
}

const TABLES: Record<
  SpreadsheetKind,
  { fileStem: string; buildRows: (context: TableContext) => CsvCell[][] }
> = {
  doses: { fileStem: 'doses', buildRows: buildDoseTable },
  metrics: { fileStem: 'metrics', buildRows: buildMetricTable },
  checkIns: { fileStem: 'check-ins', buildRows: buildCheckInTable },
  sideEffects: { fileStem: 'side-effects', buildRows: buildSideEffectTable },
};

/** Lists every record of `kind`, the oldest first. */
export function buildSpreadsheet(
  context: TableContext,
  kind: SpreadsheetKind,
): { fileName: string; content: string } {
  const { fileStem, buildRows } = TABLES[kind];
  return {
    fileName: `planner-${fileStem}-${context.now.date}.csv`,
    content: formatCsv(buildRows(context), context.formatter.locale.decimalSeparator),
  };
}

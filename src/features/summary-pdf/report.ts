import { listIngredientsByBlendId } from '@/db/blends';
import { getCycleSummary, type CycleSummary } from '@/db/cycle-summary';
import type { Database } from '@/db/database';
import { listDoseLog, type DoseLogEntry } from '@/db/dose-log';
import { listOpenVials } from '@/db/vial-queries';
import type { Ingredient } from '@/domain/blend';
import type { CycleWithDates } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import type { NamedVial } from '@/domain/vial';

/** The summary, with the details that only the PDF shows. */
export interface Report extends CycleSummary {
  today: LocalDate;
  ingredientsByBlendId: ReadonlyMap<string | null, Ingredient[]>;
  openVials: NamedVial[];
  /** The plan's doses that are taken, skipped or missed. */
  dueEntries: DoseLogEntry[];
  extraEntries: DoseLogEntry[];
}

export function getReport(database: Database, cycle: CycleWithDates, now: Now): Report {
  const summary = getCycleSummary(database, cycle, now);
  const blendIds = summary.components.flatMap(({ component }) => component.blendId ?? []);
  const entries = listDoseLog(database, now, cycle.id).filter(({ status }) => status !== 'planned');
  return {
    ...summary,
    today: now.date,
    ingredientsByBlendId: listIngredientsByBlendId(database, blendIds),
    openVials: listOpenVials(database),
    dueEntries: entries.filter(({ dose }) => dose.origin !== 'unplanned'),
    extraEntries: entries.filter(({ dose }) => dose.origin === 'unplanned'),
  };
}

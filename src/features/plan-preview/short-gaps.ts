import { listUnfinishedComponents, type ComponentInCycle } from '@/db/components';
import type { Database } from '@/db/database';
import { listComponentDoses } from '@/db/dose-rows';
import { findLastDoseDates, hasNewPattern, type ComponentEdit } from '@/domain/component-edit';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { getDoseDate, type Dose } from '@/domain/dose';
import { getMinIntervalDays } from '@/domain/dose-interval';
import type { Formatter } from '@/domain/formatter';
import { getItemKey } from '@/domain/item';
import { formatCount } from '@/domain/plural';
import { getPlanRange, type GeneratedDose } from '@/domain/schedule';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

/** An edited component's last dose, and the first dose of its item that follows too soon. */
export interface ShortGap {
  componentId: string;
  lastDoseDate: LocalDate;
  /** On or before `lastDoseDate` if the two components overlap. */
  firstDoseDate: LocalDate;
  /** Null if the later component is in the edited cycle. */
  otherCycleName: string | null;
}

interface GapContext {
  /** The edited cycle's start date. */
  startDate: LocalDate;
  edits: ComponentEdit[];
  today: LocalDate;
}

function findFirstDoseDate(doses: Dose[], addedDoses: GeneratedDose[] = []): LocalDate | undefined {
  const countedDoses = doses.filter(({ state }) => state === 'pending' || state === 'taken');
  return [...countedDoses, ...addedDoses].map(getDoseDate).sort()[0];
}

/** Returns the components, in any cycle, that have the item of `edit` and start after it starts. */
function listLaterComponents(
  database: Database,
  { component }: ComponentEdit,
  { startDate, today }: GapContext,
): ComponentInCycle[] {
  const firstDate = getPlanRange(startDate, component).startDate;
  return listUnfinishedComponents(database, today).filter(
    (other) =>
      other.component.id !== component.id &&
      getItemKey(other.component) === getItemKey(component) &&
      getPlanRange(other.startDate, other.component).startDate > firstDate,
  );
}

function findShortGap(
  database: Database,
  edit: ComponentEdit,
  context: GapContext,
): ShortGap | undefined {
  const lastDoseDates = findLastDoseDates(edit);
  if (edit.kind !== 'update' || !lastDoseDates) {
    return undefined;
  }
  const { previousLastDate, lastDate } = lastDoseDates;
  if (lastDate <= previousLastDate && !hasNewPattern(edit)) {
    return undefined;
  }

  const gaps = listLaterComponents(database, edit, context).flatMap(({ component, cycleName }) => {
    const laterEdit = context.edits.find((other) => other.component.id === component.id);
    const firstDoseDate = laterEdit
      ? findFirstDoseDate(laterEdit.keptDoses, laterEdit.addedDoses)
      : findFirstDoseDate(listComponentDoses(database, component.id));
    if (
      firstDoseDate === undefined ||
      countDaysBetween(lastDate, firstDoseDate) >= getMinIntervalDays(edit.component)
    ) {
      return [];
    }
    return {
      componentId: edit.component.id,
      lastDoseDate: lastDate,
      firstDoseDate,
      otherCycleName: component.cycleId === edit.component.cycleId ? null : cycleName,
    };
  });
  return gaps.sort((first, second) => (first.firstDoseDate < second.firstDoseDate ? -1 : 1))[0];
}

/**
 * Returns a gap for each edit that delays a component's last dose or changes its pattern, and
 * leaves less than one interval before its item starts again.
 */
export function listShortGaps(database: Database, context: GapContext): ShortGap[] {
  return context.edits.flatMap((edit) => findShortGap(database, edit, context) ?? []);
}

export function describeShortGap(gap: ShortGap, formatter: Formatter, today: LocalDate): string {
  const { lastDoseDate, firstDoseDate, otherCycleName } = gap;
  const lastText = preventLineBreaks(formatter.formatUnambiguousDate(lastDoseDate, today));
  const firstText = preventLineBreaks(formatter.formatUnambiguousDate(firstDoseDate, today));
  const cycleText = otherCycleName === null ? '' : ` in ${otherCycleName}`;
  const dayCount = countDaysBetween(lastDoseDate, firstDoseDate);
  const gapText =
    dayCount > 0 ? `only ${formatCount(dayCount, 'day')} later` : 'so the two overlap';
  return `The last dose is on ${lastText}. This item starts again${cycleText} on ${firstText}, ${gapText}.`;
}

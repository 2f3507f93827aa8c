import type { DoseLogEntry } from '@/db/dose-log';
import { isStopped, type NamedComponent } from '@/domain/component';
import { addDays, getDatePart, type LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { mergeRanges } from '@/domain/date-ranges';
import { formatFrequency, formatTimesOfDay } from '@/domain/plan-text';
import { getPlanRange } from '@/domain/schedule';
import { formatRecipe } from '@/features/blends/recipe-text';
import { capitalizeText, formatMixture } from '@/features/vials/vial-text';

import { renderDetail, renderSection, renderTable, type Column } from './elements';
import { buildMarkup, type Content, type Markup } from './markup';
import type { Report } from './report';
import { formatFullRange } from './report-text';

const COLUMNS: Column[] = [
  { title: 'Item' },
  { title: 'Per dose', layout: 'compact' },
  { title: 'Schedule' },
  { title: 'Dates', layout: 'compact' },
];

const HISTORY_EXPLANATION = 'This is the latest plan; earlier doses may differ from it.';
const BLEND_EXPLANATION = 'The dose of a blend covers all of its ingredients together.';
const SYRINGE_UNITS_EXPLANATION = '“Units” are marks on a syringe, not international units (IU).';

function formatDescription({ components }: Report, entries: DoseLogEntry[]): string {
  const hasBlend = components.some(({ component }) => component.blendId !== null);
  const usesSyringeUnits =
    components.some(({ component }) => component.unit === 'units') ||
    entries.some(({ dose }) => dose.unit === 'units');
  const sentences = [
    entries.length > 0 && HISTORY_EXPLANATION,
    hasBlend && BLEND_EXPLANATION,
    usesSyringeUnits && SYRINGE_UNITS_EXPLANATION,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns each distinct mixture that the doses were drawn from. */
function formatMixtures(entries: DoseLogEntry[], formatter: Formatter): string | null {
  const vials = new Set(entries.flatMap(({ vial }) => vial ?? []));
  const mixtureTexts = new Set([...vials].map((vial) => formatMixture(vial, formatter)));
  return mixtureTexts.size === 0 ? null : `Mixed as ${[...mixtureTexts].join('; ')}`;
}

function renderAmounts(
  component: NamedComponent,
  cycleStartDate: LocalDate,
  formatter: Formatter,
): Content {
  const { startDate } = getPlanRange(cycleStartDate, component);
  const stepTexts = component.amountSteps.map(({ startDayIndex, amount }) => {
    const dateText = formatter.formatDate(addDays(startDate, startDayIndex), 'monthDay');
    return `${formatter.formatAmount(amount, component.unit)} from ${dateText}`;
  });
  return [formatter.formatAmount(component.amount, component.unit), stepTexts.map(renderDetail)];
}

function renderDates(
  component: NamedComponent,
  cycleStartDate: LocalDate,
  formatter: Formatter,
): Content {
  const { pauses, stoppedAt } = component;
  const details = mergeRanges(pauses).map((pause) => `Paused ${formatFullRange(pause, formatter)}`);
  if (stoppedAt !== null) {
    details.push(`Stopped ${formatter.formatDate(getDatePart(stoppedAt), 'monthDayYear')}`);
  }
  const rangeText = formatFullRange(getPlanRange(cycleStartDate, component), formatter);
  return [rangeText, details.map(renderDetail)];
}

function renderSchedule(component: NamedComponent, formatter: Formatter): Content {
  const frequencyText = capitalizeText(formatFrequency(component, formatter));
  return [
    component.frequency === 'intermittent' ? `${frequencyText} (days)` : frequencyText,
    renderDetail(formatTimesOfDay(component, formatter)),
  ];
}

export function renderPlanSection(report: Report, formatter: Formatter): Markup {
  const { cycle, components, ingredientsByBlendId, openVials } = report;
  const entries = [...report.dueEntries, ...report.extraEntries];
  const entriesByComponentId = groupByKey(entries, ({ component }) => component.id);

  function formatVials(component: NamedComponent): string | null {
    const componentEntries = entriesByComponentId.get(component.id) ?? [];
    if (componentEntries.length > 0 || isStopped(component)) {
      return formatMixtures(componentEntries, formatter);
    }
    const openVial = openVials.find((vial) => getItemKey(vial) === getItemKey(component));
    return openVial ? `Open vial: ${formatMixture(openVial, formatter)}` : null;
  }

  function renderItem(component: NamedComponent): Content {
    const ingredients = ingredientsByBlendId.get(component.blendId);
    return [
      buildMarkup`<strong>${component.itemName}</strong>`,
      renderDetail(ingredients ? `One vial holds ${formatRecipe(ingredients, formatter)}` : null),
      renderDetail(formatVials(component)),
    ];
  }

  const rows = components.map(({ component }) => [
    renderItem(component),
    renderAmounts(component, cycle.startDate, formatter),
    renderSchedule(component, formatter),
    renderDates(component, cycle.startDate, formatter),
  ]);
  return renderSection({
    title: 'Plan',
    description: formatDescription(report, entries),
    content: renderTable(COLUMNS, rows),
  });
}

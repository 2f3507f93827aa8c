import type { ReactElement } from 'react';

import { findSavedComponent } from '@/db/components';
import type { Database } from '@/db/database';
import { isStopped, type NamedComponent } from '@/domain/component';
import { getEditedAnchorDate } from '@/domain/component-edit';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import type { DatedComponent } from '@/domain/dose-actions';
import { formatCadence, formatPlanAmounts, formatPlanSpan } from '@/domain/plan-text';
import { getPlanRange } from '@/domain/schedule';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

/** Returns the date that `draft` would count from once saved, or null if it is not weekly. */
function findWeeklyAnchorDate(
  database: Database,
  draft: DatedComponent,
  now: Now,
): LocalDate | null {
  const { startDate, component } = draft;
  if (component.everyN !== DAYS_PER_WEEK) {
    return null;
  }
  const saved = findSavedComponent(database, component.id);
  const anchorDate = saved && getEditedAnchorDate(saved, draft, now);
  return anchorDate ?? getPlanRange(startDate, component).startDate;
}

interface ComponentRowProps {
  startDate: LocalDate;
  component: NamedComponent;
  onPress: () => void;
}

/** Names the day of a weekly component, because it moves with the cycle's start date. */
export function ComponentRow({ startDate, component, onPress }: ComponentRowProps): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const anchorDate = useDatabaseQuery(findWeeklyAnchorDate, { startDate, component }, now);
  if (isStopped(component)) {
    return <ListRow title={component.itemName} subtitle="Stopped" />;
  }

  const cadence = formatCadence(component, formatter);
  const summary = [
    formatPlanAmounts(component, formatter),
    anchorDate ? `${cadence} on ${formatter.formatDate(anchorDate, 'shortWeekday')}` : cadence,
    preventLineBreaks(formatPlanSpan(component)),
  ].join(' · ');
  return <ListRow title={component.itemName} subtitle={summary} onPress={onPress} />;
}

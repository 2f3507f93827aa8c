import { listUnfinishedComponents, type ComponentInCycle } from '@/db/components';
import type { Database } from '@/db/database';
import { addDays, type LocalDate } from '@/domain/dates';

/** An extra dose often finishes a vial just after the plan has ended. */
const GRACE_PERIOD_DAYS = 14;

/** Returns the components that an extra dose on `date` can belong to. */
export function listExtraDoseTargets(database: Database, date: LocalDate): ComponentInCycle[] {
  const components = listUnfinishedComponents(database, addDays(date, -GRACE_PERIOD_DAYS));
  return components.filter(({ startDate }) => startDate <= date);
}

import { saveCycle } from '@/db/cycle-writes';
import type { WriteContext } from '@/db/database';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped, markDosesTaken } from '@/db/dose-writes';
import type { CyclePlan } from '@/domain/cycle';
import type { LocalDateTime } from '@/domain/dates';
import { getDoseDate, type Dose } from '@/domain/dose';
import { convertToInstant, createNow } from '@/domain/time';

import { buildCyclePlan, type CycleOverrides } from './plan-builders';

const SKIP_INTERVAL = 17;

/** Returns a context whose clock reads `dateTime`, for a write that happened in the past. */
export function moveClock(context: WriteContext, dateTime: LocalDateTime): WriteContext {
  const { timeZone } = context.now;
  return { ...context, now: createNow(convertToInstant(dateTime, timeZone), timeZone) };
}

export function writeCycle(context: WriteContext, overrides: CycleOverrides): CyclePlan {
  const plan = buildCyclePlan(overrides);
  saveCycle(context, { plan });
  return plan;
}

export function listEarlierDoses({ database, now }: WriteContext, plan: CyclePlan): Dose[] {
  return plan.components
    .flatMap((component) => listComponentDoses(database, component.id))
    .filter((dose) => getDoseDate(dose) < now.date);
}

/** Saves a cycle whose doses before today are taken, apart from a few that are skipped. */
export function writeLoggedCycle(context: WriteContext, overrides: CycleOverrides): void {
  const doseIds = listEarlierDoses(context, writeCycle(context, overrides)).map(({ id }) => id);
  const takenIds = doseIds.filter((_, index) => (index + 1) % SKIP_INTERVAL !== 0);
  markDosesTaken(context, { doseIds: takenIds, takenAt: 'plannedTime' });
  markDosesSkipped(context, doseIds);
}

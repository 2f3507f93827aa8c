import { asc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { CycleComponent } from '@/domain/component';
import type { Dose, DoseDetail } from '@/domain/dose';
import { getItemKey, getItemName, type Item } from '@/domain/item';

import type { Database } from './database';
import { selectLastTakenDoseId } from './last-taken-dose';
import { NO_LIMIT } from './paging';
import type { SelectBuilder } from './prepared-query';
import { blends } from './schema/blends';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const movedDoses = alias(doses, 'movedDoses');
const originalDoses = alias(doses, 'originalDoses');
const lastTakenDoses = alias(doses, 'lastTakenDoses');

const SCHEDULE_COLUMNS = {
  frequency: cycleComponents.frequency,
  everyN: cycleComponents.everyN,
  weekdays: cycleComponents.weekdays,
  timesPerWeek: cycleComponents.timesPerWeek,
  activeDayCount: cycleComponents.activeDayCount,
  inactiveDayCount: cycleComponents.inactiveDayCount,
  timesOfDay: cycleComponents.timesOfDay,
};

/** Time order, and then plan order. It requires a join with `cycleComponents`. */
export const DOSE_ORDER = [
  asc(doses.scheduledAt),
  asc(cycleComponents.cycleId),
  asc(cycleComponents.sortIndex),
  asc(doses.id),
];

type JoinedField = 'movedDose' | 'originalDose' | 'lastTakenDose' | 'schedule';

interface DoseDetailRow extends Pick<DoseDetail, JoinedField> {
  dose: Dose;
  component: Item & Pick<CycleComponent, 'cycleId' | 'stoppedAt'>;
  blendName: string | null;
}

/** Selects doses in time order. */
export function selectDoseDetails(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): SelectBuilder<DoseDetailRow> {
  const lastTakenDoseId = selectLastTakenDoseId(database, eq(doses.state, 'pending'));
  const { cycleId, catalogId, blendId, customName, stoppedAt } = cycleComponents;

  return database
    .select({
      dose: doses,
      component: { cycleId, catalogId, blendId, customName, stoppedAt },
      blendName: blends.name,
      movedDose: { scheduledAt: movedDoses.scheduledAt, state: movedDoses.state },
      originalDose: { id: originalDoses.id, scheduledAt: originalDoses.scheduledAt },
      lastTakenDose: { unit: lastTakenDoses.unit, amountTaken: lastTakenDoses.amountTaken },
      schedule: SCHEDULE_COLUMNS,
    })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .leftJoin(blends, eq(blends.id, blendId))
    .leftJoin(movedDoses, eq(movedDoses.id, doses.rescheduledToDoseId))
    .leftJoin(originalDoses, eq(originalDoses.rescheduledToDoseId, doses.id))
    .leftJoin(lastTakenDoses, eq(lastTakenDoses.id, lastTakenDoseId))
    .where(condition)
    .orderBy(...DOSE_ORDER)
    .limit(limit);
}

export function buildDoseDetail(row: DoseDetailRow): DoseDetail {
  const { dose, component, blendName, ...joinedFields } = row;
  return {
    ...dose,
    ...joinedFields,
    itemKey: getItemKey(component),
    itemName: getItemName(component, blendName),
    cycleId: component.cycleId,
    componentStoppedAt: component.stoppedAt,
  };
}

import { and, eq, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Quantity } from '@/domain/amount';
import { getDatePart, type DateRange, type LocalDate } from '@/domain/dates';
import { getItemName } from '@/domain/item';
import { isSameQuantity } from '@/domain/vial-conversion';

import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import { selectLastTakenDoseId } from './last-taken-dose';
import { blends } from './schema/blends';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const previousDoses = alias(doses, 'previousDoses');

export interface AmountChange {
  date: LocalDate;
  itemName: string;
  previous: Quantity;
  current: Quantity;
}

/**
 * Returns, in time order, each taken dose in `range` whose amount differs from the previous taken
 * dose of its component. Extra doses are ignored.
 */
export function listAmountChanges(database: Database, range: DateRange): AmountChange[] {
  // `amountTaken` is never null on a taken dose.
  const rows = database
    .select({
      scheduledAt: doses.scheduledAt,
      item: { catalogId: cycleComponents.catalogId, customName: cycleComponents.customName },
      blendName: blends.name,
      previous: { amount: sql<number>`${previousDoses.amountTaken}`, unit: previousDoses.unit },
      current: { amount: sql<number>`${doses.amountTaken}`, unit: doses.unit },
    })
    .from(doses)
    .innerJoin(previousDoses, eq(previousDoses.id, selectLastTakenDoseId(database)))
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .leftJoin(blends, eq(blends.id, cycleComponents.blendId))
    .where(
      and(
        isScheduledIn(range),
        eq(doses.state, 'taken'),
        ne(doses.origin, 'unplanned'),
        or(ne(doses.amountTaken, previousDoses.amountTaken), ne(doses.unit, previousDoses.unit)),
      ),
    )
    .orderBy(doses.scheduledAt)
    .all();

  return rows
    .filter(({ previous, current }) => !isSameQuantity(previous, current))
    .map(({ scheduledAt, item, blendName, previous, current }) => ({
      date: getDatePart(scheduledAt),
      itemName: getItemName(item, blendName),
      previous,
      current,
    }));
}

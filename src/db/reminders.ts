import { and, asc, eq, gt, sql } from 'drizzle-orm';

import type { LocalDateTime } from '@/domain/dates';
import {
  getDoseTimePage,
  planReminders,
  type DoseTimePage,
  type Reminder,
} from '@/domain/reminders';
import type { Now } from '@/domain/time';

import type { Database } from './database';
import { prepareOnce } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { getSettings } from './settings';

const getDoseTimesQuery = prepareOnce((database) =>
  database
    .selectDistinct({ scheduledAt: doses.scheduledAt })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(
      and(
        gt(doses.scheduledAt, sql.placeholder('after')),
        eq(doses.state, 'pending'),
        eq(cycleComponents.reminderOn, true),
      ),
    )
    .orderBy(asc(doses.scheduledAt))
    .limit(sql.placeholder('limit')),
);

/** Returns the distinct times of the pending doses whose component has `reminderOn`. */
function listDoseTimes(database: Database, { after, limit }: DoseTimePage): LocalDateTime[] {
  const rows = getDoseTimesQuery(database).all({ after, limit });
  return rows.map(({ scheduledAt }) => scheduledAt);
}

export function hasReminderAfter(database: Database, dateTime: LocalDateTime): boolean {
  return listDoseTimes(database, { after: dateTime, limit: 1 }).length > 0;
}

/** Returns the reminders that the phone should hold at `now`, in firing order. */
export function listPlannedReminders(database: Database, now: Now): Reminder[] {
  const doseTimes = listDoseTimes(database, getDoseTimePage(now));
  return planReminders(doseTimes, getSettings(database).reminderLeadMin, now);
}

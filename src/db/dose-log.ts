import { and, eq, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { NamedComponent } from '@/domain/component';
import type { LocalDateTime } from '@/domain/dates';
import { getDoseStatus, joinNotes, type Dose, type DoseStatus } from '@/domain/dose';
import type { Now } from '@/domain/time';
import type { NamedVial } from '@/domain/vial';

import { getComponent } from './components';
import { belongsToCycle } from './cycle-doses';
import type { Database } from './database';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { getVial } from './vial-queries';

/** One dose as a report lists it. A rescheduled dose and its moved dose share one entry. */
export interface DoseLogEntry {
  dose: Dose;
  /** Never `rescheduled`. */
  status: DoseStatus;
  component: NamedComponent;
  cycleName: string;
  vial: NamedVial | null;
  /** Of a moved dose: the time of its original. */
  rescheduledFrom: LocalDateTime | null;
  /** For a moved dose, this includes the note of its original. */
  note: string | null;
}

function memoizeById<Value>(getValue: (id: string) => Value): (id: string) => Value {
  const valuesById = new Map<string, Value>();
  return (id) => {
    const value = valuesById.get(id) ?? getValue(id);
    valuesById.set(id, value);
    return value;
  };
}

/** Returns the doses of `cycleId`, or of every cycle, in time order. */
export function listDoseLog(database: Database, now: Now, cycleId?: string): DoseLogEntry[] {
  const originals = alias(doses, 'originals');
  const cycleCondition = cycleId === undefined ? undefined : belongsToCycle(database, cycleId);
  const rows = database
    .select({ dose: doses, rescheduledFrom: originals.scheduledAt, originalNote: originals.note })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .leftJoin(originals, eq(originals.rescheduledToDoseId, doses.id))
    .where(and(cycleCondition, ne(doses.state, 'rescheduled')))
    .orderBy(doses.scheduledAt, cycleComponents.sortIndex)
    .all();

  const getCachedComponent = memoizeById((componentId) => getComponent(database, componentId));
  const getCachedVial = memoizeById((vialId) => getVial(database, vialId));
  return rows.map(({ dose, rescheduledFrom, originalNote }) => {
    const { component, cycleName } = getCachedComponent(dose.componentId);
    return {
      dose,
      status: getDoseStatus(dose, now),
      component,
      cycleName,
      vial: dose.vialId === null ? null : getCachedVial(dose.vialId),
      rescheduledFrom,
      note: joinNotes(originalNote, dose.note),
    };
  });
}

import { getCyclePlan } from '@/db/cycle-queries';
import { loadSavedComponent } from '@/db/plan-edits';
import type { SavedComponent } from '@/domain/component-edit';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';

import { createTestApp } from '../create-test-app';
import type { PlanCommand, PlanScenario } from './plan-command';
import { SCENARIO_CYCLE_ID } from './resolve-write';
import { runPlanScenario } from './run-plan-scenario';

/** One component, as it was stored before and after an applied command. */
export interface Transition {
  command: PlanCommand;
  before: SavedComponent;
  after: SavedComponent;
  now: Now;
  /** The latest date that the clock has shown; after westward travel it can follow `now.date`. */
  latestDate: LocalDate;
}

/** Runs `scenario` on a new database. */
export async function recordTransitions(scenario: PlanScenario): Promise<Transition[]> {
  const app = await createTestApp();
  const transitions: Transition[] = [];
  const componentsById = new Map<string, SavedComponent>();
  let latestDate = '';

  await runPlanScenario(app, scenario, (command, outcome) => {
    const now = app.services.clock.getNow();
    latestDate = getLaterDate(latestDate, now.date);
    if (outcome !== 'applied' || command.type === 'advanceClock') {
      return;
    }
    const plan = getCyclePlan(app.database, SCENARIO_CYCLE_ID);
    for (const component of plan.components) {
      const after = loadSavedComponent(app.database, plan, component);
      const before = componentsById.get(component.id) ?? { ...after, doses: [] };
      transitions.push({ command, before, after, now, latestDate });
      componentsById.set(component.id, after);
    }
  });

  app.services.database.client.close();
  return transitions;
}

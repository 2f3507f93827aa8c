import { getCyclePlan } from '@/db/cycle-queries';
import { loadSavedComponent } from '@/db/plan-edits';
import { vials } from '@/db/schema/vials';
import { listOpenVials } from '@/db/vial-queries';
import type { SavedComponent } from '@/domain/component-edit';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { getItemKey } from '@/domain/item';
import type { Now } from '@/domain/time';
import type { Vial, VialDetail } from '@/domain/vial';

import { createTestApp } from '../create-test-app';
import type { PlanCommand, PlanScenario } from './plan-command';
import { SCENARIO_CYCLE_ID } from './resolve-write';
import { runPlanScenario } from './run-plan-scenario';

interface ComponentState extends SavedComponent {
  /** The vials of the component's item. */
  vials: Vial[];
}

/** One component, as it was stored before and after an applied command. */
export interface Transition {
  command: PlanCommand;
  before: ComponentState;
  after: ComponentState;
  /** The doses of all components after the command. */
  cycleDoses: Dose[];
  openVials: VialDetail[];
  now: Now;
  /** The latest date that the clock has shown; after westward travel it can follow `now.date`. */
  latestDate: LocalDate;
}

/** Runs `scenario` on a new database. */
export async function recordTransitions(scenario: PlanScenario): Promise<Transition[]> {
  const app = await createTestApp();
  const transitions: Transition[] = [];
  const componentsById = new Map<string, ComponentState>();
  let latestDate = '';

  await runPlanScenario(app, scenario, (command, outcome) => {
    const now = app.services.clock.getNow();
    latestDate = getLaterDate(latestDate, now.date);
    if (outcome !== 'applied' || command.type === 'advanceClock') {
      return;
    }
    const plan = getCyclePlan(app.database, SCENARIO_CYCLE_ID);
    const savedComponents = plan.components.map((component) =>
      loadSavedComponent(app.database, plan, component),
    );
    const cycleDoses = savedComponents.flatMap(({ doses }) => doses);
    const vialRows = app.database.select().from(vials).all();
    const openVials = listOpenVials(app.database);
    for (const saved of savedComponents) {
      const { component } = saved;
      const after = {
        ...saved,
        vials: vialRows.filter((vial) => getItemKey(vial) === getItemKey(component)),
      };
      const before = componentsById.get(component.id) ?? { ...after, doses: [] };
      transitions.push({ command, before, after, cycleDoses, openVials, now, latestDate });
      componentsById.set(component.id, after);
    }
  });

  app.services.database.client.close();
  return transitions;
}

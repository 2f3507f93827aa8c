import fc from 'fast-check';

import { isSuccessor } from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import { getDoseDate, isUpcoming } from '@/domain/dose';
import { findLatestDoseDate } from '@/domain/frequency-change';
import { groupByKey } from '@/domain/group-by';

import { planScenarioArbitrary } from './plan-arbitraries';
import type { PlanCommand } from './plan-command';
import { recordTransitions, type Transition } from './record-transitions';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 20 };

/** Plans the cycle's first component, followed the day after its end by its last one. */
function makeComponentsConsecutive(command: PlanCommand): PlanCommand {
  if (command.type !== 'createCycle') {
    // Transitions are grouped by the identity of their command.
    return { ...command };
  }
  const [first] = command.components;
  const startOffsetDays = first.startOffsetDays + first.durationDays;
  return { ...command, components: [first, { ...command.components.at(-1), startOffsetDays }] };
}

/** The transitions of both components, for each command that moved the later one. */
let moves: { earlier: Transition; later: Transition }[];

beforeAll(async () => {
  const scenarios = fc.sample(planScenarioArbitrary, RUN_PARAMETERS).map((scenario) => ({
    ...scenario,
    commands: scenario.commands.map(makeComponentsConsecutive),
  }));
  const transitions = (await Promise.all(scenarios.map(recordTransitions))).flat();
  moves = [...groupByKey(transitions, ({ command }) => command).values()]
    .map(([earlier, later]) => ({ earlier, later }))
    .filter(
      ({ later }) =>
        later?.before.component.startOffsetDays !== later?.after.component.startOffsetDays,
    );
});

function listAmounts({ doses }: SavedComponent) {
  return doses.map(({ plannedAmount }) => plannedAmount);
}

describe('a moved successor', () => {
  it('occurs in the scenarios', () => {
    expect(moves).not.toEqual([]);
  });

  it('keeps its sequence of amounts', () => {
    for (const { later } of moves) {
      expect(listAmounts(later.after)).toEqual(listAmounts(later.before));
    }
  });

  it('has only upcoming doses', () => {
    for (const { later } of moves) {
      expect(later.after.doses.filter((dose) => !isUpcoming(dose, later.now))).toEqual([]);
    }
  });

  it('starts after the end of the earlier component', () => {
    for (const { earlier, later } of moves) {
      expect(isSuccessor(later.after.component, earlier.after.component)).toBe(true);
    }
  });

  it('has no dose until the day after the last one of the earlier component', () => {
    for (const { earlier, later } of moves) {
      const lastDate = findLatestDoseDate(
        earlier.after.doses.filter(({ origin }) => origin === 'plan'),
      );
      expect(later.after.doses.filter((dose) => getDoseDate(dose) <= lastDate)).toEqual([]);
    }
  });
});

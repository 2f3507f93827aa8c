import fc from 'fast-check';

import { planScenarioArbitrary } from './plan-arbitraries';
import type { PlanScenario } from './plan-command';
import { recordTransitions, type Transition } from './record-transitions';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 40 };

// Every property draws the same scenarios from the seed, so each scenario runs only once.
const transitionCache = new Map<string, Transition[]>();

async function getTransitions(scenario: PlanScenario) {
  const key = JSON.stringify(scenario);
  const transitions = transitionCache.get(key) ?? (await recordTransitions(scenario));
  transitionCache.set(key, transitions);
  return transitions;
}

/** Asserts that `listViolations` returns nothing for each transition that `isRelevant` selects. */
export async function assertProperty(
  listViolations: (transition: Transition) => unknown[],
  isRelevant: (transition: Transition) => boolean = () => true,
) {
  const property = fc.asyncProperty(planScenarioArbitrary, async (scenario) => {
    const transitions = await getTransitions(scenario);
    expect(transitions.filter(isRelevant).flatMap(listViolations)).toEqual([]);
  });
  await fc.assert(property, RUN_PARAMETERS);
}

/** Returns the transitions of all the scenarios that `assertProperty` checks. */
export async function listSampleTransitions() {
  const scenarios = fc.sample(planScenarioArbitrary, RUN_PARAMETERS);
  return (await Promise.all(scenarios.map(getTransitions))).flat();
}

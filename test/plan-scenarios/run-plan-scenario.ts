import type { Write } from '@/db/database';
import { UserFacingError } from '@/domain/user-facing-error';

import type { TestApp } from '../create-test-app';
import type { PlanCommand, PlanScenario } from './plan-command';
import { resolveWrite } from './resolve-write';

/** A `TestApp` is a target. Replace its `commitWrite` to commit through another write path. */
export interface ScenarioTarget extends Pick<TestApp, 'database' | 'services'> {
  /** Can be asynchronous. A `UserFacingError` counts as a refusal; any other error fails the run. */
  commitWrite: (write: Write<unknown, unknown>, input: unknown) => unknown;
}

/** `unavailable` means that the command has nothing to act on, so no write was attempted. */
export type CommandOutcome = 'applied' | 'refused' | 'unavailable';

async function runPlanCommand(
  target: ScenarioTarget,
  command: PlanCommand,
): Promise<CommandOutcome> {
  const { clock } = target.services;
  if (command.type === 'advanceClock') {
    clock.advanceMinutes(command.minuteCount);
    return 'applied';
  }
  if (command.type === 'changeTimeZone') {
    clock.setTimeZone(command.timeZone);
    return 'applied';
  }

  const call = resolveWrite(command, target.database, clock.getNow());
  if (call === null) {
    return 'unavailable';
  }
  try {
    await target.commitWrite(call.write, call.input);
    return 'applied';
  } catch (error) {
    if (error instanceof UserFacingError) {
      return 'refused';
    }
    throw error;
  }
}

/** Sets the clock to the scenario's start, and awaits `afterCommand` after each of its commands. */
export async function runPlanScenario(
  target: ScenarioTarget,
  scenario: PlanScenario,
  afterCommand?: (command: PlanCommand, outcome: CommandOutcome) => unknown,
): Promise<void> {
  target.services.clock.setDateTime(scenario.startTime, 'America/New_York');
  for (const command of scenario.commands) {
    const outcome = await runPlanCommand(target, command);
    await afterCommand?.(command, outcome);
  }
}

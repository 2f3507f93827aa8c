import type { LocalDate, LocalDateTime } from '@/domain/dates';
import type { Site } from '@/domain/site';
import type { Vial } from '@/domain/vial';

import type { ComponentOverrides } from '../../dev/sample-data/plan-builders';

/** `doseOffset` counts from the first eligible dose after now, so -1 is the latest past one. */
export type DoseCommand = { componentIndex: number; doseOffset: number } & (
  | { type: 'takeDose'; takenAt: 'now' | 'plannedTime' }
  | { type: 'skipDose' }
  | { type: 'rescheduleDose'; minutesFromNow: number }
  | { type: 'undoDose' }
  | { type: 'correctAmount'; amount: number }
  | { type: 'correctTime'; minutesAgo: number }
  | { type: 'setSite'; site: Site }
  | { type: 'deleteExtraDose' }
  | { type: 'shiftLaterDoses' }
  | { type: 'applyAmountToLaterDoses' }
);

interface MixtureFields extends Pick<Vial, 'amount' | 'unit' | 'volumeMl'> {
  mixedDaysAgo: number;
}

/** All but `openVial` act on the latest vial of the component's item. */
export type VialCommand =
  | ({ type: 'openVial' | 'correctVial' } & MixtureFields)
  | { type: 'assignUncountedDoses' | 'closeVial' | 'reopenVial' | 'deleteVial' };

/** `componentIndex` wraps around the cycle's components. */
export type ComponentCommand = { componentIndex: number } & (
  | { type: 'editComponent'; changes: ComponentOverrides }
  | { type: 'removeComponent' }
  | { type: 'pauseComponent'; daysFromToday: number; dayCount: number; keepsDoseCount: boolean }
  | { type: 'resumeComponent' }
  | { type: 'shiftNextDose'; daysFromToday: number }
  | { type: 'extendComponent'; dayCount: number }
  | { type: 'logExtraDose'; minutesAgo: number }
  | VialCommand
);

export type CycleCommand =
  | { type: 'createCycle'; startDate: LocalDate; components: ComponentOverrides[] }
  | { type: 'moveStartDate'; dayCount: number }
  | { type: 'endCycle' }
  | { type: 'archiveCycle' };

export type WriteCommand = DoseCommand | ComponentCommand | CycleCommand;

export type PlanCommand =
  | WriteCommand
  | { type: 'advanceClock'; minuteCount: number }
  | { type: 'changeTimeZone'; timeZone: string };

/** Plain data, so that a counterexample can be pasted into a test. */
export interface PlanScenario {
  /** The clock's first reading, in New York. */
  startTime: LocalDateTime;
  /** The first command is `createCycle`. */
  commands: PlanCommand[];
}

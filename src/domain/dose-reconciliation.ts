import type { CycleComponent } from './component';
import { countWallClockMinutes, type LocalDate } from './dates';
import { getDoseDate, isUpcoming, type Dose } from './dose';
import { followsPlanAmount, getPlannedAmount, type DatedComponent } from './dose-actions';
import { groupByKey } from './group-by';
import { generateDoses, type GeneratedDose } from './schedule';
import { hasPassed, type Now } from './time';

/** A component's doses after an edit: the existing ones that remain, and the ones to insert. */
export interface ReconciledDoses {
  keptDoses: Dose[];
  addedDoses: GeneratedDose[];
}

/** A schedule edit never moves or removes a dose that is recorded, past, moved or unplanned. */
export function isRetained(dose: Dose, now: Now): boolean {
  return dose.origin !== 'plan' || !isUpcoming(dose, now);
}

/** Each retained dose consumes the nearest remaining time; a tie selects the earlier one. */
function removeConsumedTimes(
  generatedDoses: GeneratedDose[],
  retainedDoses: Dose[],
): GeneratedDose[] {
  const remainingDoses = [...generatedDoses];
  for (const retainedDose of retainedDoses.slice(0, generatedDoses.length)) {
    const distances = remainingDoses.map(({ scheduledAt }) =>
      Math.abs(countWallClockMinutes(retainedDose.scheduledAt, scheduledAt)),
    );
    remainingDoses.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return remainingDoses;
}

/** Moves a day's upcoming doses to `targets`, reusing their rows so that ids and notes survive. */
function assignTimes(upcomingDoses: Dose[], targets: GeneratedDose[]): ReconciledDoses {
  const targetTimes = targets.map(({ scheduledAt }) => scheduledAt);
  const currentTimes = upcomingDoses.map(({ scheduledAt }) => scheduledAt);
  const keptDoses = upcomingDoses.filter((dose) => targetTimes.includes(dose.scheduledAt));
  const unmatchedDoses = upcomingDoses.filter((dose) => !targetTimes.includes(dose.scheduledAt));
  const unmatchedTargets = targets.filter((target) => !currentTimes.includes(target.scheduledAt));

  const addedDoses: GeneratedDose[] = [];
  for (const target of unmatchedTargets) {
    const reusedDose = unmatchedDoses.shift();
    if (reusedDose) {
      keptDoses.push({ ...reusedDose, scheduledAt: target.scheduledAt });
    } else {
      addedDoses.push(target);
    }
  }
  return { keptDoses, addedDoses };
}

interface DayReconciliation {
  date: LocalDate;
  /** The day's doses of origin `plan`, in time order. */
  planDoses: Dose[];
  generatedDoses: GeneratedDose[];
  component: CycleComponent;
  now: Now;
}

function reconcileDay(day: DayReconciliation): ReconciledDoses {
  const { date, planDoses, generatedDoses, component, now } = day;
  const { anchorDate, timesOfDay } = component;
  const retainedDoses = planDoses.filter((dose) => isRetained(dose, now));
  const upcomingDoses = planDoses.filter((dose) => !retainedDoses.includes(dose));
  const unconsumedDoses = removeConsumedTimes(generatedDoses, retainedDoses);

  // In both cases the new times would drop a dose that the user still expects today.
  const hasPassedTime = unconsumedDoses.some(({ scheduledAt }) => hasPassed(scheduledAt, now));
  const isLastDayOfOldSchedule =
    date === now.date && anchorDate !== null && date < anchorDate && retainedDoses.length > 0;
  if (hasPassedTime || isLastDayOfOldSchedule) {
    // Kept doses take the new amount, so 2 x 250 changed to 1 x 500 must not leave 2 x 500.
    const remainingCount = Math.max(0, timesOfDay.length - retainedDoses.length);
    const remainingDoses = upcomingDoses.slice(0, remainingCount);
    return { keptDoses: [...retainedDoses, ...remainingDoses], addedDoses: [] };
  }

  const { keptDoses, addedDoses } = assignTimes(upcomingDoses, unconsumedDoses);
  return { keptDoses: [...retainedDoses, ...keptDoses], addedDoses };
}

/** Fits `doses`, which are in time order, to the component's new schedule. */
export function reconcileSchedule(plan: DatedComponent, doses: Dose[], now: Now): ReconciledDoses {
  const planDoses = doses.filter((dose) => dose.origin === 'plan');
  const planDosesByDate = groupByKey(planDoses, getDoseDate);
  const generatedByDate = groupByKey(generateDoses(plan.startDate, plan.component), getDoseDate);

  const keptDoses = doses.filter((dose) => dose.origin !== 'plan');
  const addedDoses: GeneratedDose[] = [];
  for (const date of new Set([...generatedByDate.keys(), ...planDosesByDate.keys()])) {
    const day = reconcileDay({
      date,
      planDoses: planDosesByDate.get(date) ?? [],
      generatedDoses: generatedByDate.get(date) ?? [],
      component: plan.component,
      now,
    });
    keptDoses.push(...day.keptDoses);
    addedDoses.push(...day.addedDoses);
  }
  return { keptDoses, addedDoses };
}

/**
 * Gives each pending dose dated `today` or later the plan's amount and unit. A moved dose takes
 * the amount of its original's date.
 */
export function applyPlannedAmounts(plan: DatedComponent, doses: Dose[], today: LocalDate): Dose[] {
  const originalsByMovedId = new Map(doses.map((dose) => [dose.rescheduledToDoseId, dose]));

  return doses.map((dose) => {
    if (!followsPlanAmount(dose, today)) {
      return dose;
    }
    const originalDose = originalsByMovedId.get(dose.id) ?? dose;
    return { ...dose, ...getPlannedAmount(plan, getDoseDate(originalDose)) };
  });
}

/** Drops the upcoming doses. A moved one is skipped instead, because its original refers to it. */
export function cancelUpcomingDoses(doses: Dose[], now: Now): Dose[] {
  return doses
    .filter((dose) => isRetained(dose, now))
    .map((dose) => (isUpcoming(dose, now) ? { ...dose, state: 'skipped' } : dose));
}

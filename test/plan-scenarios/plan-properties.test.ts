import type { SavedComponent } from '@/domain/component-edit';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { doseSchema, getDoseDate, isRecorded, isUpcoming, type Dose } from '@/domain/dose';
import { isJsonEqual } from '@/domain/equality';
import { generateDoses, getPlanRange } from '@/domain/schedule';
import { hasPassed } from '@/domain/time';

import { assertProperty, listSampleTransitions } from './assert-property';
import type { PlanCommand } from './plan-command';
import type { Transition } from './record-transitions';

const PLAN_EDIT_TYPES: PlanCommand['type'][] = [
  'editComponent',
  'pauseComponent',
  'resumeComponent',
  'shiftLaterDoses',
  'shiftNextDose',
  'extendComponent',
  'applyAmountToLaterDoses',
  'removeComponent',
  'moveStartDate',
  'endCycle',
  'archiveCycle',
];

function isPlanEdit({ command }: Transition) {
  return PLAN_EDIT_TYPES.includes(command.type);
}

/** Returns the doses of `doses` that have no equal in `otherDoses`. */
function subtractDoses(
  doses: Dose[],
  otherDoses: Dose[],
  getKey: (dose: Dose) => string = JSON.stringify,
) {
  const otherKeys = new Set(otherDoses.map((dose) => getKey(dose)));
  return doses.filter((dose) => !otherKeys.has(getKey(dose)));
}

function listPlanDoses({ doses }: SavedComponent) {
  return doses.filter(({ origin }) => origin === 'plan');
}

function countOnDate(doses: Pick<Dose, 'scheduledAt'>[], date: LocalDate) {
  return doses.filter((dose) => getDoseDate(dose) === date).length;
}

describe('a plan edit', () => {
  it('changes no recorded dose', async () => {
    await assertProperty(
      ({ before, after }) => subtractDoses(before.doses.filter(isRecorded), after.doses),
      isPlanEdit,
    );
  });

  it('adds no dose to a day that has as many plan doses as the plan has times', async () => {
    await assertProperty(({ before, after }) => {
      const dosesBefore = listPlanDoses(before);
      const dosesAfter = listPlanDoses(after);
      const timeCount = after.component.timesOfDay.length;
      return [...new Set(dosesAfter.map(getDoseDate))].filter(
        (date) =>
          countOnDate(dosesAfter, date) > Math.max(timeCount, countOnDate(dosesBefore, date)),
      );
    }, isPlanEdit);
  });

  it('of the times leaves no upcoming plan dose on a day with more doses than times', async () => {
    await assertProperty(
      ({ after, now }) => {
        const doses = listPlanDoses(after);
        const timeCount = after.component.timesOfDay.length;
        return doses.filter(
          (dose) => countOnDate(doses, getDoseDate(dose)) > timeCount && isUpcoming(dose, now),
        );
      },
      ({ before, after }) => !isJsonEqual(before.component.timesOfDay, after.component.timesOfDay),
    );
  });

  it('that keeps the start date adds, moves and removes no past dose', async () => {
    const getKey = (dose: Dose) => `${dose.id} ${dose.scheduledAt}`;
    await assertProperty(
      ({ before, after, now }) =>
        [
          ...subtractDoses(before.doses, after.doses, getKey),
          ...subtractDoses(after.doses, before.doses, getKey),
        ].filter((dose) => hasPassed(dose.scheduledAt, now)),
      (transition) => isPlanEdit(transition) && transition.command.type !== 'moveStartDate',
    );
  });

  it('that stops a component leaves it no upcoming dose', async () => {
    await assertProperty(
      ({ after, now }) => after.doses.filter((dose) => isUpcoming(dose, now)),
      ({ before, after }) => before.component.stoppedAt !== after.component.stoppedAt,
    );
  });

  it('that keeps the number of doses keeps the sequence of upcoming amounts', async () => {
    function keepsDoseCount({ command, before, now }: Transition) {
      const isRequested = 'keepsDoseCount' in command && command.keepsDoseCount;
      // The count is that of the generated dates, so the stored doses must match them.
      const storedDoses = listPlanDoses(before).filter((dose) => getDoseDate(dose) >= now.date);
      const generatedDates = generateDoses(before.startDate, before.component).map(getDoseDate);
      const followsPlan = isJsonEqual(
        storedDoses.map(getDoseDate),
        generatedDates.filter((date) => date >= now.date),
      );
      return (
        (isRequested || command.type === 'shiftLaterDoses' || command.type === 'shiftNextDose') &&
        followsPlan &&
        !storedDoses.some(isRecorded)
      );
    }

    await assertProperty(({ before, after, now }) => {
      const [amountsBefore, amountsAfter] = [before, after].map((saved) =>
        listPlanDoses(saved)
          .filter((dose) => isUpcoming(dose, now))
          .map((dose) => dose.plannedAmount),
      );
      return isJsonEqual(amountsBefore, amountsAfter) ? [] : [{ amountsBefore, amountsAfter }];
    }, keepsDoseCount);
  });
});

describe('a chosen next-dose date', () => {
  it('is the first dose date that has not begun', async () => {
    await assertProperty(
      ({ after, now }) => {
        const doses = listPlanDoses(after);
        const startedDates = doses.filter((dose) => !isUpcoming(dose, now)).map(getDoseDate);
        const nextDate = doses.map(getDoseDate).find((date) => !startedDates.includes(date));
        const { anchorDate } = after.component;
        return nextDate === anchorDate ? [] : [{ nextDate, anchorDate }];
      },
      ({ command, before, after }) =>
        command.type === 'shiftNextDose' && !isJsonEqual(before.component, after.component),
    );
  });
});

describe('an extension', () => {
  const isExtension = ({ command }: Transition) => command.type === 'extendComponent';

  it('changes no existing dose', async () => {
    await assertProperty(
      ({ before, after }) => subtractDoses(before.doses, after.doses),
      isExtension,
    );
  });

  it('adds doses only after the previous end', async () => {
    await assertProperty(({ before, after }) => {
      const { endDate } = getPlanRange(before.startDate, before.component);
      return subtractDoses(after.doses, before.doses).filter(
        (dose) => getDoseDate(dose) <= endDate,
      );
    }, isExtension);
  });
});

describe('after any command', () => {
  it('each rescheduled dose refers to its own moved dose, and each moved dose has an original', async () => {
    await assertProperty(({ after: { doses } }) => {
      const originals = doses.filter(({ state }) => state === 'rescheduled');
      const movedDoses = doses.filter(({ origin }) => origin === 'reschedule');
      const referredIds = originals.map((dose) => dose.rescheduledToDoseId).sort();
      const movedIds = movedDoses.map((dose) => dose.id).sort();
      return isJsonEqual(referredIds, movedIds) ? [] : [{ referredIds, movedIds }];
    });
  });

  it('each changed dose satisfies the record schema', async () => {
    await assertProperty(
      ({ before, after }) =>
        subtractDoses(after.doses, before.doses).filter((dose) => doseSchema.validate(dose).error),
      ({ command }) => command.type !== 'createCycle',
    );
  });

  it('no day after today has fewer doses than the plan generates', async () => {
    await assertProperty(({ after, latestDate }) => {
      const doses = listPlanDoses(after);
      const dates = new Set(generateDoses(after.startDate, after.component).map(getDoseDate));
      return [...dates].filter(
        (date) => date > latestDate && countOnDate(doses, date) < after.component.timesOfDay.length,
      );
    });
  });

  it("each pending dose from today on has the plan's amount for its original date", async () => {
    await assertProperty(({ after: { startDate, component, doses }, latestDate }) =>
      doses
        .filter((dose) => dose.state === 'pending' && getDoseDate(dose) >= latestDate)
        .filter((dose) => {
          const original = doses.find((other) => other.rescheduledToDoseId === dose.id) ?? dose;
          const dayIndex =
            countDaysBetween(startDate, getDoseDate(original)) - component.startOffsetDays;
          const steps = component.amountSteps.filter((step) => step.startDayIndex <= dayIndex);
          const { amount } = steps.at(-1) ?? component;
          return dose.plannedAmount !== amount || dose.unit !== component.unit;
        }),
    );
  });

  it('no paused date has a plan dose', async () => {
    await assertProperty(({ after }) =>
      after.component.pauses.flatMap(({ startDate, endDate }) =>
        listPlanDoses(after)
          .map(getDoseDate)
          .filter((date) => date >= startDate && date <= endDate),
      ),
    );
  });

  it('a stopped component has no pending dose after today', async () => {
    await assertProperty(
      ({ after, latestDate }) =>
        after.doses.filter((dose) => dose.state === 'pending' && getDoseDate(dose) > latestDate),
      ({ after }) => after.component.stoppedAt !== null,
    );
  });
});

it('generates scenarios in which every kind of write changes the stored data', async () => {
  const transitions = await listSampleTransitions();

  const changes = transitions.filter(({ before, after }) => !isJsonEqual(before, after));
  expect(new Set(changes.map(({ command }) => command.type))).toEqual(
    new Set([
      ...PLAN_EDIT_TYPES,
      ...['createCycle', 'takeDose', 'skipDose', 'rescheduleDose', 'undoDose', 'correctAmount'],
      ...['logExtraDose', 'deleteExtraDose', 'correctTime', 'setSite'],
      ...['openVial', 'correctVial', 'closeVial', 'reopenVial', 'deleteVial'],
      'assignUncountedDoses',
    ]),
  );
});

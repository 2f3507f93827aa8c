import { buildCyclePlan, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { WEEKLY } from '../../test/create-test-cycle';
import { generateDoses } from './schedule';
import { fitComponentsToStartDate } from './start-date-change';

const MONDAY_AND_THURSDAY: ComponentOverrides = { frequency: 'weekdays', weekdays: [1, 4] };
const TUESDAY = '2027-04-13';
const FRIDAY = '2027-04-16';

/** Fits components that were planned from Monday 2027-02-01. */
function fitComponents(overrides: ComponentOverrides[], startDate: string) {
  const { components } = buildCyclePlan({ components: overrides });
  return fitComponentsToStartDate(components, { previousStartDate: '2027-02-01', startDate });
}

function listDoses(overrides: ComponentOverrides[], startDate: string) {
  return fitComponents(overrides, startDate).flatMap((plan) => generateDoses(startDate, plan));
}

describe('fitComponentsToStartDate', () => {
  it.each([12, 13, 14, 15, 16, 17, 18])('keeps the amount of each dose from April %i', (day) => {
    const component = { ...MONDAY_AND_THURSDAY, amountSteps: [{ startDayIndex: 2, amount: 500 }] };

    const doses = listDoses([component], `2027-04-${day}`);

    expect(doses.map((dose) => dose.plannedAmount)).toEqual([250, 500, 500]);
  });

  it.each([
    [MONDAY_AND_THURSDAY, ['04-19', '04-22', '04-26', '04-29', '05-03']],
    [WEEKLY, ['04-19', '04-22', '04-26', '04-29']],
  ])('keeps a later component of %j one interval after the last dose', (later, expectedDates) => {
    const components = [MONDAY_AND_THURSDAY, { ...later, startOffsetDays: 10, durationDays: 7 }];

    const doses = listDoses(components, FRIDAY);

    expect(doses.map((dose) => dose.scheduledAt.slice(5, 10))).toEqual(expectedDates);
  });

  it('changes nothing in consecutive components of whole weeks', () => {
    const components = [
      { ...MONDAY_AND_THURSDAY, startOffsetDays: 0, durationDays: 28 },
      { ...MONDAY_AND_THURSDAY, startOffsetDays: 28, durationDays: 28 },
    ];

    expect(fitComponents(components, TUESDAY)).toMatchObject(components);
  });
});

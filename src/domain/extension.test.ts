import { buildCyclePlan, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import { extendComponent, listComponentsRunningToEnd, listExtendableComponents } from './extension';

it.each<[ComponentOverrides, string[]]>([
  [{ durationDays: 22 }, ['cycle-1-0']],
  [{ ...WEEKLY, durationDays: 22 }, ['cycle-1-0', 'cycle-1-1']],
])('beside %j, the components that run to day 28 are %j', (overrides, expectedIds) => {
  const plan = buildCyclePlan({
    components: [{ durationDays: 28 }, { catalogId: 'kpv', ...overrides }],
  });

  expect(listComponentsRunningToEnd(plan).map(({ id }) => id)).toEqual(expectedIds);
});

it('does not extend a component that another of its item follows', () => {
  const plan = buildCyclePlan({ components: [{}, { startOffsetDays: 10 }] });

  expect(listExtendableComponents(plan).map(({ id }) => id)).toEqual(['cycle-1-1']);
});

it.each([
  ['2027-02-01T12:00', ['02-01', '02-02', '02-03', '02-04']],
  ['2027-02-20T12:00', ['02-01', '02-02', '02-21', '02-22']],
])('adds two days of doses at %s', async (dateTime, expectedDates) => {
  const cycle = await createTestCycle({ durationDays: 2 });
  cycle.takeDosesUntil(dateTime);
  const options = { startDate: '2027-02-01', now: cycle.clock.getNow() };

  cycle.editComponent(extendComponent(cycle.getComponent(), 2, options));

  expect(cycle.listDoseDates()).toEqual(expectedDates);
});

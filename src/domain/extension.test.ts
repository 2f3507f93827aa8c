import { buildCyclePlan, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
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

  cycle.editComponent(extendComponent(cycle.getSavedComponent(), 2, cycle.clock.getNow()));

  expect(cycle.listDoseDates()).toEqual(expectedDates);
});

describe('a weekly component whose last dose is planned for 02-08', () => {
  function extendByTwoWeeks(cycle: TestCycle) {
    cycle.editComponent(extendComponent(cycle.getSavedComponent(), 14, cycle.clock.getNow()));
  }

  it.each([
    ['2027-02-08T09:00', '2027-02-13T09:00', ['02-15', '02-22']],
    ['2027-02-13T09:00', '2027-02-13T09:00', ['02-20', '02-27']],
    ['2027-02-16T09:00', '2027-02-16T09:00', ['02-23', '03-02']],
    ['2027-02-13T09:00', '2027-02-21T09:00', ['02-22', '03-01']],
  ])(
    'taken at %s and extended at %s continues on %j',
    async (takenAt, extendedAt, expectedDates) => {
      const cycle = await createTestCycle({ ...WEEKLY, durationDays: 8 });
      cycle.clock.setDateTime(takenAt);
      cycle.takeDose('2027-02-08T08:00');
      cycle.clock.setDateTime(extendedAt);

      extendByTwoWeeks(cycle);

      expect(cycle.listDoseDates().slice(2)).toEqual(expectedDates);
    },
  );

  it('continues from the moved dose that was taken', async () => {
    const cycle = await createTestCycle({ ...WEEKLY, durationDays: 8 });
    cycle.rescheduleDose('2027-02-08T08:00', '2027-02-13T08:00');
    cycle.takeDosesUntil('2027-02-13T09:00');

    extendByTwoWeeks(cycle);

    expect(cycle.listDoseDates().slice(2)).toEqual(['02-13', '02-20', '02-27']);
  });
});

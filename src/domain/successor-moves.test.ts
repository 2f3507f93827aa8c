import { listComponentDoses } from '@/db/dose-rows';
import { editDose } from '@/db/dose-edits';
import { markDosesSkipped } from '@/db/dose-writes';

import type { ComponentOverrides } from '../../dev/sample-data/plan-builders';
import {
  createTestCycle,
  requireValue,
  WEEKLY,
  type TestCycle,
} from '../../test/create-test-cycle';
import { shiftLaterDoses } from './dose-follow-ups';
import { pauseComponent, resumeComponent } from './pause';

const SECOND_ID = 'cycle-1-1';
const THIRD_ID = 'cycle-1-2';
const FROM_MARCH_1 = { ...WEEKLY, startOffsetDays: 28, durationDays: 14 };
const FROM_MARCH_15 = { ...WEEKLY, startOffsetDays: 42, durationDays: 14 };

/** The first component is weekly until 02-22, and its doses of 02-01 and 02-08 are taken. */
async function createRunningCycle(...laterComponents: ComponentOverrides[]) {
  const cycle = await createTestCycle({}, { components: [WEEKLY, ...laterComponents] });
  cycle.takeDosesUntil('2027-02-08T12:00');
  return cycle;
}

function listDates({ database }: TestCycle, componentId = SECOND_ID) {
  return listComponentDoses(database, componentId).map((dose) => dose.scheduledAt.slice(5, 10));
}

function getLastDoseId({ database }: TestCycle, componentId: string) {
  return requireValue(listComponentDoses(database, componentId).at(-1)).id;
}

function getPauseContext(cycle: TestCycle) {
  return { startDate: '2027-02-01', now: cycle.clock.getNow() };
}

function pauseCycle(cycle: TestCycle, endDate: string, keepsDoseCount = true) {
  const pause = { startDate: '2027-02-20', endDate, keepsDoseCount };
  const context = getPauseContext(cycle);
  const { components } = cycle.getPlan();
  cycle.editPlan({ components: components.map((item) => pauseComponent(item, pause, context)) });
}

describe('a later component of the same item', () => {
  it('moves with the doses after a late one', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    cycle.clock.setDateTime('2027-02-21T09:00');
    cycle.takeDose('2027-02-15T08:00');
    const lateDose = cycle.getDoseAt('2027-02-15T08:00');

    cycle.editComponent(
      requireValue(shiftLaterDoses(cycle.getSavedComponent(), lateDose, cycle.clock.getNow())),
    );

    expect(listDates(cycle)).toEqual(['03-07', '03-14']);
  });

  it.each([
    ['2027-02-12', ['02-26', '03-05']],
    ['2027-02-22', ['03-08', '03-15']],
  ])('keeps its distance when the next dose moves to %s', async (date, expectedDates) => {
    const cycle = await createRunningCycle(FROM_MARCH_1);

    cycle.editComponent(cycle.draftShift(date));

    expect(listDates(cycle)).toEqual(expectedDates);
  });

  it('keeps its weekdays and its number of doses', async () => {
    const cycle = await createRunningCycle({
      frequency: 'weekdays',
      weekdays: [1, 4],
      startOffsetDays: 28,
      durationDays: 8,
    });

    cycle.editComponent(cycle.draftShift('2027-02-16'));

    expect(listDates(cycle)).toEqual(['03-04', '03-08', '03-11']);
  });

  it('still follows a component that was lengthened into its days without a dose', async () => {
    const cycle = await createTestCycle(
      {},
      {
        components: [
          { ...WEEKLY, durationDays: 25 },
          { frequency: 'weekdays', weekdays: [4], startOffsetDays: 25, durationDays: 14 },
        ],
      },
    );

    cycle.editComponent({ durationDays: 27 });

    expect(cycle.getPlan().components[1]?.startOffsetDays).toBe(31);
  });

  it('moves the component after it too', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1, FROM_MARCH_15);

    cycle.editComponent(cycle.draftShift('2027-02-21'));

    expect(listDates(cycle, THIRD_ID)).toEqual(['03-21', '03-28']);
  });

  it.each([
    ['2027-02-23', ['03-08', '03-15']],
    ['2027-03-02', ['03-15', '03-22']],
  ])('keeps its distance through a pause until %s', async (endDate, expectedDates) => {
    const cycle = await createRunningCycle(FROM_MARCH_1);

    pauseCycle(cycle, endDate);

    expect(listDates(cycle)).toEqual(expectedDates);
  });

  it('returns to its dates when the pause is cancelled', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    pauseCycle(cycle, '2027-02-23');

    cycle.editComponent(resumeComponent(cycle.getComponent(), getPauseContext(cycle)));

    expect(listDates(cycle)).toEqual(['03-01', '03-08']);
  });

  it('stays when a pause drops the last dose before it', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_15);

    pauseCycle(cycle, '2027-02-23', false);

    expect(listDates(cycle)).toEqual(['03-15', '03-22']);
  });

  it.each([
    [{ everyN: 5 }, ['03-05', '03-12']],
    [{ durationDays: 29 }, ['03-08', '03-15']],
  ])('starts one interval after the last dose of %j', async (changes, expectedDates) => {
    const cycle = await createRunningCycle(FROM_MARCH_1);

    cycle.editComponent(changes);

    expect(listDates(cycle)).toEqual(expectedDates);
  });

  it('stays when a longer duration only fills the days before it', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_15);

    cycle.editComponent({ durationDays: 42 });

    expect(listDates(cycle)).toEqual(['03-15', '03-22']);
  });

  it('stays as close as it was planned when an amount changes', async () => {
    const components = [
      { ...WEEKLY, durationDays: 22 },
      { ...FROM_MARCH_1, startOffsetDays: 22 },
    ];
    const cycle = await createTestCycle({}, { components });

    cycle.editComponent({ amount: 300 });

    expect(listDates(cycle)).toEqual(['02-23', '03-02']);
  });

  it('keeps a start that the same edit chooses', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    const successor = { ...cycle.getPlan().components[1], startOffsetDays: 30 };

    cycle.editPlan({ components: [cycle.draftShift('2027-02-21'), successor] });

    expect(listDates(cycle)).toEqual(['03-03', '03-10']);
  });

  it.each([SECOND_ID, THIRD_ID])('stays if %s has a recorded dose', async (componentId) => {
    const cycle = await createRunningCycle(FROM_MARCH_1, FROM_MARCH_15);
    cycle.commitWrite(markDosesSkipped, [getLastDoseId(cycle, componentId)]);

    cycle.editComponent(cycle.draftShift('2027-02-21'));

    expect(listDates(cycle)).toEqual(['03-01', '03-08']);
  });

  it('stays if moving it would delete a note', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    const doseId = getLastDoseId(cycle, SECOND_ID);
    cycle.commitWrite(editDose, { doseId, outcome: { state: 'pending' }, note: 'Travel day' });

    cycle.editComponent(cycle.draftShift('2027-02-21'));

    expect(listDates(cycle)).toEqual(['03-01', '03-08']);
  });

  it('stays if its offset would exceed 365 days', async () => {
    const cycle = await createRunningCycle({ startOffsetDays: 365, durationDays: 1 });

    cycle.editComponent(cycle.draftShift('2027-02-21'));

    expect(listDates(cycle)).toEqual(['02-01']);
  });

  it('refuses a shift into its days if it cannot move', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    cycle.commitWrite(markDosesSkipped, [getLastDoseId(cycle, SECOND_ID)]);

    const draft = cycle.draftShift('2027-02-22');

    expect(() => cycle.editComponent(draft)).toThrow('which has the same item');
  });

  it('refuses a pause that moves doses into its days if it cannot move', async () => {
    const cycle = await createRunningCycle(FROM_MARCH_1);
    cycle.commitWrite(markDosesSkipped, [getLastDoseId(cycle, SECOND_ID)]);

    expect(() => pauseCycle(cycle, '2027-02-23')).toThrow('which has the same item');
  });
});

it('does not move a later component of another item', async () => {
  const cycle = await createRunningCycle({ ...FROM_MARCH_1, catalogId: 'kpv' });

  cycle.editComponent(cycle.draftShift('2027-02-21'));

  expect(listDates(cycle)).toEqual(['03-01', '03-08']);
});

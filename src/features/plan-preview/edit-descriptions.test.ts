import { shiftLaterDoses } from '@/domain/dose-follow-ups';
import { pauseComponent, resumeComponent } from '@/domain/pause';
import { NO_BREAK_SPACE } from '@/ui/no-break-space';

import type { ComponentOverrides } from '../../../dev/sample-data/plan-builders';
import {
  createTestCycle,
  requireValue,
  WEEKLY,
  type TestCycle,
} from '../../../test/create-test-cycle';
import { TEST_FORMATTER } from '../../../test/vial-builders';
import { describeEdit } from './edit-descriptions';

function buildSteps(secondAmount: number, thirdAmount: number) {
  return [
    { startDayIndex: 14, amount: secondAmount },
    { startDayIndex: 28, amount: thirdAmount },
  ];
}

function createSteppedCycle() {
  return createTestCycle({
    ...WEEKLY,
    durationDays: 42,
    amount: 2.5,
    unit: 'mg',
    amountSteps: buildSteps(5, 7.5),
  });
}

function describeChanges(cycle: TestCycle, changes: ComponentOverrides) {
  const descriptions = describeEdit(cycle.previewEdit(changes), {
    startDate: '2027-02-01',
    formatter: TEST_FORMATTER,
    now: cycle.clock.getNow(),
  });
  return descriptions.map((text) => text.replaceAll(NO_BREAK_SPACE, ' '));
}

describe('describeEdit', () => {
  it('counts the doses that a shift moves', async () => {
    const cycle = await createSteppedCycle();
    cycle.clock.setDateTime('2027-02-10T09:00');
    cycle.takeDose('2027-02-08T08:00');
    const lateDose = cycle.getDoseAt('2027-02-08T08:00');

    const shifted = shiftLaterDoses(cycle.getSavedComponent(), lateDose, cycle.clock.getNow());

    expect(describeChanges(cycle, requireValue(shifted))).toEqual([
      '4 doses move 2 days later',
      'First dose on the new schedule: Wed, Feb 17',
      'Gap from the previous dose: 7 days',
    ]);
  });

  it.each<[ComponentOverrides, string]>([
    [{}, '7 doses move 3 days later'],
    [{ frequency: 'weekdays', weekdays: [1, 5] }, '2 doses move later'],
  ])('describes a pause of %j as "%s"', async (overrides, expectedText) => {
    const cycle = await createTestCycle(overrides);
    const range = { startDate: '2027-02-04', endDate: '2027-02-06' };
    const context = { startDate: '2027-02-01', now: cycle.clock.getNow() };

    const paused = pauseComponent(
      cycle.getComponent(),
      { ...range, keepsDoseCount: true },
      context,
    );

    expect(describeChanges(cycle, paused)).toEqual(['Paused Feb 4 – Feb 6', expectedText]);
  });

  it('names the first dose after a resumed pause', async () => {
    const cycle = await createTestCycle(WEEKLY);
    const getContext = () => ({ startDate: '2027-02-01', now: cycle.clock.getNow() });
    const pause = { startDate: '2027-02-04', endDate: '2027-02-20', keepsDoseCount: false };
    cycle.editComponent(pauseComponent(cycle.getComponent(), pause, getContext()));
    cycle.takeDosesUntil('2027-02-12T14:00');

    const resumed = resumeComponent(cycle.getComponent(), getContext());

    expect(describeChanges(cycle, resumed)).toEqual(['Resumes Mon, Feb 15']);
  });

  it.each([
    [{ amountSteps: buildSteps(5, 5) }, 'From Mar 1: 7.5 mg → 5 mg'],
    [{ amountSteps: buildSteps(4, 7.5) }, 'From Feb 15: 5 mg → 4 mg, for 2 doses'],
    [{ amount: 2 }, 'Upcoming doses keep their amounts'],
  ])('describes %j as "%s"', async (changes, expectedText) => {
    const cycle = await createSteppedCycle();
    cycle.takeDosesUntil('2027-02-10T09:00');

    expect(describeChanges(cycle, changes)).toEqual([expectedText]);
  });
});

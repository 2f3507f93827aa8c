import { findRecentTakenAt } from '@/domain/dose-interval';

import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { listQueryPlanSteps } from '../../test/list-query-plan-steps';
import { listDosesOnDate } from './dose-queries';
import { markDosesTaken } from './dose-writes';

describe('the first dose of a later component', () => {
  it.each([
    ['bpc-157', '2027-02-28T09:00', '2027-02-28T09:00:00-05:00'],
    ['bpc-157', '2027-02-22T09:00', null],
    ['kpv', '2027-02-28T09:00', null],
  ])('of %s, after BPC-157 is taken at %s, reports %s', async (catalogId, takenAt, expected) => {
    const components = [WEEKLY, { ...WEEKLY, catalogId, startOffsetDays: 28 }];
    const cycle = await createTestCycle({}, { components });
    cycle.takeDosesUntil('2027-02-21T12:00');
    cycle.clock.setDateTime(takenAt);

    cycle.takeDose('2027-02-22T08:00');

    const [dose] = listDosesOnDate(cycle.database, '2027-03-01');
    expect(findRecentTakenAt(dose, cycle.clock.getNow())).toBe(expected);
  });

  it('is read without scanning a table', async () => {
    const cycle = await createTestCycle(WEEKLY);

    const steps = listQueryPlanSteps(cycle, () => listDosesOnDate(cycle.database, '2027-02-01'));

    expect(steps.filter((step) => /^SCAN (?!json_each)/.test(step))).toEqual([]);
  });
});

describe('lastTakenAt of an evening component, beside a morning component of its item,', () => {
  async function takeFirstDay() {
    const cycle = await createTestCycle({}, { components: [{}, { timesOfDay: ['20:00'] }] });
    const doseIds = listDosesOnDate(cycle.database, '2027-02-01').map(({ id }) => id);
    cycle.clock.setDateTime('2027-02-02T12:00');
    cycle.commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });
    return cycle;
  }

  function getLastTakenAt({ database }: TestCycle) {
    return listDosesOnDate(database, '2027-02-02').at(-1).lastTakenAt;
  }

  it('ignores the morning dose before it', async () => {
    const cycle = await takeFirstDay();

    cycle.takeDosesUntil('2027-02-02T12:00');

    expect(getLastTakenAt(cycle)).toBe('2027-02-01T20:00:00-05:00');
  });

  it('counts the morning dose after it', async () => {
    const cycle = await takeFirstDay();

    cycle.takeDosesUntil('2027-02-03T12:00');

    expect(getLastTakenAt(cycle)).toBe('2027-02-03T08:00:00-05:00');
  });

  it("counts the morning component's moved dose", async () => {
    const cycle = await takeFirstDay();
    cycle.rescheduleDose('2027-02-02T08:00', '2027-02-02T19:00');

    cycle.takeDosesUntil('2027-02-02T19:00');

    expect(getLastTakenAt(cycle)).toBe('2027-02-02T19:00:00-05:00');
  });

  it("counts the morning component's extra dose", async () => {
    const cycle = await takeFirstDay();

    cycle.logExtraDose('2027-02-02T12:00');

    expect(getLastTakenAt(cycle)).toBe('2027-02-02T12:00:00-05:00');
  });
});

describe("a Thursday component's dose, beside a Monday component of its item,", () => {
  it.each([
    ['2027-02-08T21:00', null],
    ['2027-02-10T21:00', '2027-02-10T21:00:00-05:00'],
  ])("after Monday's dose is taken at %s, reports %s", async (takenAt, expected) => {
    const components = [WEEKLY, { ...WEEKLY, startOffsetDays: 3 }];
    const cycle = await createTestCycle({}, { components });
    const doseIds = listDosesOnDate(cycle.database, '2027-02-04').map(({ id }) => id);
    cycle.clock.setDateTime(takenAt);
    cycle.commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });

    cycle.takeDose('2027-02-08T08:00');

    const [dose] = listDosesOnDate(cycle.database, '2027-02-11');
    expect(findRecentTakenAt(dose, cycle.clock.getNow())).toBe(expected);
  });
});

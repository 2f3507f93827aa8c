import { findRecentTakenAt } from '@/domain/dose-interval';

import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import { listQueryPlanSteps } from '../../test/list-query-plan-steps';
import { listDosesOnDate } from './dose-queries';

describe('the first dose of a later component', () => {
  it.each([
    ['bpc-157', '2027-02-28T09:00', '2027-02-28T09:00'],
    ['bpc-157', '2027-02-22T09:00', null],
    ['kpv', '2027-02-28T09:00', null],
  ])('of %s, after BPC-157 is taken at %s, reports %s', async (catalogId, takenAt, expected) => {
    const components = [WEEKLY, { ...WEEKLY, catalogId, startOffsetDays: 28 }];
    const cycle = await createTestCycle({}, { components });
    cycle.takeDosesUntil('2027-02-21T12:00');
    cycle.clock.setDateTime(takenAt);

    cycle.takeDose('2027-02-22T08:00');

    expect(listDosesOnDate(cycle.database, '2027-03-01').map(findRecentTakenAt)).toEqual([
      expected,
    ]);
  });

  it('is read without scanning a table', async () => {
    const cycle = await createTestCycle(WEEKLY);

    const steps = listQueryPlanSteps(cycle, () => listDosesOnDate(cycle.database, '2027-02-01'));

    expect(steps.filter((step) => /^SCAN (?!json_each)/.test(step))).toEqual([]);
  });
});

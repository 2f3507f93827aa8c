import { buildCyclePlan, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import {
  copyCyclePlan,
  getCycleRange,
  getCycleStatus,
  getDayNumber,
  isEndingSoon,
  type CycleWithDates,
} from './cycle';

const TIMESTAMP = '2027-02-05T12:00:00-05:00';
const CYCLE: CycleWithDates = {
  id: 'cycle-1',
  name: 'February cycle',
  startDate: '2027-02-01',
  notes: null,
  createdAt: TIMESTAMP,
  archivedAt: null,
  lastDoseDate: '2027-02-22',
  lastPlannedDate: '2027-02-28',
};

describe('getCycleStatus', () => {
  it.each([
    ['2027-01-31', 'planned'],
    ['2027-02-01', 'active'],
    ['2027-02-22', 'active'],
    ['2027-02-23', 'completed'],
  ])('on %s is %s', (today, expected) => {
    expect(getCycleStatus(CYCLE, today)).toBe(expected);
  });

  it('ranks archived above completed', () => {
    expect(getCycleStatus({ ...CYCLE, archivedAt: TIMESTAMP }, '2027-02-23')).toBe('archived');
  });
});

describe('isEndingSoon', () => {
  it.each([
    ['2027-02-18', false],
    ['2027-02-19', true],
    ['2027-02-22', true],
    ['2027-02-23', false],
  ])('on %s is %s', (today, expected) => {
    expect(isEndingSoon(CYCLE, today)).toBe(expected);
  });

  it('is false for a cycle that the user ended', () => {
    expect(isEndingSoon({ ...CYCLE, lastPlannedDate: null }, '2027-02-22')).toBe(false);
  });
});

it('numbers the start date as day 1', () => {
  expect(getDayNumber('2027-02-01', '2027-02-12')).toBe(12);
});

it.each([
  ['2027-02-22', '2027-02-28'],
  ['2027-03-02', '2027-03-02'],
])('ends the range of a cycle with lastDoseDate %s on %s', (lastDoseDate, expected) => {
  expect(getCycleRange({ ...CYCLE, lastDoseDate }).endDate).toBe(expected);
});

describe('copyCyclePlan', () => {
  function copyComponents(components: ComponentOverrides[]) {
    let idCount = 0;
    return copyCyclePlan({
      plan: buildCyclePlan({ components }),
      doses: [],
      startDate: '2027-04-01',
      generateId: () => `id-${idCount++}`,
    });
  }

  it('has new ids and the new start date', () => {
    expect(copyComponents([{}])).toMatchObject({
      id: 'id-0',
      startDate: '2027-04-01',
      components: [{ id: 'id-1', cycleId: 'id-0' }],
    });
  });

  it('keeps the amounts and the schedule', () => {
    const fields = { amountSteps: [{ startDayIndex: 5, amount: 500 }], startOffsetDays: 3 };

    expect(copyComponents([fields]).components).toMatchObject([fields]);
  });

  it('clears pauses, anchorDate and stoppedAt', () => {
    const pauses = [{ startDate: '2027-02-04', endDate: '2027-02-06', keepsDoseCount: true }];

    const copy = copyComponents([{ pauses, anchorDate: '2027-02-03', stoppedAt: TIMESTAMP }]);

    expect(copy.components).toMatchObject([{ pauses: [], anchorDate: null, stoppedAt: null }]);
  });

  it('ends a stopped component where its replacement starts', () => {
    const copy = copyComponents([{ stoppedAt: TIMESTAMP }, { startOffsetDays: 5 }]);

    expect(copy.components.map(({ durationDays }) => durationDays)).toEqual([5, 10]);
  });

  it('omits a stopped component that was replaced from its first day', () => {
    const copy = copyComponents([
      { amount: 250, stoppedAt: TIMESTAMP },
      { amount: 300, stoppedAt: '2027-02-08T12:00:00-05:00' },
    ]);

    expect(copy.components.map(({ amount }) => amount)).toEqual([300]);
  });

  it.each<[string, ComponentOverrides]>([
    ['has another item', { catalogId: 'kpv' }],
    ['was stopped with it', { timesOfDay: ['20:00'], stoppedAt: TIMESTAMP }],
    ['starts after its end', { startOffsetDays: 20 }],
  ])('keeps a stopped component whole beside one that %s', (_description, otherComponent) => {
    const copy = copyComponents([{ stoppedAt: TIMESTAMP }, otherComponent]);

    expect(copy.components.map(({ durationDays }) => durationDays)).toEqual([10, 10]);
  });
});

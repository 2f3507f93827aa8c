import { getTimePart } from '@/domain/dates';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createTestApp } from '../../test/create-test-app';
import { createTestCycle } from '../../test/create-test-cycle';
import { countUpcomingDoses } from './cycle-doses';
import { getCyclePlan, hasCycles, listCycles } from './cycle-queries';
import { archiveCycle, deleteCycle, endCycle, saveCycle, unarchiveCycle } from './cycle-writes';
import { listComponentDoses } from './dose-rows';

const STACK = { components: [{}, { catalogId: 'kpv', startOffsetDays: 10 }] };

describe('saveCycle', () => {
  it('stores every field of the plan', async () => {
    const { database, commitWrite } = await createTestApp();
    const plan = buildCyclePlan({
      name: `'); drop table cycles; --`,
      notes: 'With food',
      components: [
        { customName: 'Vitamin B12', frequency: 'weekdays', weekdays: [0, 4], reminderOn: false },
        { amount: 12345.678901, amountSteps: [{ startDayIndex: 3, amount: 0.125 }] },
      ],
    });

    commitWrite(saveCycle, { plan });

    expect(getCyclePlan(database, plan.id)).toEqual(plan);
  });

  it('creates one cycle when the same plan is saved twice', async () => {
    const { database, commitWrite } = await createTestApp();

    commitWrite(saveCycle, { plan: buildCyclePlan() });
    commitWrite(saveCycle, { plan: buildCyclePlan() });

    expect(listCycles(database)).toHaveLength(1);
    expect(listComponentDoses(database, 'cycle-1-0')).toHaveLength(10);
  });

  it('generates the past doses of a back-dated plan as pending', async () => {
    const cycle = await createTestCycle({ durationDays: 2 }, { startDate: '2027-01-20' });

    expect(cycle.listDoses()).toMatchObject([
      { scheduledAt: '2027-01-20T08:00', state: 'pending', origin: 'plan' },
      { scheduledAt: '2027-01-21T08:00', state: 'pending', origin: 'plan' },
    ]);
  });

  it('accepts 20 components', async () => {
    const cycle = await createTestCycle({}, { components: Array(20).fill({}) });

    expect(cycle.getPlan().components).toHaveLength(20);
  });

  it.each([
    ['no component', { components: [] }, 'has 0 components'],
    ['21 components', { components: Array(21).fill({}) }, 'has 21 components'],
    [
      'a component without a dose',
      { components: [{ frequency: 'weekdays', weekdays: [0], durationDays: 3 }] },
      'has no doses',
    ],
    ['an empty name', { name: '' }, '"name" violates'],
    ['a date that does not exist', { startDate: '2027-02-30' }, '"startDate" violates'],
    ['an invalid second component', { components: [{}, { amount: 0 }] }, '"amount" violates'],
  ])('stores nothing of a plan with %s', async (_description, overrides, expectedMessage) => {
    const { database, commitWrite } = await createTestApp();
    const plan = buildCyclePlan(overrides);

    expect(() => commitWrite(saveCycle, { plan })).toThrow(expectedMessage);
    expect(hasCycles(database)).toBe(false);
  });

  it('rolls back an edit that fails while it writes doses', async () => {
    const cycle = await createTestCycle();
    const savedComponent = cycle.getSavedComponent();
    const plan = cycle.buildEditedPlan({ amount: 300, durationDays: 20 });
    cycle.services.failures.failOperation(20);

    expect(() => cycle.commitWrite(saveCycle, { plan })).toThrow('insert into "doses"');
    expect(cycle.getSavedComponent()).toEqual(savedComponent);
  });

  it('keeps the wall-clock time when a plan is edited in another zone', async () => {
    const cycle = await createTestCycle({ durationDays: 2 });
    cycle.clock.setTimeZone('Asia/Tokyo');

    cycle.editComponent({ durationDays: 3 });

    const times = cycle.listDoses().map(({ scheduledAt }) => getTimePart(scheduledAt));
    expect(times).toEqual(['08:00', '08:00', '08:00']);
  });

  it('makes a completed cycle active by extending it', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-12T12:00');

    cycle.editComponent({ durationDays: 20 });

    expect(cycle.getStatus()).toBe('active');
  });
});

describe('endCycle', () => {
  it('stops every component', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.takeDosesUntil('2027-02-03T12:00');

    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(cycle.getPlan().components.map(({ stoppedAt }) => stoppedAt)).toEqual([
      '2027-02-03T12:00:00-05:00',
      '2027-02-03T12:00:00-05:00',
    ]);
  });

  it('keeps the past doses and deletes the future ones', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-03T07:00');

    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02']);
  });

  it('completes a cycle that has not started', async () => {
    const cycle = await createTestCycle();

    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(cycle.getStatus()).toBe('completed');
  });
});

describe('archiveCycle', () => {
  /** Returns an archived cycle whose ten doses were all missed. */
  async function createArchivedCycle() {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-12T12:00');
    cycle.commitWrite(archiveCycle, cycle.cycleId);
    return cycle;
  }

  it('ends a cycle that has future doses', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.takeDosesUntil('2027-02-03T12:00');

    cycle.commitWrite(archiveCycle, cycle.cycleId);

    expect(countUpcomingDoses(cycle.database, cycle.cycleId, cycle.clock.getNow())).toBe(0);
  });

  it('does not stop the components of a completed cycle', async () => {
    const cycle = await createArchivedCycle();

    expect(cycle.getComponent().stoppedAt).toBeNull();
  });

  it('is reversed by unarchiveCycle', async () => {
    const cycle = await createArchivedCycle();

    cycle.commitWrite(unarchiveCycle, cycle.cycleId);

    expect(cycle.getStatus()).toBe('completed');
  });

  it('is not reversed by a new name', async () => {
    const cycle = await createArchivedCycle();

    cycle.editPlan({ name: 'First try' });

    expect(cycle.getStatus()).toBe('archived');
  });

  it('is reversed by an extension', async () => {
    const cycle = await createArchivedCycle();

    cycle.editComponent({ durationDays: 20 });

    expect(cycle.getStatus()).toBe('active');
  });

  it('is reversed by rescheduling a missed dose', async () => {
    const cycle = await createArchivedCycle();

    cycle.rescheduleDose('2027-02-10T08:00', '2027-02-13T08:00');

    expect(cycle.getStatus()).toBe('active');
  });

  it('is reversed by undoing a future dose', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-09T12:00');
    cycle.skipDose('2027-02-10T08:00');
    cycle.commitWrite(archiveCycle, cycle.cycleId);

    cycle.undoDose('2027-02-10T08:00');

    expect(cycle.getStatus()).toBe('active');
  });
});

describe('deleteCycle', () => {
  it('deletes the doses, moved ones included', async () => {
    const cycle = await createTestCycle();
    cycle.rescheduleDose('2027-02-05T08:00', '2027-02-02T20:00');

    cycle.commitWrite(deleteCycle, cycle.cycleId);

    expect(cycle.listDoses()).toEqual([]);
  });

  it('leaves other cycles', async () => {
    const cycle = await createTestCycle();
    cycle.commitWrite(saveCycle, { plan: buildCyclePlan({ id: 'cycle-2' }) });

    cycle.commitWrite(deleteCycle, 'cycle-2');

    expect(cycle.listDoses()).toHaveLength(10);
  });
});

import { createTestCycle } from '../../test/create-test-cycle';
import { archiveCycle } from './cycle-writes';
import {
  findDose,
  findNextPendingDose,
  getDosePosition,
  listDosesById,
  listDosesOnDate,
  listDosesPlannedOrTakenOn,
  listDoseStates,
  listUnloggedDoseIds,
} from './dose-queries';

const STACK = {
  components: [{}, { customName: 'Vitamin B12', timesOfDay: ['00:00', '08:00', '23:59'] }],
};

describe('listDosesOnDate', () => {
  it("lists the whole day by time, then in the plan's order", async () => {
    const { database } = await createTestCycle({}, STACK);

    expect(listDosesOnDate(database, '2027-02-05')).toMatchObject([
      { scheduledAt: '2027-02-05T00:00', itemName: 'Vitamin B12' },
      { scheduledAt: '2027-02-05T08:00', itemName: 'BPC-157' },
      { scheduledAt: '2027-02-05T08:00', itemName: 'Vitamin B12' },
      { scheduledAt: '2027-02-05T23:59', itemName: 'Vitamin B12' },
    ]);
  });

  it('links a rescheduled dose and its moved dose in both directions', async () => {
    const cycle = await createTestCycle();
    cycle.rescheduleDose('2027-02-05T08:00', '2027-02-05T20:00');

    expect(listDosesOnDate(cycle.database, '2027-02-05')).toMatchObject([
      { originalDose: null, movedDose: { scheduledAt: '2027-02-05T20:00', state: 'pending' } },
      { originalDose: { scheduledAt: '2027-02-05T08:00' }, movedDose: null },
    ]);
  });
});

describe('lastTakenDose', () => {
  it("has the actual amount of the component's last taken dose, extra doses excluded", async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');
    cycle.recordAmount('2027-02-03T08:00', 200);
    cycle.logExtraDose('2027-02-03T11:00');
    cycle.skipDose('2027-02-04T08:00');

    const { lastTakenDose } = cycle.getDoseAt('2027-02-05T08:00');

    expect(lastTakenDose).toEqual({ amountTaken: 200, unit: 'mcg' });
  });

  it('is null if only another component has a taken dose', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.takeDosesUntil('2027-02-03T12:00');

    expect(listDosesOnDate(cycle.database, '2027-02-05')[0]?.lastTakenDose).toBeNull();
  });
});

describe('listDosesPlannedOrTakenOn', () => {
  it.each([
    ['2027-02-03T08:00', '2027-02-05T00:00', ['2027-02-03T08:00', '2027-02-05T08:00']],
    ['2027-02-07T08:00', '2027-02-05T23:59', ['2027-02-05T08:00', '2027-02-07T08:00']],
    ['2027-02-03T08:00', '2027-02-06T00:00', ['2027-02-05T08:00']],
    ['2027-02-05T08:00', '2027-02-06T09:00', ['2027-02-05T08:00']],
  ])(
    'for 02-05, after the dose of %s is taken at %s, returns %j',
    async (scheduledAt, takenAt, expectedTimes) => {
      const cycle = await createTestCycle();
      cycle.clock.setDateTime(takenAt);

      cycle.takeDose(scheduledAt);

      const doses = listDosesPlannedOrTakenOn(cycle.database, '2027-02-05');
      expect(doses.map((dose) => dose.scheduledAt)).toEqual(expectedTimes);
    },
  );
});

describe('otherDateDose', () => {
  it.each(['2027-02-04T08:00', '2027-02-06T08:00'])(
    'is the dose of %s that was taken on 02-05',
    async (scheduledAt) => {
      const cycle = await createTestCycle();
      cycle.clock.setDateTime('2027-02-05T21:00');

      cycle.takeDose(scheduledAt);

      expect(listDosesOnDate(cycle.database, '2027-02-05')).toMatchObject([
        { otherDateDose: { scheduledAt, actualAt: '2027-02-05T21:00:00-05:00' } },
      ]);
    },
  );

  it('applies to every component of the item, and to no other item', async () => {
    const cycle = await createTestCycle({}, { components: [{}, {}, { catalogId: 'kpv' }] });
    cycle.clock.setDateTime('2027-02-05T07:00');

    cycle.takeDose('2027-02-04T08:00');

    const doses = listDosesOnDate(cycle.database, '2027-02-05');
    expect(doses.map(({ otherDateDose }) => otherDateDose !== null)).toEqual([true, true, false]);
  });

  it('is null on the day after a late dose', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T07:00');

    cycle.takeDose('2027-02-04T08:00');

    expect(listDosesOnDate(cycle.database, '2027-02-06')[0].otherDateDose).toBeNull();
  });

  it("is null after the day's own earlier dose", async () => {
    const cycle = await createTestCycle({ timesOfDay: ['08:00', '20:00'] });

    cycle.takeDosesUntil('2027-02-05T12:00');

    expect(listDosesOnDate(cycle.database, '2027-02-05')[1].otherDateDose).toBeNull();
  });
});

describe('findNextPendingDose', () => {
  it('passes over recorded doses', async () => {
    const cycle = await createTestCycle();
    cycle.skipDose('2027-02-06T08:00');

    const dose = findNextPendingDose(cycle.database, '2027-02-05T08:00');

    expect(dose?.scheduledAt).toBe('2027-02-07T08:00');
  });

  it('can be limited to one component', async () => {
    const { database, componentId } = await createTestCycle({}, STACK);

    const dose = findNextPendingDose(database, '2027-02-05T12:00', componentId);

    expect(dose?.scheduledAt).toBe('2027-02-06T08:00');
  });
});

describe('listUnloggedDoseIds', () => {
  it('covers the 14 days before today', async () => {
    const { database } = await createTestCycle({ durationDays: 28 });

    const doses = listDosesById(database, listUnloggedDoseIds(database, '2027-02-20'));

    expect([doses[0]?.scheduledAt, doses.at(-1)?.scheduledAt]).toEqual([
      '2027-02-06T08:00',
      '2027-02-19T08:00',
    ]);
  });

  it('omits recorded doses', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');

    expect(listUnloggedDoseIds(cycle.database, '2027-02-05')).toHaveLength(1);
  });

  it('omits archived cycles', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T12:00');
    cycle.commitWrite(archiveCycle, cycle.cycleId);

    expect(listUnloggedDoseIds(cycle.database, '2027-02-05')).toEqual([]);
  });
});

it('lists the state of each dose in an inclusive range', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-03T12:00');
  const range = { startDate: '2027-02-03', endDate: '2027-02-04' };

  expect(listDoseStates(cycle.database, range)).toMatchObject([
    { scheduledAt: '2027-02-03T08:00', state: 'taken' },
    { scheduledAt: '2027-02-04T08:00', state: 'pending' },
  ]);
});

it('lists the state of a dose that is planned before the range and taken in it', async () => {
  const cycle = await createTestCycle({ durationDays: 1 });
  cycle.clock.setDateTime('2027-02-04T23:59');
  cycle.takeDose('2027-02-01T08:00');
  const range = { startDate: '2027-02-03', endDate: '2027-02-04' };

  expect(listDoseStates(cycle.database, range)).toEqual([
    { scheduledAt: '2027-02-01T08:00', state: 'taken', actualAt: '2027-02-04T23:59:00-05:00' },
  ]);
});

it('lists the states of doses at one time in the order of their components', async () => {
  const cycle = await createTestCycle({}, { components: [{}, { catalogId: 'kpv' }] });
  cycle.takeDosesUntil('2027-02-01T12:00');

  const doses = listDoseStates(cycle.database, { startDate: '2027-02-01', endDate: '2027-02-01' });

  expect(doses.map(({ state }) => state)).toEqual(['taken', 'pending']);
});

it('numbers a dose without counting moved doses', async () => {
  const cycle = await createTestCycle();
  cycle.rescheduleDose('2027-02-01T08:00', '2027-02-01T20:00');

  const position = getDosePosition(cycle.database, cycle.componentId, '2027-02-03T08:00');

  expect(position).toEqual({ doseNumber: 3, doseCount: 10 });
});

it('finds no dose for an unknown id', async () => {
  const { database } = await createTestCycle();

  expect(findDose(database, 'unknown')).toBeUndefined();
});

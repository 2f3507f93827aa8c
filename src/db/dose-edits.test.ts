import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { endCycle } from './cycle-writes';
import { deleteExtraDose, editDose, type DoseOutcome } from './dose-edits';

const DOSE_TIME = '2027-02-03T08:00';
const EXTRA_TIME = '2027-02-04T15:00';
const TAKEN = { state: 'taken', takenAt: '2027-02-03T09:30', amount: 200, unit: 'mcg' } as const;

let cycle: TestCycle;

beforeEach(async () => {
  cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-05T12:00');
});

function saveOutcome(scheduledAt: string, outcome: DoseOutcome) {
  cycle.commitWrite(editDose, { doseId: cycle.getDoseAt(scheduledAt).id, outcome, note: 'Late' });
}

describe('editDose', () => {
  it('stores the actual values beside the planned ones', () => {
    saveOutcome(DOSE_TIME, TAKEN);

    expect(cycle.getDoseAt(DOSE_TIME)).toMatchObject({
      plannedAmount: 250,
      amountTaken: 200,
      actualAt: '2027-02-03T09:30:00-05:00',
      note: 'Late',
      editedAt: '2027-02-05T12:00:00-05:00',
    });
  });

  it('leaves the plan and the other doses', () => {
    const { component, doses } = cycle.getSavedComponent();

    saveOutcome('2027-02-01T08:00', TAKEN);

    expect(cycle.getComponent()).toEqual(component);
    expect(cycle.listDoses().slice(1)).toEqual(doses.slice(1));
  });

  it('keeps the recorded offset when the dose is corrected in another zone', () => {
    cycle.clock.setTimeZone('Europe/Berlin');

    saveOutcome(DOSE_TIME, TAKEN);

    expect(cycle.getDoseAt(DOSE_TIME).actualAt).toBe('2027-02-03T09:30:00-05:00');
  });

  it.each(['pending', 'skipped'] as const)('clears the actual values for the state %s', (state) => {
    saveOutcome(DOSE_TIME, { state });

    expect(cycle.getDoseAt(DOSE_TIME)).toMatchObject({ state, actualAt: null, amountTaken: null });
  });

  it.each([
    [250, 'mcg'],
    [0.5, 'mg'],
  ] as const)(
    'records %d %s for a dose that was skipped before a change of unit',
    (amount, unit) => {
      cycle.skipDose('2027-02-06T08:00');
      cycle.editComponent({ amount: 0.5, unit: 'mg' });

      saveOutcome('2027-02-06T08:00', { ...TAKEN, amount, unit });

      const dose = cycle.getDoseAt('2027-02-06T08:00');
      expect(dose).toMatchObject({ plannedAmount: amount, amountTaken: amount, unit });
    },
  );

  it.each([
    [{ takenAt: '2027-02-05T12:01' }, 'is after'],
    [{ takenAt: '2027-01-32T08:00' }, 'violates rule'],
    [{ amount: 0 }, 'violates rule'],
    [{ unit: 'mg' }, 'has unit "mcg"'],
  ] as const)('refuses %j', (overrides, expectedMessage) => {
    expect(() => saveOutcome(DOSE_TIME, { ...TAKEN, ...overrides })).toThrow(expectedMessage);
  });

  it.each([TAKEN, { state: 'skipped' }, { state: 'pending' }] as const)(
    'refuses to change the original of a moved dose to $state',
    (outcome) => {
      cycle.rescheduleDose('2027-02-06T08:00', '2027-02-06T20:00');

      expect(() => saveOutcome('2027-02-06T08:00', outcome)).toThrow('An edit cannot change');
    },
  );

  it('refuses to make a future dose of a stopped component pending', () => {
    cycle.skipDose('2027-02-06T08:00');
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(() => saveOutcome('2027-02-06T08:00', { state: 'pending' })).toThrow('cannot return');
  });
});

describe('an extra dose', () => {
  it('is recorded as taken, with the origin unplanned', () => {
    cycle.logExtraDose(EXTRA_TIME);

    expect(cycle.getDoseAt(EXTRA_TIME)).toMatchObject({
      origin: 'unplanned',
      state: 'taken',
      amountTaken: 100,
      actualAt: '2027-02-04T15:00:00-05:00',
    });
  });

  it('cannot be in the future', () => {
    expect(() => cycle.logExtraDose('2027-02-05T12:01')).toThrow('is after');
  });

  it('moves to the date of its corrected time', () => {
    cycle.logExtraDose(EXTRA_TIME);

    saveOutcome(EXTRA_TIME, TAKEN);

    expect(cycle.describeDay('2027-02-03')).toEqual(['08:00 taken', '09:30 taken']);
  });

  it('cannot become pending', () => {
    cycle.logExtraDose(EXTRA_TIME);

    expect(() => cycle.undoDose(EXTRA_TIME)).toThrow('cannot return');
  });

  it('can be deleted', () => {
    const doseId = cycle.logExtraDose(EXTRA_TIME);

    cycle.commitWrite(deleteExtraDose, doseId);

    expect(cycle.describeDay('2027-02-04')).toEqual(['08:00 taken']);
  });

  it('is the only kind of dose that can be deleted', () => {
    const doseId = cycle.getDoseAt(DOSE_TIME).id;

    expect(() => cycle.commitWrite(deleteExtraDose, doseId)).toThrow('expected "unplanned"');
  });
});

import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { endCycle } from './cycle-writes';
import { editDose } from './dose-edits';
import { markDosesTaken } from './dose-writes';

const DOSE_TIME = '2027-02-08T08:00';
const MOVED_TIME = '2027-02-09T20:00';

let cycle: TestCycle;

beforeEach(async () => {
  cycle = await createTestCycle();
  cycle.clock.setDateTime('2027-02-08T08:05');
});

function saveNote(scheduledAt: string, note: string) {
  const doseId = cycle.getDoseAt(scheduledAt).id;
  cycle.commitWrite(editDose, { doseId, outcome: { state: 'pending' }, note });
}

describe('markDosesTaken', () => {
  it('records the planned amount and the current time', () => {
    cycle.takeDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME)).toMatchObject({
      state: 'taken',
      amountTaken: 250,
      actualAt: '2027-02-08T08:05:00-05:00',
    });
  });

  it('keeps a dose taken after midnight on its own date', async () => {
    cycle = await createTestCycle({ timesOfDay: ['23:00'] });
    cycle.clock.setDateTime('2027-02-09T00:20');

    cycle.takeDose('2027-02-08T23:00');

    expect(cycle.getDoseAt('2027-02-08T23:00').actualAt).toBe('2027-02-09T00:20:00-05:00');
    expect(cycle.describeDay('2027-02-09')).toEqual(['23:00 pending']);
  });

  it('records the planned time of each dose on request', () => {
    const doseIds = ['2027-02-01T08:00', '2027-02-02T08:00'].map(
      (time) => cycle.getDoseAt(time).id,
    );

    cycle.commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });

    expect(cycle.listDoses().flatMap(({ actualAt }) => actualAt ?? [])).toEqual([
      '2027-02-01T08:00:00-05:00',
      '2027-02-02T08:00:00-05:00',
    ]);
  });

  it('keeps the first record when it is repeated later in another zone', () => {
    cycle.takeDose(DOSE_TIME);
    cycle.clock.setDateTime('2027-02-09T18:00', 'Asia/Tokyo');

    cycle.takeDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).actualAt).toBe('2027-02-08T08:05:00-05:00');
  });

  it('records the current time for a skipped dose', () => {
    cycle.skipDose(DOSE_TIME);
    cycle.clock.setDateTime('2027-02-08T11:40');

    cycle.takeDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).actualAt).toBe('2027-02-08T11:40:00-05:00');
  });

  it("records the edited plan's amount for a dose that was skipped before the edit", () => {
    cycle.skipDose(DOSE_TIME);
    cycle.editComponent({ amount: 0.5, unit: 'mg' });

    cycle.takeDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME)).toMatchObject({ amountTaken: 0.5, unit: 'mg' });
  });

  it('leaves the original of a moved dose rescheduled', () => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);

    cycle.takeDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).state).toBe('rescheduled');
  });

  it("accepts more ids than SQLite's limit of 32,766 parameters", () => {
    const doseIds = Array(33_000).fill(cycle.getDoseAt(DOSE_TIME).id);

    cycle.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });

    expect(cycle.getDoseAt(DOSE_TIME).state).toBe('taken');
  });
});

describe('markDosesSkipped', () => {
  it('skips a missed dose', () => {
    cycle.skipDose('2027-02-01T08:00');

    expect(cycle.describeDay('2027-02-01')).toEqual(['08:00 skipped']);
  });

  it('leaves a taken dose taken', () => {
    cycle.takeDose(DOSE_TIME);

    cycle.skipDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).state).toBe('taken');
  });
});

describe('rescheduleDose', () => {
  it('links the original to a new pending dose', () => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);

    const movedDose = cycle.getDoseAt(MOVED_TIME);
    expect(movedDose).toMatchObject({ state: 'pending', origin: 'reschedule' });
    expect(cycle.getDoseAt(DOSE_TIME)).toMatchObject({
      state: 'rescheduled',
      rescheduledToDoseId: movedDose.id,
    });
  });

  it('updates a moved dose instead of creating a chain', () => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);
    const { id } = cycle.getDoseAt(MOVED_TIME);

    cycle.rescheduleDose(MOVED_TIME, '2027-02-10T20:00');

    expect(cycle.getDoseAt('2027-02-10T20:00').id).toBe(id);
  });

  it("keeps the amount of the original's date through two moves", () => {
    cycle.editComponent({ amountSteps: [{ startDayIndex: 8, amount: 500 }] });

    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);
    cycle.rescheduleDose(MOVED_TIME, '2027-02-10T20:00');

    expect(cycle.getDoseAt('2027-02-10T20:00').plannedAmount).toBe(250);
  });

  it.each([
    ['2027-02-08T08:05', 'is not after'],
    ['2027-02-07T20:00', 'is not after'],
    ['2027-02-30T08:00', 'violates rule'],
  ])('refuses the target %s', (targetTime, expectedMessage) => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);

    expect(() => cycle.rescheduleDose(MOVED_TIME, targetTime)).toThrow(expectedMessage);
  });

  it('refuses to move an original twice', () => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);

    expect(() => cycle.rescheduleDose(DOSE_TIME, MOVED_TIME)).toThrow('state "rescheduled"');
  });

  it('refuses a dose of a stopped component', () => {
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(() => cycle.rescheduleDose(DOSE_TIME, MOVED_TIME)).toThrow('not stopped');
  });
});

describe('undoDose', () => {
  it.each(['takeDose', 'skipDose'] as const)('reverses %s and keeps the note', (action) => {
    saveNote(DOSE_TIME, 'Left thigh');
    const pendingDose = cycle.getDoseAt(DOSE_TIME);
    cycle[action](DOSE_TIME);

    cycle.undoDose(DOSE_TIME);

    expect({ ...cycle.getDoseAt(DOSE_TIME), editedAt: null }).toEqual(pendingDose);
  });

  it('deletes the moved dose', () => {
    const initialDoses = cycle.listDoses();
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);

    cycle.undoDose(DOSE_TIME);

    expect(cycle.listDoses()).toEqual(initialDoses);
  });

  it('keeps the notes of both the original and the moved dose', () => {
    saveNote(DOSE_TIME, 'No vial');
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);
    saveNote(MOVED_TIME, 'After dinner');

    cycle.undoDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).note).toBe('No vial\nAfter dinner');
  });

  it('is refused if the two notes exceed the length limit together', () => {
    saveNote(DOSE_TIME, 'x'.repeat(2000));
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);
    saveNote(MOVED_TIME, 'After dinner');

    expect(() => cycle.undoDose(DOSE_TIME)).toThrow('exceed the length limit');
  });

  it.each([
    ['2027-02-07T08:00', { plannedAmount: 250, unit: 'mcg' }],
    ['2027-02-08T08:00', { plannedAmount: 0.5, unit: 'mg' }],
  ])('after an amount edit, gives the dose of %s %j', (scheduledAt, expected) => {
    cycle.takeDose(scheduledAt);
    cycle.editComponent({ amount: 0.5, unit: 'mg' });

    cycle.undoDose(scheduledAt);

    expect(cycle.getDoseAt(scheduledAt)).toMatchObject(expected);
  });

  it('after a time edit, adds no dose at the consumed time', () => {
    cycle.takeDose(DOSE_TIME);
    cycle.editComponent({ timesOfDay: ['20:00'] });

    cycle.undoDose(DOSE_TIME);

    expect(cycle.describeDay('2027-02-08')).toEqual(['08:00 pending']);
  });

  it.each(['takeDose', 'skipDose'] as const)('is refused after %s on the moved dose', (action) => {
    cycle.rescheduleDose(DOSE_TIME, MOVED_TIME);
    cycle[action](MOVED_TIME);

    expect(() => cycle.undoDose(DOSE_TIME)).toThrow('cannot return to "pending"');
  });

  it('is refused for a future dose of a stopped component', () => {
    cycle.skipDose('2027-02-09T08:00');
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(() => cycle.undoDose('2027-02-09T08:00')).toThrow('cannot return to "pending"');
  });

  it('is allowed for a past dose of a stopped component', () => {
    cycle.takeDose(DOSE_TIME);
    cycle.commitWrite(endCycle, cycle.cycleId);

    cycle.undoDose(DOSE_TIME);

    expect(cycle.getDoseAt(DOSE_TIME).state).toBe('pending');
  });
});

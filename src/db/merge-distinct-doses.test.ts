import { createPhonePair, takeDoseAt } from '../../test/archives/create-phone-pair';
import { WEEKLY } from '../../test/create-test-cycle';

describe('a weekly dose that the archive moved six days earlier', () => {
  const EARLY_DOSE = '2027-02-09T08:00';

  /** The archive skips 02-08 and continues on 02-09. The local dose of 02-15 is due. */
  async function createPair() {
    const pair = await createPhonePair(WEEKLY);
    pair.other.takeDosesUntil('2027-02-01T09:00');
    pair.other.clock.setDateTime('2027-02-08T21:00');
    pair.other.skipDose('2027-02-08T08:00');
    pair.other.editComponent(pair.other.draftShift('2027-02-09'));
    pair.other.clock.setDateTime(EARLY_DOSE);
    pair.local.clock.setDateTime('2027-02-15T08:10');
    return pair;
  }

  it.each(['takeDose', 'skipDose'] as const)(
    'leaves the due dose pending after %s',
    async (action) => {
      const { local, other, mergeOther } = await createPair();
      other[action](EARLY_DOSE);

      mergeOther();

      expect(local.describeDay('2027-02-15')).toEqual(['08:00 pending']);
    },
  );

  it('is added on its own date', async () => {
    const { local, other, mergeOther } = await createPair();
    other.takeDose(EARLY_DOSE);

    mergeOther();

    expect(local.describeDay('2027-02-09')).toEqual(['08:00 taken']);
  });
});

it('keeps a morning and an evening injection from before both plans became weekly', async () => {
  const { local, other, mergeOther } = await createPhonePair({
    durationDays: 1,
    timesOfDay: ['08:00', '20:00'],
  });
  local.editComponent({ durationDays: 3 });
  other.editComponent({ durationDays: 3 });
  takeDoseAt(local, '2027-02-02T08:00');
  takeDoseAt(other, '2027-02-02T20:00');
  for (const phone of [local, other]) {
    phone.clock.setDateTime('2027-02-03T07:00');
    phone.editComponent({ ...WEEKLY, timesOfDay: ['08:00'] });
  }

  mergeOther();

  expect(local.describeDay('2027-02-02')).toEqual(['08:00 taken', '20:00 taken']);
});

it("keeps a daily dose taken after midnight and that date's own dose", async () => {
  const { local, other, mergeOther } = await createPhonePair({
    durationDays: 1,
    timesOfDay: ['23:00'],
  });
  local.editComponent({ durationDays: 3 });
  other.editComponent({ durationDays: 3 });
  takeDoseAt(local, '2027-02-02T23:00', '2027-02-03T00:20');
  takeDoseAt(other, '2027-02-03T23:00');

  mergeOther();

  expect(local.listDoses().map(({ state }) => state)).toEqual(['pending', 'taken', 'taken']);
});

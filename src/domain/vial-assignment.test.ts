import { buildVial, createVialCycle } from '../../test/vial-builders';
import { wasMixedBy } from './vial-assignment';

it.each([
  ['2027-02-02', '2027-02-01T12:00:00-10:00', true],
  ['2027-02-02', '2027-02-01T11:59:00-10:00', false],
  ['2027-02-03', '2027-02-02T12:00:00+09:00', false],
])(
  'for a vial added on 02-02 at 07:00 in Tokyo and mixed on %s, wasMixedBy %s is %s',
  (mixedDate, actualAt, expected) => {
    const vial = buildVial({ mixedDate, createdAt: '2027-02-02T07:00:00+09:00' });

    expect(wasMixedBy(vial, actualAt)).toBe(expected);
  },
);

describe('a dose taken after westward travel, on the day before mixedDate,', () => {
  async function takeDoseAfterTravel() {
    const cycle = await createVialCycle();
    cycle.clock.setDateTime('2027-02-02T07:00', 'Asia/Tokyo');
    cycle.saveVial({ mixedDate: '2027-02-02' });
    cycle.clock.setDateTime('2027-02-01T21:00', 'Pacific/Honolulu');
    cycle.takeDose('2027-02-01T08:00');
    return cycle;
  }

  it('is counted in the open vial', async () => {
    const cycle = await takeDoseAfterTravel();

    expect(cycle.getRemainingMl()).toBe(1.9);
  });

  it('stays counted when the vial is saved again', async () => {
    const cycle = await takeDoseAfterTravel();

    cycle.saveVial({ mixedDate: '2027-02-02', discardDate: '2027-03-01' });

    expect(cycle.getRemainingMl()).toBe(1.9);
  });
});

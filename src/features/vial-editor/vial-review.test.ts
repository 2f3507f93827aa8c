import { buildVial, parseQuantity, TEST_FORMATTER } from '../../../test/vial-builders';
import { buildVialReview } from './vial-review';

const CLOSED = { closedAt: '2027-02-05T08:00:00-05:00' };
const CLOSED_BLEND = { ...CLOSED, blendId: 'blend-1', ingredients: buildVial().ingredients };
const USED = { takenQuantities: [parseQuantity('3 mg')] };

function buildReview(previousOverrides, draftOverrides) {
  const [previous, draft] = [buildVial(previousOverrides), buildVial(draftOverrides)];
  return buildVialReview(
    { previous, draft, plannedDoses: [], today: '2027-02-08' },
    TEST_FORMATTER,
  );
}

it('says what is left in the vial that is closed', () => {
  expect(buildReview(USED, { id: 'vial-2' }).footnote).toBe(
    'This closes the vial mixed Feb 1, which has 2 mg left.',
  );
});

it.each([
  ['a closed vial', CLOSED],
  ['a closed, used vial of a blend', { ...CLOSED_BLEND, ...USED }],
])('compares a new concentration with %s', (_, previous) => {
  expect(buildReview(previous, { id: 'vial-2', volumeMl: 1 }).changes).toMatchObject([
    { title: '1 mL now holds twice as much' },
  ]);
});

it.each([
  ['a correction of a date', {}, { discardDate: '2027-03-01' }],
  ['a correction of a closed vial', CLOSED, { volumeMl: 1 }],
  ['the concentration of the closed vial', CLOSED, { id: 'vial-2' }],
  ['a blend whose closed vial was never used', CLOSED_BLEND, { id: 'vial-2', volumeMl: 1 }],
])('asks nothing about %s', (_, previous, draft) => {
  expect(buildReview(previous, draft)).toBeNull();
});

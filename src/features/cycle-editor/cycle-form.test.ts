import {
  buildComponent,
  buildCyclePlan,
  type ComponentOverrides,
} from '../../../dev/sample-data/plan-builders';
import { createComponentDraft } from './cycle-form';

function getInitialDuration(components: ComponentOverrides[], firstDate = '2027-02-01') {
  const plan = buildCyclePlan({ components });
  const selection = { item: buildComponent({ catalogId: 'kpv' }) };
  return createComponentDraft({ id: 'new', plan, selection, firstDate }).durationDays;
}

describe('the duration of a new component', () => {
  it('is 28 days in an empty cycle', () => {
    expect(getInitialDuration([])).toBe(28);
  });

  it.each([
    ['2027-02-01', 56],
    ['2027-02-11', 46],
  ])('from %s reaches the end of a 56-day cycle', (firstDate, expectedDuration) => {
    expect(getInitialDuration([{ durationDays: 56 }], firstDate)).toBe(expectedDuration);
  });

  it("is 28 days after the cycle's end", () => {
    expect(getInitialDuration([{ durationDays: 56 }], '2027-03-29')).toBe(28);
  });

  it('is at most 365 days', () => {
    expect(getInitialDuration([{ startOffsetDays: 100, durationDays: 365 }])).toBe(365);
  });
});

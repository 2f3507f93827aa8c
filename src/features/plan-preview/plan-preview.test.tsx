import { screen } from '@testing-library/react-native';

import type { CycleOverrides } from '../../../dev/sample-data/plan-builders';
import { WEEKLY } from '../../../test/create-test-cycle';
import { startApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-actions';

/** Takes the dose of 02-15 six days late, which opens the preview of a shift. */
async function takeLateDose(cycles: CycleOverrides[]) {
  await startApp({ now: '2027-02-21T09:00', path: '/day/2027-02-15', cycles });
  await pressButton(/^Mark taken/);
  await pressButton(/^Just now/);
}

describe('the preview of a shift', () => {
  it('says why a later component of the item moves', async () => {
    await takeLateDose([{ components: [WEEKLY, { ...WEEKLY, startOffsetDays: 28 }] }]);

    expect(
      screen.getByText('Now starts Sun, Mar 7, to follow this item’s earlier doses'),
    ).toBeOnTheScreen();
  });

  it('says how many items it lists', async () => {
    await takeLateDose([{ components: [WEEKLY, { ...WEEKLY, startOffsetDays: 28 }] }]);

    expect(screen.getByText(/^2 items to review\./)).toBeOnTheScreen();
  });

  it('names the next dose of the unchanged plan', async () => {
    const amountSteps = [{ startDayIndex: 21, amount: 500 }];

    await takeLateDose([{ components: [{ ...WEEKLY, amountSteps }] }]);

    expect(
      screen.getByText('Without this change, the next dose is tomorrow, 8:00 AM (500 mcg).'),
    ).toBeOnTheScreen();
  });

  it('warns when the next cycle follows too soon', async () => {
    const spring = { id: 'spring', name: 'Spring', startDate: '2027-03-01' };

    await takeLateDose([{ components: [WEEKLY] }, spring]);

    expect(screen.getByText(/Sun, Feb 28.*Spring on Mon, Mar 1, only 1 day/)).toBeOnTheScreen();
  });
});

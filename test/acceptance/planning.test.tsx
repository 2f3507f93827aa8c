import { screen } from '@testing-library/react-native';

import { saveBlend } from '@/db/blends';
import { listDosesOnDate } from '@/db/dose-queries';
import { listComponentDoses } from '@/db/dose-rows';

import { createTestApp } from '../create-test-app';
import { createOnboardedApp, renderApp, startApp } from '../render-app';
import { fillField, openTab, pressButton, selectOption } from '../screen-actions';

function listButtonLabels(name: RegExp) {
  return screen.getAllByLabelText(name).map((button) => button.props.accessibilityLabel);
}

async function chooseItem(searchText: string, amount: string) {
  await fillField('Search', searchText);
  await pressButton(new RegExp(`^${searchText},`));
  await fillField('Amount per dose', amount);
  await fillField('Lasts', '10');
}

async function planDailyCycle() {
  await openTab('Cycles');
  await pressButton('Plan a cycle');
  await chooseItem('BPC-157', '250');
  await pressButton('Add to cycle');
  await pressButton('Save cycle');
}

describe('a fresh install', () => {
  it('opens on the disclaimer', async () => {
    await renderApp(await createTestApp());

    expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  });

  it('shows 35 empty days with today in row 3 once the disclaimer is accepted', async () => {
    await renderApp(await createTestApp());

    await pressButton('I understand');

    const dayLabels = listButtonLabels(/: no doses$/);
    expect(dayLabels).toHaveLength(35);
    expect(dayLabels.slice(14, 21)).toContain('Friday, January 8: no doses');
  });
});

describe('a new cycle', () => {
  it('shows 10 ticks on the timeline for 10 daily doses', async () => {
    await startApp();

    await planDailyCycle();

    expect(listButtonLabels(/^BPC-157, .*: 1 planned$|^BPC-157, .*: 1 missed$/)).toHaveLength(10);
  });

  it('marks its 10 days on the calendar', async () => {
    await startApp({ now: '2027-01-08T07:00' });

    await planDailyCycle();
    await pressButton('Back');
    await openTab('Calendar');

    const dayLabels = listButtonLabels(/: 1 planned$/);
    expect(dayLabels).toHaveLength(10);
    expect(dayLabels[0]).toBe('Friday, January 8: 1 planned');
    expect(dayLabels[9]).toBe('Sunday, January 17: 1 planned');
  });

  it('has doses on days 0, 3, 6 and 9 when it repeats every 3 days for 10 days', async () => {
    await startApp({ now: '2027-01-08T07:00' });

    await pressButton('Plan a cycle');
    await chooseItem('BPC-157', '250');
    await selectOption('Every few days');
    await fillField('Every', '3');
    await pressButton('Add to cycle');
    await pressButton('Save cycle');

    expect(listButtonLabels(/^BPC-157, /)).toEqual([
      'BPC-157, Friday, January 8: 1 planned',
      'BPC-157, Monday, January 11: 1 planned',
      'BPC-157, Thursday, January 14: 1 planned',
      'BPC-157, Sunday, January 17: 1 planned',
    ]);
  });

  it('shows three bars on one timeline for two peptides and a blend', async () => {
    const app = await createOnboardedApp();
    const ingredients = [{ catalogId: 'ipamorelin', customName: null, amount: 5, unit: 'mg' }];
    app.commitWrite(saveBlend, { id: 'blend-1', name: 'Night blend', ingredients });
    await renderApp(app);

    await pressButton('Plan a cycle');
    await chooseItem('BPC-157', '250');
    await pressButton('Add to cycle');
    await pressButton('Add peptide or blend');
    await chooseItem('TB-500', '2');
    await pressButton('Add to cycle');
    await pressButton('Add peptide or blend');
    await chooseItem('Night blend', '300');
    await pressButton('Add to cycle');
    await pressButton('Save cycle');

    expect(listButtonLabels(/, Saturday, January 9:/)).toEqual([
      'BPC-157, Saturday, January 9: 1 planned',
      'TB-500, Saturday, January 9: 1 planned',
      'Night blend, Saturday, January 9: 1 planned',
    ]);
  });
});

describe('a dose of today', () => {
  const cycles = [{ startDate: '2027-01-08', components: [{ timesOfDay: ['09:30'] }] }];

  it('stores its state and actual time when it is marked taken', async () => {
    const { database } = await startApp({ cycles });

    await pressButton('Mark taken: BPC-157, 9:30 AM');

    expect(listDosesOnDate(database, '2027-01-08')).toMatchObject([
      { state: 'taken', actualAt: '2027-01-08T09:41:00-05:00', amountTaken: 250 },
    ]);
  });

  it('shows as taken in its calendar cell when it is marked taken', async () => {
    await startApp({ cycles });

    await pressButton('Mark taken: BPC-157, 9:30 AM');

    expect(screen.getByLabelText('Friday, January 8: 1 taken')).toBeOnTheScreen();
  });

  it('shows as rescheduled, with a new pending dose, when it is moved to tomorrow at 20:00', async () => {
    await startApp({ cycles });

    await pressButton(/^BPC-157, 9:30 AM/);
    await pressButton('Reschedule: BPC-157, 9:30 AM');
    await fillField('Time', '20:00');
    await pressButton('Move to tomorrow, 8:00 PM');

    expect(screen.getByText('Rescheduled to tomorrow, 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, January 9: 2 planned')).toBeOnTheScreen();
  });
});

describe('a past dose with a corrected amount', () => {
  it('stays intact when a shorter duration removes future pending doses', async () => {
    const { database } = await startApp({ cycles: [{ startDate: '2027-01-06' }] });
    await pressButton('2 earlier doses not logged');
    await pressButton('Mark all taken');
    await pressButton('Done');
    await pressButton('Wednesday, January 6: 1 taken');
    await pressButton(/^BPC-157, 8:00 AM/);
    await fillField('Amount taken', '200');
    await pressButton('Save');
    await pressButton('Back');

    await openTab('Cycles');
    await pressButton(/^Winter recovery/);
    await pressButton('Edit plan');
    await pressButton(/^BPC-157/);
    await fillField('Lasts', '4');
    await pressButton('Done');
    await pressButton('Save cycle');
    await pressButton('Save changes');

    expect(listComponentDoses(database, 'cycle-1-0')).toMatchObject([
      { scheduledAt: '2027-01-06T08:00', state: 'taken', amountTaken: 200, plannedAmount: 250 },
      { scheduledAt: '2027-01-07T08:00', state: 'taken', amountTaken: 250 },
      { scheduledAt: '2027-01-08T08:00', state: 'pending' },
      { scheduledAt: '2027-01-09T08:00', state: 'pending' },
    ]);
  });
});

import { screen } from '@testing-library/react-native';

import { saveCycle } from '@/db/cycle-writes';
import { listDosesOnDate } from '@/db/dose-queries';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { openSettingsRow, submitExport } from '../archives/transfer-screens';
import { createTestApp } from '../create-test-app';
import { renderApp, startApp } from '../render-app';
import { fillField, pressButton } from '../screen-actions';

const PAYWALL_TITLE = 'Keep Planner for good';
const TAKE = 'Mark taken: BPC-157, 8:00 AM';

describe('15 days after the first launch', () => {
  async function launchAfterTrial() {
    const app = await createTestApp({ now: '2027-01-08T09:41' });
    await renderApp(app);
    await pressButton('I understand');
    screen.unmount();
    app.commitWrite(saveCycle, { plan: buildCyclePlan({ startDate: '2027-01-20' }) });
    app.services.clock.setDateTime('2027-01-23T09:41');
    await renderApp(app);
    return app;
  }

  async function openToday() {
    await pressButton('Close');
    await pressButton(/^Saturday, January 23/);
  }

  it('shows the paywall with the price', async () => {
    await launchAfterTrial();

    expect(screen.getByRole('button', { name: 'Buy for $14.99' })).toBeOnTheScreen();
  });

  it('still shows the doses of a day', async () => {
    await launchAfterTrial();

    await openToday();

    expect(screen.getByText('BPC-157')).toBeOnTheScreen();
  });

  it('still exports', async () => {
    const app = await launchAfterTrial();
    await pressButton('Close');
    await openSettingsRow('Export');

    const file = await submitExport(app);

    expect(file.name).toBe('planner-2027-01-23.zip');
  });

  it.each([TAKE, 'Log an extra dose'])('answers "%s" with the paywall', async (buttonName) => {
    const { database } = await launchAfterTrial();
    await openToday();

    await pressButton(buttonName);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(listDosesOnDate(database, '2027-01-23')).toMatchObject([{ state: 'pending' }]);
  });
});

describe('after notifications are denied', () => {
  async function planCycleAndDeny() {
    const app = await startApp({ now: '2027-01-08T08:05', notificationPermission: 'undetermined' });
    app.services.notifications.promptResponse = 'denied';
    await pressButton('Plan a cycle');
    await fillField('Search', 'BPC-157');
    await pressButton(/^BPC-157,/);
    await fillField('Amount per dose', '250');
    await pressButton('Add to cycle');
    await pressButton('Save cycle');
    await pressButton('Back');
    return app;
  }

  it('shows a banner that links to the system settings', async () => {
    const { services } = await planCycleAndDeny();

    await pressButton('Open Settings');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('still logs a dose', async () => {
    const { database } = await planCycleAndDeny();

    await pressButton(TAKE);

    expect(listDosesOnDate(database, '2027-01-08')).toMatchObject([{ state: 'taken' }]);
  });
});

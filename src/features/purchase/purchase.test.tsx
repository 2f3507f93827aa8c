import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveBlend } from '@/db/blends';
import { listCycles } from '@/db/cycle-queries';
import { editDose } from '@/db/dose-edits';
import { listDosesOnDate } from '@/db/dose-queries';

import { type TestApp } from '../../../test/create-test-app';
import { leaveApp } from '../../../test/leave-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  flushUpdates,
  moveClock,
  pressButton,
} from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const PAYWALL_TITLE = 'Keep Planner for good';
const BUY = 'Buy for $14.99';
const TRIAL_START = '2027-01-08T09:41:00-05:00';
const TRIAL_END = '2027-01-22T09:41';

/** The app opens on the paywall. `prepareApp` runs before the launch. */
async function launchAfterTrial(prepareApp?: (app: TestApp) => void) {
  const cycles = [{ startDate: '2027-01-20' }];
  const app = await createOnboardedApp({ now: TRIAL_END, isPurchased: false, cycles });
  await app.services.secureStorage.setItem('trialStartedAt', TRIAL_START);
  prepareApp?.(app);
  await renderApp(app);
  return app;
}

async function closePaywallAndOpen(path: string) {
  await pressButton('Close');
  act(() => router.navigate(path));
  await flushUpdates();
}

describe('the paywall', () => {
  it('opens by itself only once per launch', async () => {
    const app = await launchAfterTrial();

    await pressButton('Close');
    await leaveApp(app, 90);

    expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
  });

  it.each([
    [14_000, 'Getting the price…'],
    [15_000, 'Store unavailable, try again'],
  ])('after %i ms without a price says "%s"', async (durationMs, expectedText) => {
    silenceConsole('warn');
    await launchAfterTrial(({ services }) => services.billing.setResponse('unresponsive'));

    await act(() => jest.advanceTimersByTimeAsync(durationMs));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads the price after "Retry"', async () => {
    silenceConsole('warn');
    const app = await launchAfterTrial(({ services }) =>
      services.billing.setResponse('unavailable'),
    );
    app.services.billing.setResponse('purchased');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: BUY })).toBeOnTheScreen();
  });

  it.each([
    ['purchased', 'Planner is unlocked'],
    ['unresponsive', 'Purchasing…'],
    ['pending', /^Purchase pending/],
    ['cancelled', 'Cancelled. You weren’t charged.'],
    ['unavailable', 'Store unavailable, try again'],
  ])('after Buy with store response "%s" says %s', async (response, expectedText) => {
    silenceConsole('warn');
    const { services } = await launchAfterTrial();
    services.billing.setResponse(response);

    await pressButton(BUY);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens one payment sheet after a double tap', async () => {
    const { services } = await launchAfterTrial();
    const requestSpy = jest.spyOn(services.billing, 'requestPurchase');

    await doublePressButton(BUY);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const app = await launchAfterTrial(({ services }) => services.billing.setResponse('pending'));
    await pressButton(BUY);

    await act(async () => app.services.billing.setPurchaseState('purchased'));

    expect(screen.getByText('Planner is unlocked')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await launchAfterTrial();

    await pressButton('Restore purchase');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('after the trial', () => {
  it.each([
    ...['/add', '/editor/blend', '/editor/cycle?cycleId=cycle-1', '/editor/item', '/extra-dose'],
    ...['/pause/cycle-1', '/resume/cycle-1', '/plan-preview', '/reschedule/1', '/taken-time/1'],
    ...['/add-photo', '/check-in', '/custom-metric', '/journal', '/metric', '/side-effect'],
    ...['/editor/vial', '/site', '/extend/cycle-1'],
  ])('shows the paywall instead of %s', async (path) => {
    await launchAfterTrial();

    await closePaywallAndOpen(path);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  it('continues to the requested editor after a purchase', async () => {
    await launchAfterTrial();
    await closePaywallAndOpen('/editor/blend');

    await pressButton(BUY);
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Save blend' })).toBeOnTheScreen();
  });

  it('keeps the input of a form that was open when the trial ended', async () => {
    const path = '/editor/cycle?cycleId=cycle-1';
    const app = await startApp({ isPurchased: false, cycles: [{}], path });
    await fillField('Name', 'Spring');
    await moveClock(app, TRIAL_END);

    await pressButton('Save cycle');
    await pressButton(BUY);
    await pressButton('Continue');
    await pressButton('Save cycle');

    expect(listCycles(app.database)).toMatchObject([{ name: 'Spring' }]);
  });

  it("shows a blend's recipe", async () => {
    const ingredients = [{ catalogId: 'kpv', customName: null, amount: 5, unit: 'mg' }];
    const app = await launchAfterTrial();
    app.commitWrite(saveBlend, { id: 'blend-1', name: 'Night blend', ingredients });

    await closePaywallAndOpen('/editor/blend?blendId=blend-1');

    expect(screen.getByLabelText('Amount of KPV')).toHaveDisplayValue('5');
  });

  it("shows a dose's note", async () => {
    const app = await launchAfterTrial();
    const [{ id }] = listDosesOnDate(app.database, '2027-01-21');
    app.commitWrite(editDose, { doseId: id, outcome: { state: 'skipped' }, note: 'Travel day' });

    await closePaywallAndOpen(`/dose/${id}`);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Travel day');
  });

  it('still schedules reminders', async () => {
    const { services } = await launchAfterTrial();

    expect(services.notifications.scheduled).toHaveLength(7);
  });

  it('gives full access for a launch that cannot read the keychain', async () => {
    silenceConsole('error');
    const app = await launchAfterTrial(({ services }) => {
      services.secureStorage.isReadable = false;
    });

    await pressButton('Mark taken: BPC-157, 8:00 AM');

    expect(listDosesOnDate(app.database, '2027-01-22')).toMatchObject([{ state: 'taken' }]);
  });
});

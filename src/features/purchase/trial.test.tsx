import { screen } from '@testing-library/react-native';

import { settings } from '@/db/schema/settings';

import { createTestApp } from '../../../test/create-test-app';
import { renderApp, startApp } from '../../../test/render-app';
import { moveClock, pressButton } from '../../../test/screen-actions';

const PAYWALL_TITLE = 'Keep Planner for good';
const TRIAL_START = '2027-01-08T09:41:00-05:00';
const TRIAL_END = '2027-01-22T09:41';

describe('the first launch', () => {
  it.each([
    ['purchased', /^Free for 14 days, then one \$14.99 purchase to keep planning and logging/],
    ['unresponsive', /^Free for 14 days, then one purchase to keep planning and logging/],
  ])('states the terms when the store response is "%s"', async (response, expectedText) => {
    const app = await createTestApp();
    app.services.billing.setResponse(response);

    await renderApp(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts the trial at "I understand", not at launch', async () => {
    const app = await createTestApp({ now: '2027-01-01T12:00' });
    await renderApp(app);
    await moveClock(app, '2027-01-08T09:41');

    await pressButton('I understand');

    await expect(app.services.secureStorage.getItem('trialStartedAt')).resolves.toBe(TRIAL_START);
  });

  it('does not restart the trial when the disclaimer is accepted again', async () => {
    const app = await startApp({ isPurchased: false });
    screen.unmount();
    app.database.delete(settings).run();
    app.services.clock.setDateTime('2027-01-20T09:41');
    await renderApp(app);

    await pressButton('I understand');
    await moveClock(app, TRIAL_END);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});

describe('during the trial', () => {
  it('shows the days left in Settings', async () => {
    const app = await startApp({ isPurchased: false, path: '/settings' });

    await moveClock(app, '2027-01-13T09:41');

    expect(screen.getByText('9 days left')).toBeOnTheScreen();
  });

  it('does not mention it on the Calendar before its last three days', async () => {
    const app = await startApp({ isPurchased: false });

    await moveClock(app, '2027-01-19T09:40');

    expect(screen.queryByText(/trial/i)).not.toBeOnTheScreen();
  });

  it.each([
    ['2027-01-19T09:41', '3 days left in your trial'],
    ['2027-01-22T09:40', 'Trial ends today, 9:41 AM'],
  ])('at %s says "%s" on the Calendar', async (now, expectedText) => {
    const app = await startApp({ isPurchased: false });

    await moveClock(app, now);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('restores a purchase from Settings', async () => {
    const { services } = await startApp({ isPurchased: false, path: '/settings' });
    services.billing.purchases = [{ purchaseToken: 'test-123', state: 'purchased' }];

    await pressButton('Restore');

    expect(screen.getByText('Unlocked for good')).toBeOnTheScreen();
  });
});

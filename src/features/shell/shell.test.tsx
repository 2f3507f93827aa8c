import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, flushUpdates, openTab, pressButton } from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const APP_WITH_DOSES = { now: '2027-02-01T07:00', cycles: [{}] };

describe('a database that cannot be opened', () => {
  async function launchWithoutDatabase() {
    silenceConsole('error');
    const app = await createOnboardedApp(APP_WITH_DOSES);
    app.services.database.isAvailable = false;
    await renderApp(app);
    return app;
  }

  it('is reported at launch', async () => {
    await launchWithoutDatabase();

    expect(screen.getByRole('heading')).toHaveTextContent('Your log can’t be opened');
  });

  it('is reported again when Retry fails', async () => {
    await launchWithoutDatabase();

    await pressButton('Retry');

    expect(screen.getByRole('heading')).toHaveTextContent('Your log still can’t be opened');
  });

  it('still holds its doses when Retry succeeds', async () => {
    const { services } = await launchWithoutDatabase();
    services.database.isAvailable = true;

    await pressButton('Retry');

    expect(screen.getByText('BPC-157')).toBeOnTheScreen();
  });
});

describe('a screen that throws while it renders', () => {
  async function crashScreen() {
    silenceConsole('error');
    const app = await startApp(APP_WITH_DOSES);
    app.services.failures.failFromOperation(1);
    await openTab('Cycles');
    return app;
  }

  it('is replaced by the error screen', async () => {
    await crashScreen();

    expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  });

  it('shows the saved data again after Retry', async () => {
    const { services } = await crashScreen();
    services.failures.reset();

    await pressButton('Retry');
    await openTab('Cycles');

    expect(screen.getByText('Winter recovery')).toBeOnTheScreen();
  });
});

it('ignores a link from another app', async () => {
  const listenerSpy = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await startApp();
  const [, emitLink] = listenerSpy.mock.lastCall;

  await act(() => emitLink({ url: 'planner-calendar://disclaimer' }));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
});

it('closes the keyboard when a confirmation opens above a form', async () => {
  await startApp({ path: '/custom-metric' });
  await fillField('Name', 'Neck');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Close');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

it('labels a switch with the prop that the native view reads', async () => {
  await startApp({ path: '/settings' });

  expect(screen.getByRole('switch', { name: 'App lock' })).toHaveProp(
    'accessibilityLabel',
    'App lock',
  );
});

describe('the tab bar', () => {
  it('marks only the open tab as selected', async () => {
    await startApp();

    await openTab('Cycles');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Cycles');
  });

  it('selects the Calendar after a back action on another tab', async () => {
    await startApp();
    await openTab('Cycles');
    await openTab('Settings');

    act(() => router.back());
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Calendar' })).toBeSelected();
  });
});

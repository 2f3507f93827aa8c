import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../test/archives/transfer-actions';
import {
  openSettingsRow,
  submitExport,
  waitForTask,
} from '../../../test/archives/transfer-screens';
import { startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';

const LOCAL_CYCLE = { id: 'local', startDate: '2027-01-08', components: [{ customName: 'Local' }] };

describe('Export', () => {
  async function enterPasswords(password: string, repeatedPassword: string) {
    await setSwitch('Protect with a password', true);
    await fillField('Password', password);
    await fillField('Repeat password', repeatedPassword);
  }

  it.each([
    [false, /anyone who has the file can read it/],
    [true, /can’t be recovered/],
  ])('states the risk when protection is %s', async (isProtected, expectedText) => {
    await startApp({ path: '/export' });

    await setSwitch('Protect with a password', isProtected);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['eleven char', 'eleven char', 'Use at least 12 characters'],
    [PASSWORD, `${PASSWORD}!`, 'The passwords don’t match'],
  ])('refuses "%s" and "%s"', async (password, repeatedPassword, expectedMessage) => {
    await startApp({ path: '/export' });
    await enterPasswords(password, repeatedPassword);

    await pressButton('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('encrypts the file with the password', async () => {
    const app = await startApp({ path: '/export' });
    await enterPasswords(PASSWORD, PASSWORD);

    await submitExport(app);

    const entries = await app.services.archiver.listEntries(
      '/cache/exports/planner-2027-01-08.zip',
    );
    expect(entries).toMatchObject([{ isEncrypted: true }, { isEncrypted: true }]);
  });

  it('shares once after a double tap', async () => {
    const { services } = await startApp({ path: '/export' });

    await doublePressButton('Export');
    await waitForTask();

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('shows its date in Settings', async () => {
    const app = await startApp();
    await openSettingsRow('Export');

    await submitExport(app);
    await pressButton('Done');

    expect(screen.getByText('Last export Jan 8')).toBeOnTheScreen();
  });

  it('says when there is not enough space', async () => {
    const { services } = await startApp({ path: '/export' });
    services.fileSystem.freeByteCount = 0;

    await pressButton('Export');
    await waitForTask();

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });
});

describe('the export prompt', () => {
  async function logDoseAndWait30Days() {
    const app = await startApp({ cycles: [LOCAL_CYCLE] });
    await pressButton(/^Mark taken/);
    await moveClock(app, '2027-02-07T09:00');
  }

  it('shows 30 days after new data', async () => {
    await logDoseAndWait30Days();

    expect(screen.getByText('No recent backup')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await logDoseAndWait30Days();

    await pressButton('Dismiss');

    expect(screen.queryByText('No recent backup')).toBeNull();
  });

  it('does not count a preference as new data', async () => {
    const app = await startApp({ cycles: [LOCAL_CYCLE], path: '/settings' });
    await selectOption('kg');

    await moveClock(app, '2027-02-07T09:00');
    await openTab('Calendar');

    expect(screen.queryByText('No recent backup')).toBeNull();
  });
});

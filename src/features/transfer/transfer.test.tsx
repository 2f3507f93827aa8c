import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createStore } from 'jotai';

import { countStoredTables } from '@/db/all-tables';
import { swipedDateAtom } from '@/features/calendar/calendar-screen';
import { resetAtoms } from '@/features/clear-data/reset-atoms';
import { checkInPeriodAtom, metricPeriodAtom } from '@/features/trend-chart/period-atoms';

import { createFilledApp } from '../../../test/archives/fill-every-table';
import { exportArchive, PASSWORD } from '../../../test/archives/transfer-actions';
import {
  chooseFile,
  clearAllData,
  openSettingsRow,
  submitExport,
  waitForTask,
} from '../../../test/archives/transfer-screens';
import { startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  flushUpdates,
  moveClock,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const LOCAL_CYCLE = { id: 'local', startDate: '2027-01-08', components: [{ customName: 'Local' }] };
const AFTER_TRIAL = '2027-01-23T09:41';

let archive: Uint8Array;
let protectedArchive: Uint8Array;

beforeAll(async () => {
  const app = await createFilledApp();
  archive = await exportArchive(app);
  protectedArchive = await exportArchive(app, PASSWORD);
});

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

describe('Import', () => {
  async function openPreview(options: Parameters<typeof startApp>[0] = {}, bytes = archive) {
    const app = await startApp({ path: '/import', ...options });
    await chooseFile(app, bytes);
    return app;
  }

  async function submitPassword(password: string) {
    await fillField('Password', password);
    await pressButton('Continue');
    await waitForTask();
  }

  it('offers no choice in an empty app', async () => {
    await openPreview();

    expect(screen.getByLabelText('12 doses')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Merge' })).toBeNull();
  });

  it('schedules the imported reminders', async () => {
    const { services } = await openPreview();

    await pressButton('Import');
    await waitForTask();

    expect(services.notifications.scheduled.map(({ date }) => date?.slice(-2))).toEqual([
      '08',
      '09',
      '11',
      '12',
      '13',
      '14',
    ]);
  });

  it('says what Merge added and kept', async () => {
    await openPreview({ cycles: [LOCAL_CYCLE] });

    await doublePressButton('Merge');
    await waitForTask();

    expect(screen.getByLabelText('12 doses')).toBeOnTheScreen();
    expect(screen.getByText('11 records')).toBeOnTheScreen();
  });

  it('names what Replace deletes before it starts', async () => {
    await openPreview({ cycles: [LOCAL_CYCLE] });

    await selectOption('Replace');
    await pressButton('Replace');

    expect(screen.getByText(/You lose 1 cycle and 10 doses/)).toBeOnTheScreen();
  });

  it('replaces after the confirmation', async () => {
    const { database } = await openPreview({ cycles: [LOCAL_CYCLE] });
    await selectOption('Replace');
    await pressButton('Replace');

    await pressButton('Delete and replace');
    await waitForTask();

    expect(countStoredTables(database)).toMatchObject({ cycleCount: 1, doseCount: 12 });
  });

  it('names a wrong password', async () => {
    await openPreview({}, protectedArchive);

    await submitPassword('incorrect horse');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Wrong password/);
  });

  it('takes the right password after a wrong one', async () => {
    await openPreview({}, protectedArchive);
    await submitPassword('incorrect horse');

    await submitPassword(PASSWORD);

    expect(screen.getByText('Checked')).toBeOnTheScreen();
  });

  it('leaves no row or file after Cancel', async () => {
    const { database, services } = await openPreview();
    const { moveFile } = services.fileSystem;
    services.fileSystem.moveFile = async (sourcePath, targetPath) => {
      await moveFile(sourcePath, targetPath);
      await new Promise((resolve) => setTimeout(resolve, 1000));
    };
    await pressButton('Import');
    await screen.findByRole('button', { name: 'Cancel', disabled: false });

    await pressButton('Cancel');
    await waitForTask();

    expect(countStoredTables(database).doseCount).toBe(0);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it.each([
    ['the preview', () => archive],
    ['the password', () => protectedArchive],
  ])('leaves no file after going back from %s', async (_, getArchive) => {
    const { services } = await openPreview({}, getArchive());

    await pressButton('Back');

    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('offers the purchase instead of a file after the trial', async () => {
    const app = await startApp({ path: '/import', cycles: [LOCAL_CYCLE], isPurchased: false });
    await moveClock(app, AFTER_TRIAL);

    await pressButton('Unlock Planner');

    expect(screen.getByText('Keep Planner for good')).toBeOnTheScreen();
  });

  it('opens the paywall if the trial ends during the preview', async () => {
    const app = await openPreview({ cycles: [LOCAL_CYCLE], isPurchased: false });
    await moveClock(app, AFTER_TRIAL);

    await pressButton('Merge');
    await waitForTask();

    expect(screen.getByText('Keep Planner for good')).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  it.each(['', 'DELET', 'delete'])('stays disabled with "%s"', async (text) => {
    await startApp({ path: '/clear-data' });

    await fillField('Type DELETE', text);

    expect(screen.getByRole('button', { name: 'Clear all data' })).toBeDisabled();
  });

  it('offers Export first', async () => {
    await startApp({ path: '/clear-data' });

    await pressButton(/^Export first/);

    expect(screen.getByText('planner-2027-01-08.zip')).toBeOnTheScreen();
  });

  it('does not restart the trial', async () => {
    const app = await startApp({ isPurchased: false });
    await moveClock(app, '2027-01-20T09:41');

    await clearAllData();
    await pressButton('I understand');

    expect(screen.getByText('2 days left in your trial')).toBeOnTheScreen();
  });

  it('works after the trial', async () => {
    const app = await startApp({ cycles: [LOCAL_CYCLE], isPurchased: false });
    await moveClock(app, AFTER_TRIAL);
    await pressButton('Close');

    await clearAllData();

    expect(countStoredTables(app.database).doseCount).toBe(0);
  });

  it('forgets the selected metric', async () => {
    await startApp({ path: '/log' });
    await selectOption('Waist');

    await clearAllData();
    await pressButton('I understand');
    await openTab('Log');

    expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  });

  it.each([
    ['calendar week', swipedDateAtom, '2027-03-05', null],
    ['metric period', metricPeriodAtom, 90, 30],
    ['check-in period', checkInPeriodAtom, 'all', 30],
  ])('resets the %s', (_, atom, value, expectedValue) => {
    const store = createStore();
    store.set(atom, value);

    resetAtoms(store);

    expect(store.get(atom)).toBe(expectedValue);
  });

  it('empties the image cache', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
    await startApp();

    await clearAllData();

    expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  });

  it('says that nothing was cleared if the transaction fails', async () => {
    silenceConsole('error');
    const { services } = await startApp({ path: '/clear-data' });
    await fillField('Type DELETE', 'DELETE');
    services.failures.failOperation(1);

    await pressButton('Clear all data');
    await flushUpdates();

    expect(services.toast.messages).toEqual(['Nothing was cleared. Try again.']);
  });
});

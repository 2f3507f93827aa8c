import { screen } from '@testing-library/react-native';

import { countStoredTables } from '@/db/all-tables';

import { createFilledApp } from '../../../test/archives/fill-every-table';
import { exportArchive, PASSWORD } from '../../../test/archives/transfer-actions';
import { chooseFile, waitForTask } from '../../../test/archives/transfer-screens';
import { startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';

const LOCAL_CYCLE = { id: 'local', startDate: '2027-01-08', components: [{ customName: 'Local' }] };
const AFTER_TRIAL = '2027-01-23T09:41';

let archive: Uint8Array;
let protectedArchive: Uint8Array;

beforeAll(async () => {
  const app = await createFilledApp();
  archive = await exportArchive(app);
  protectedArchive = await exportArchive(app, PASSWORD);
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

  it('says that the old phone keeps its reminders', async () => {
    await openPreview();

    await pressButton('Import');
    await waitForTask();

    expect(screen.getByText(/old phone still sends reminders/)).toBeOnTheScreen();
  });

  it('names what Replace deletes before it starts', async () => {
    await openPreview({ cycles: [LOCAL_CYCLE] });

    await selectOption('Replace');
    await pressButton('Replace');

    expect(
      screen.getByText(/removes or changes 10 planned doses and 1 cycle\..*undone/s),
    ).toBeOnTheScreen();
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

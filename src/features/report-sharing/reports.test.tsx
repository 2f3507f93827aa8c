import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveCheckIn } from '@/db/check-ins';
import { endCycle } from '@/db/cycle-writes';
import { savePhoto } from '@/db/photos';
import { acceptDisclaimer } from '@/db/settings';
import { saveSideEffect } from '@/db/side-effects';

import { buildPhoto, buildSideEffect } from '../../../test/build-log-entries';
import { createTestCycle } from '../../../test/create-test-cycle';
import { renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  flushUpdates,
  moveClock,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const SUMMARY_PATH = '/summary/cycle-1';
const PDF_PATH = '/summary-pdf/cycle-1';

/** On day 3 of 10, two doses are taken and one is missed. The trial starts when the app renders. */
async function createRunningCycle() {
  const cycle = await createTestCycle({}, { notes: 'Second attempt' });
  cycle.commitWrite(acceptDisclaimer, undefined);
  cycle.takeDosesUntil('2027-02-02T12:00');
  cycle.clock.setDateTime('2027-02-03T12:00');
  return cycle;
}

async function renderRunningCycle(path: string) {
  const cycle = await createRunningCycle();
  await renderApp(cycle, path);
  return cycle;
}

describe('cycle summary', () => {
  it('shows the percentage of the Cycles card', async () => {
    const cycle = await createRunningCycle();
    cycle.logExtraDose('2027-02-03T11:00');
    await renderApp(cycle, '/cycles');
    expect(screen.getByText('66%')).toBeOnTheScreen();

    await pressButton(/^Winter recovery/);
    await pressButton('Summary');

    expect(screen.getByLabelText('Doses taken: 66%')).toBeOnTheScreen();
  });

  it('shows the amount of extra doses apart from the total', async () => {
    const cycle = await createRunningCycle();
    cycle.logExtraDose('2027-02-03T11:00');

    await renderApp(cycle, SUMMARY_PATH);

    expect(screen.getByText('500 mcg, plus 100 mcg extra')).toBeOnTheScreen();
  });

  it('says that a planned cycle has no doses due', async () => {
    await startApp({ cycles: [{}], path: SUMMARY_PATH });

    expect(screen.getByText('No doses due yet')).toBeOnTheScreen();
  });

  it('shows the actual length of a cycle that was ended early', async () => {
    const cycle = await createRunningCycle();
    cycle.commitWrite(endCycle, cycle.cycleId);

    await renderApp(cycle, SUMMARY_PATH);

    expect(screen.getByText('Feb 1 – Feb 3 · ended after 3 days')).toBeOnTheScreen();
  });

  it('labels each average with its period and number of days', async () => {
    const cycle = await createRunningCycle();
    cycle.commitWrite(saveCheckIn, { date: '2027-02-02', sleepHours: 7 });

    await renderApp(cycle, SUMMARY_PATH);

    expect(
      screen.getByLabelText('Sleep, h. Before: 0 days. During: 7.0, 1 day. After: not yet'),
    ).toBeOnTheScreen();
  });

  it('opens the entries of a repeated side effect', async () => {
    const cycle = await createRunningCycle();
    const entry = buildSideEffect({ startedAt: '2027-02-01T09:00:00-05:00', durationMinutes: 60 });
    cycle.commitWrite(saveSideEffect, { ...entry, id: 'a', name: 'headache' });
    cycle.commitWrite(saveSideEffect, { ...entry, id: 'b', severity: 4 });
    cycle.commitWrite(saveSideEffect, { ...entry, id: 'c', name: 'Nausea' });
    await renderApp(cycle, SUMMARY_PATH);

    await pressButton('Headache, Up to strong · 2 h in total, 2 times');

    expect(screen.getAllByRole('button', { name: /1 h, Feb 1$/ })).toHaveLength(2);
  });
});

describe('PDF', () => {
  it.each([
    ['Include notes', { hasNote: true, hasPhoto: false }],
    ['Include photos', { hasNote: false, hasPhoto: true }],
  ])('adds only what "%s" names', async (switchName, expectedContent) => {
    const cycle = await createRunningCycle();
    cycle.services.fileSystem.setBytes('/documents/photos/a.jpg', new Uint8Array([1]));
    cycle.commitWrite(savePhoto, buildPhoto({ id: 'a', date: '2027-02-02' }));
    await renderApp(cycle, SUMMARY_PATH);

    await pressButton('Make a PDF for your clinician');
    await setSwitch(switchName, true);
    await pressButton('Share PDF');

    const [{ html }] = cycle.services.printer.jobs;
    const content = { hasNote: html.includes('Second attempt'), hasPhoto: html.includes('<img') };
    expect(content).toEqual(expectedContent);
  });

  it('shares once after a double tap', async () => {
    const { services } = await renderRunningCycle(PDF_PATH);

    await doublePressButton('Share PDF');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('discards the file if the sheet closes while it is being made', async () => {
    const { services } = await renderRunningCycle(PDF_PATH);
    const { printToPdf } = services.printer;
    services.printer.printToPdf = (job) =>
      new Promise((resolve) => setTimeout(() => resolve(printToPdf(job)), 5000));
    await pressButton('Share PDF');

    await pressButton('Close');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('shows an error if the printer fails', async () => {
    silenceConsole('error');
    const { services } = await renderRunningCycle(PDF_PATH);
    services.printer.printToPdf = () => Promise.reject(new Error('Printing failed.'));

    await pressButton('Share PDF');

    expect(screen.getByText('The file couldn’t be made or shared. Try again.')).toBeOnTheScreen();
  });
});

describe('spreadsheet', () => {
  it('shares the selected kind of record', async () => {
    const cycle = await createRunningCycle();
    cycle.commitWrite(saveCheckIn, { date: '2027-02-02', mood: 4 });
    await renderApp(cycle, '/spreadsheet');

    await selectOption('Check-ins');
    await pressButton('Export check-ins');

    expect(cycle.services.shareSheet.sharedFiles).toMatchObject([
      { name: 'planner-check-ins-2027-02-03.csv', mimeType: 'text/csv' },
    ]);
  });

  it('disables the export of a kind that has no records', async () => {
    await renderRunningCycle('/spreadsheet');

    await selectOption('Metrics');

    expect(screen.getByRole('button', { name: 'Export metrics' })).toBeDisabled();
  });

  it('says that an empty app has nothing to export', async () => {
    await startApp({ path: '/spreadsheet' });

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  it('says that the disk is full', async () => {
    const { services } = await renderRunningCycle('/spreadsheet');
    services.fileSystem.freeByteCount = 0;

    await pressButton('Export doses');

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });
});

it.each([
  [PDF_PATH, 'Share PDF', 'planner-summary-2027-03-01.pdf'],
  ['/spreadsheet', 'Export doses', 'planner-doses-2027-03-01.csv'],
])('%s shares its file after the trial has ended', async (path, buttonName, expectedName) => {
  const cycle = await renderRunningCycle('/');
  await moveClock(cycle, '2027-03-01T12:00');
  act(() => router.navigate(path));
  await flushUpdates();

  await pressButton(buttonName);

  expect(cycle.services.shareSheet.sharedFiles).toMatchObject([{ name: expectedName }]);
});

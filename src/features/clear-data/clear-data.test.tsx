import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createStore } from 'jotai';

import { countStoredTables } from '@/db/all-tables';
import { swipedDateAtom } from '@/features/calendar/calendar-screen';
import { resetAtoms } from '@/features/clear-data/reset-atoms';
import { checkInPeriodAtom, metricPeriodAtom } from '@/features/trend-chart/period-atoms';

import { clearAllData } from '../../../test/archives/transfer-screens';
import { startApp } from '../../../test/render-app';
import {
  fillField,
  flushUpdates,
  moveClock,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

const LOCAL_CYCLE = { id: 'local', startDate: '2027-01-08', components: [{ customName: 'Local' }] };
const AFTER_TRIAL = '2027-01-23T09:41';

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

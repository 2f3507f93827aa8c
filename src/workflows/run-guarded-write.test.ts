import { deleteCycle, endCycle } from '@/db/cycle-writes';
import { getSettings, setAppLock, updatePreferences } from '@/db/settings';
import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';

import { createTestCycle } from '../../test/create-test-cycle';
import { PurchaseRequiredError, runGuardedWrite } from './run-guarded-write';

const EXPIRED_TRIAL = { ...INITIAL_ENTITLEMENT, trialStartedAt: '2027-01-08T09:41:00-05:00' };

async function createContext(entitlement = EXPIRED_TRIAL) {
  const app = await createTestCycle();
  const { database, clock, services } = app;
  const context = { database, now: clock.getNow(), generateId: services.generateId, entitlement };
  return { app, context };
}

describe('after the trial', () => {
  it('refuses an unlisted write without running it', async () => {
    const { context } = await createContext();
    const write = jest.fn();

    expect(() => runGuardedWrite(context, write, undefined)).toThrow(PurchaseRequiredError);
    expect(write).not.toHaveBeenCalled();
  });

  it.each([endCycle, deleteCycle])('allows %p', async (write) => {
    const { app, context } = await createContext();

    runGuardedWrite(context, write, app.cycleId);

    expect(app.listDoses()).toEqual([]);
  });

  it.each([
    [updatePreferences, { reminderLeadMin: 10 }, { reminderLeadMin: 10 }],
    [setAppLock, true, { appLockOn: true }],
  ])('allows the settings write %p', async (write, input, expectedSettings) => {
    const { context } = await createContext();

    runGuardedWrite(context, write, input);

    expect(getSettings(context.database)).toMatchObject(expectedSettings);
  });
});

it.each([
  { trialStartedAt: '2027-01-30T09:41:00-05:00' },
  { isPurchased: true },
  { isKeychainReadable: false },
])('allows an unlisted write with %j', async (changes) => {
  const { context } = await createContext({ ...EXPIRED_TRIAL, ...changes });

  expect(runGuardedWrite(context, () => 'written', undefined)).toBe('written');
});

import { getAccess } from '@/domain/entitlement';

import { createTestServices, type TestServices } from '../../test/create-test-services';
import { silenceConsole } from '../../test/silence-console';
import { EntitlementController } from './entitlement-controller';
import { readEntitlement } from './entitlement-storage';

const REVOKED_PURCHASE = { productId: 'full_unlock', purchaseToken: 'old', state: 'revoked' };

let services: TestServices;
let stopListening: (() => void) | undefined;

beforeEach(async () => {
  services = await createTestServices({ now: '2027-01-23T09:41' });
  await services.secureStorage.setItem('trialStartedAt', '2027-01-08T09:41:00-05:00');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Ends the previous launch. Unless a test changes the keychain, the trial has expired. */
async function launchController() {
  stopListening?.();
  let entitlement = await readEntitlement(services.secureStorage);
  const controller = new EntitlementController(services, entitlement, (newEntitlement) => {
    entitlement = newEntitlement;
  });
  stopListening = controller.startListening();
  await jest.advanceTimersByTimeAsync(0);
  return {
    controller,
    getStatus: () => getAccess(entitlement, services.clock.getNow()).status,
    isPending: () => entitlement.isPurchasePending,
  };
}

async function launchAndPurchase() {
  const launch = await launchController();
  await launch.controller.requestPurchase();
  return launch;
}

async function resumeApp() {
  services.appLifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

describe('after a failed keychain read', () => {
  beforeEach(() => {
    silenceConsole('error');
    services.secureStorage.isReadable = false;
  });

  it('does not treat the trial as expired', async () => {
    const { getStatus } = await launchController();

    expect(getStatus()).toBe('unknown');
  });

  it.each(['startTrial', 'requestPurchase'])('writes nothing in %s', async (methodName) => {
    const writeSpy = jest.spyOn(services.secureStorage, 'setItem');
    const { controller } = await launchController();

    await controller[methodName]();

    expect(writeSpy).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it('is stored before its transaction is finished', async () => {
    const storedTokens = new Set();
    services.billing.finishPurchase = async () => {
      storedTokens.add(await services.secureStorage.getItem('purchaseToken'));
      return true;
    };

    await launchAndPurchase();

    expect([...storedTokens]).toEqual(['test-123']);
  });

  it('unlocks but stays unfinished if it cannot be stored', async () => {
    silenceConsole('error');
    services.secureStorage.isWritable = false;

    const { getStatus } = await launchAndPurchase();

    expect(getStatus()).toBe('purchased');
    expect(services.billing.isAcknowledged).toBe(false);
  });

  it('is finished on each resume until the store has acknowledged it', async () => {
    services.billing.canAcknowledge = false;
    await launchAndPurchase();
    const finishSpy = jest.spyOn(services.billing, 'finishPurchase');

    await resumeApp();
    services.billing.canAcknowledge = true;
    await resumeApp();
    await resumeApp();

    expect(finishSpy).toHaveBeenCalledTimes(2);
  });

  it('unlocks when the payment sheet closes after 40 seconds', async () => {
    const { controller } = await launchController();
    services.billing.setResponse('unresponsive');

    const outcome = controller.requestPurchase();
    await jest.advanceTimersByTimeAsync(40_000);
    services.billing.setResponse('purchased');

    await expect(outcome).resolves.toBe('purchased');
  });

  it('is found at launch on a new phone', async () => {
    services.billing.setPurchaseState('purchased');

    const { getStatus } = await launchController();

    expect(getStatus()).toBe('purchased');
  });

  it.each(['unavailable', 'unresponsive'])('is kept while the store is %s', async (response) => {
    silenceConsole('warn');
    await launchAndPurchase();
    services.billing.setResponse(response);

    const { getStatus } = await launchController();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getStatus()).toBe('purchased');
  });

  it('is kept when the store lists nothing', async () => {
    const { getStatus } = await launchAndPurchase();
    services.billing.purchases = [];

    await resumeApp();

    expect(getStatus()).toBe('purchased');
  });

  it('is kept when the store also lists an earlier, refunded one', async () => {
    const { getStatus } = await launchAndPurchase();
    services.billing.purchases.unshift(REVOKED_PURCHASE);

    await resumeApp();

    expect(getStatus()).toBe('purchased');
  });

  it('is kept when a list from before it arrives late', async () => {
    services.billing.listPurchases = () =>
      new Promise((resolve) => setTimeout(resolve, 5_000, [REVOKED_PURCHASE]));
    const { getStatus } = await launchAndPurchase();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(getStatus()).toBe('purchased');
  });
});

describe('a revocation', () => {
  it('locks the running app', async () => {
    const { getStatus } = await launchAndPurchase();

    services.billing.setPurchaseState('revoked');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('expired');
  });

  it('deletes the stored purchase', async () => {
    await launchAndPurchase();
    services.billing.purchases = [REVOKED_PURCHASE];

    await resumeApp();

    expect(services.secureStorage.listKeys()).toEqual(['trialStartedAt']);
  });
});

describe('a pending purchase', () => {
  beforeEach(() => services.billing.setResponse('pending'));

  it('does not unlock', async () => {
    const { getStatus, isPending } = await launchAndPurchase();

    expect([getStatus(), isPending()]).toEqual(['expired', true]);
  });

  it('ends when the store stops listing it', async () => {
    const { isPending } = await launchAndPurchase();
    services.billing.purchases = [];

    await resumeApp();

    expect(isPending()).toBe(false);
  });

  it('stays pending while it awaits an approval, which the store never lists', async () => {
    services.billing.requestPurchase = async () => ({ state: 'pending' });
    const { isPending } = await launchAndPurchase();

    await resumeApp();

    expect(isPending()).toBe(true);
  });
});

describe('a restore without an answer', () => {
  async function startUnansweredRestore() {
    silenceConsole('warn');
    const launch = await launchController();
    services.billing.setResponse('unresponsive');
    const outcome = launch.controller.restorePurchases();
    await jest.advanceTimersByTimeAsync(15_000);
    return { ...launch, outcome: await outcome };
  }

  it('reports the store as unavailable after 15 seconds', async () => {
    const { outcome } = await startUnansweredRestore();

    expect(outcome).toBe('unavailable');
  });

  it('still unlocks when the answer arrives later', async () => {
    const { getStatus } = await startUnansweredRestore();

    services.billing.purchases = [{ ...REVOKED_PURCHASE, state: 'purchased' }];
    services.billing.setResponse('purchased');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('purchased');
  });
});

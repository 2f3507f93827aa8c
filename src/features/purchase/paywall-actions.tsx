import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { entitlementAtom } from '@/state/runtime-atoms';
import { BusyButton } from '@/ui/busy-button';
import { Button } from '@/ui/button';

import { StoreNotice } from './store-notice';
import { usePrice } from './use-price';
import { useStoreRequest } from './use-store-request';

const BUSY_TITLES = {
  requestPurchase: 'Purchasing…',
  restorePurchases: 'Restoring…',
  refreshPurchases: 'Checking…',
};

export function PaywallActions(): ReactElement {
  const { isPurchasePending } = useAtomValue(entitlementAtom);
  const { price, reloadPrice } = usePrice();
  const { activeRequest, outcome, startRequest, clearOutcome } = useStoreRequest();
  const isPriceUnavailable = price.status === 'unavailable' && activeRequest === null;

  function retryPrice(): void {
    clearOutcome();
    reloadPrice();
  }

  function renderPrimaryAction(): ReactElement {
    if (activeRequest !== null) {
      return <BusyButton title={BUSY_TITLES[activeRequest]} />;
    }
    if (isPurchasePending) {
      return <Button title="Check again" onPress={() => startRequest('refreshPurchases')} />;
    }
    switch (price.status) {
      case 'loading':
        return <BusyButton title="Getting the price…" />;
      case 'unavailable':
        return <Button title="Retry" onPress={retryPrice} />;
      case 'ready':
        return (
          <Button title={`Buy for ${price.text}`} onPress={() => startRequest('requestPurchase')} />
        );
    }
  }

  // The store sends no event when an approval is declined, so a pending purchase can be retried.
  return (
    <>
      <StoreNotice outcome={outcome ?? (isPriceUnavailable ? 'unavailable' : null)} />
      {renderPrimaryAction()}
      <Button
        title={isPurchasePending ? 'Retry purchase' : 'Restore purchase'}
        variant="plain"
        disabled={activeRequest !== null}
        onPress={() => startRequest(isPurchasePending ? 'requestPurchase' : 'restorePurchases')}
      />
    </>
  );
}

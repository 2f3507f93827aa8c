import { useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/services/services-context';
import { entitlementAtom } from '@/state/runtime-atoms';
import { useRuntime } from '@/state/runtime-context';
import type { StoreOutcome } from '@/workflows/entitlement-controller';

type RequestName = 'requestPurchase' | 'restorePurchases' | 'refreshPurchases';

interface StoreRequest {
  activeRequest: RequestName | null;
  /** Of the latest request, or else `pending` for as long as a purchase is. */
  outcome: StoreOutcome | null;
  /** Ignored while a request is active, so a double tap opens one payment sheet. */
  startRequest: (requestName: RequestName) => void;
  clearOutcome: () => void;
}

export function useStoreRequest(): StoreRequest {
  const { entitlements } = useRuntime();
  const { haptics, toast } = useServices();
  const { isPurchasePending } = useAtomValue(entitlementAtom);
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const isActiveRef = useRef(false);
  const clearOutcome = useCallback(() => setOutcome(null), []);

  // Settings stays mounted, and must not show an old outcome on a later visit.
  useFocusEffect(clearOutcome);

  async function runRequest(requestName: RequestName): Promise<void> {
    if (isActiveRef.current) {
      return;
    }
    isActiveRef.current = true;
    setActiveRequest(requestName);
    setOutcome(null);

    const newOutcome = await entitlements[requestName]();
    isActiveRef.current = false;
    setActiveRequest(null);
    setOutcome(newOutcome === 'pending' ? null : newOutcome);
    if (newOutcome === 'purchased') {
      haptics.playSuccess();
    } else if (newOutcome === 'pending' && isPurchasePending) {
      toast.showError('Still pending');
    }
  }

  return {
    activeRequest,
    outcome: outcome ?? (isPurchasePending ? 'pending' : null),
    startRequest: (requestName) => void runRequest(requestName),
    clearOutcome,
  };
}

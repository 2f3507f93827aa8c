import { router, useIsFocused } from 'expo-router';
import { useAtom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { hasShownPaywallAtom } from '@/features/purchase/paywall';
import { appLockStateAtom, tappedReminderDateAtom } from '@/state/runtime-atoms';
import { useAccess } from '@/state/use-access';
import { useNow } from '@/state/use-now';

/**
 * Opens the screens that no control opens: the day of a tapped reminder, and the paywall once per
 * launch. Both wait for the app lock. The paywall also waits until the tabs, which render this
 * component, have focus, so that it covers neither a form nor a reminder's day.
 */
export function AutomaticNavigation(): null {
  const store = useStore();
  const areTabsFocused = useIsFocused();
  const isUnlocked = useAtomValue(appLockStateAtom) === 'unlocked';
  const isTrialExpired = useAccess(useNow()).status === 'expired';
  const [tappedDate, setTappedDate] = useAtom(tappedReminderDateAtom);

  useEffect(() => {
    const isPaywallDue = isTrialExpired && !store.get(hasShownPaywallAtom);
    const isDayOpening = store.get(tappedReminderDateAtom) !== null;
    if (isPaywallDue && isUnlocked && areTabsFocused && !isDayOpening) {
      router.navigate('/paywall');
    }
  }, [areTabsFocused, isTrialExpired, isUnlocked, store]);

  useEffect(() => {
    if (tappedDate !== null && isUnlocked) {
      setTappedDate(null);
      router.navigate(`/day/${tappedDate}`);
    }
  }, [isUnlocked, setTappedDate, tappedDate]);

  return null;
}

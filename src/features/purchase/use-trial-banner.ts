import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';

import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { entitlementAtom } from '@/state/runtime-atoms';
import { useAccess } from '@/state/use-access';
import type { BannerProps } from '@/ui/banner';

import { formatTrialEnd } from './trial-text';

const NOTICE_DAY_COUNT = 3;

function openPaywall(): void {
  router.navigate('/paywall');
}

export function useTrialBanner(now: Now): BannerProps | null {
  const access = useAccess(now);
  const formatter = useFormatter();
  const { isPurchasePending } = useAtomValue(entitlementAtom);
  const isEnding = access.status === 'trial' && access.remainingDayCount <= NOTICE_DAY_COUNT;

  if (!isEnding && access.status !== 'expired') {
    return null;
  }
  if (isPurchasePending) {
    const action = { title: 'Details', onPress: openPaywall };
    return { icon: Hourglass, message: 'Purchase pending', action };
  }
  const action = { title: 'Unlock', onPress: openPaywall };
  if (!isEnding) {
    return { icon: Lock, message: 'Your trial has ended', action };
  }
  const message =
    access.remainingDayCount === 1
      ? `Trial ends ${formatTrialEnd(access, formatter, now)}`
      : `${access.remainingDayCount} days left in your trial`;
  return { icon: Hourglass, message, action };
}

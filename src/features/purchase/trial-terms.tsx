import type { ReactElement } from 'react';

import { TRIAL_DAY_COUNT, type Access } from '@/domain/entitlement';
import { formatCount } from '@/domain/plural';
import { useAccess } from '@/state/use-access';
import { useNow } from '@/state/use-now';
import { Text } from '@/ui/text';

import { usePrice } from './use-price';

/** The trial survives "Clear all data", so the first launch can find it running or ended. */
function describeTerms(access: Access, purchaseText: string): string {
  switch (access.status) {
    case 'trial':
      return `Free for ${formatCount(access.remainingDayCount, 'more day')}, then ${purchaseText}`;
    case 'expired':
      return `Your free trial has ended. It takes ${purchaseText}`;
    default:
      return `Free for ${TRIAL_DAY_COUNT} days, then ${purchaseText}`;
  }
}

export function TrialTerms(): ReactElement {
  const access = useAccess(useNow());
  const { price } = usePrice();
  const purchaseText = price.status === 'ready' ? `one ${price.text} purchase` : 'one purchase';

  return (
    <Text variant="caption" color="textSecondary" align="center">
      {access.status === 'purchased'
        ? 'Planner is unlocked. There is nothing more to pay.'
        : `${describeTerms(access, purchaseText)} to keep planning and logging. Viewing and export stay free.`}
    </Text>
  );
}

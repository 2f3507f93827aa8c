import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner, type BannerProps } from '@/ui/banner';
import type { StoreOutcome } from '@/workflows/entitlement-controller';

const NOTICES: Record<StoreOutcome, BannerProps | null> = {
  purchased: null,
  pending: {
    icon: Hourglass,
    tone: 'warning',
    message: 'Purchase pending. Waiting for the store to confirm it.',
  },
  cancelled: { icon: Info, tone: 'neutral', message: 'Cancelled. You weren’t charged.' },
  notFound: { icon: Info, tone: 'neutral', message: 'Nothing to restore for this store account' },
  unavailable: { icon: CloudOff, tone: 'danger', message: 'Store unavailable, try again' },
};

export function StoreNotice({ outcome }: { outcome: StoreOutcome | null }): ReactElement | null {
  const notice = outcome === null ? null : NOTICES[outcome];

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  return notice && <Banner {...notice} />;
}

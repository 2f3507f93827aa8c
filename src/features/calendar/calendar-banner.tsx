import type { ReactElement } from 'react';

import type { Now } from '@/domain/time';
import { useExportBanner } from '@/features/export/use-export-banner';
import { useTrialBanner } from '@/features/purchase/use-trial-banner';
import { useReminderBanners } from '@/features/reminders/use-reminder-banners';
import { Banner } from '@/ui/banner';

import { useEndingBanner, usePauseBanner } from './plan-banners';

/** Shows only the most urgent banner, so that today's doses stay in view. */
export function CalendarBanner({ now }: { now: Now }): ReactElement | null {
  const { blockedBanner, lateBanner } = useReminderBanners(now);
  const bannersByUrgency = [
    useTrialBanner(now),
    blockedBanner,
    useEndingBanner(now),
    usePauseBanner(now),
    useExportBanner(now),
    lateBanner,
  ];
  const banner = bannersByUrgency.find((candidate) => candidate !== null);
  return banner ? <Banner {...banner} /> : null;
}

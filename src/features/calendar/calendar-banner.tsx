import type { ReactElement } from 'react';

import type { Now } from '@/domain/time';
import { Banner } from '@/ui/banner';

import { useEndingBanner, usePauseBanner } from './plan-banners';

/** Shows only the most urgent banner, so that today's doses stay in view. */
export function CalendarBanner({ now }: { now: Now }): ReactElement | null {
  const bannersByUrgency = [useEndingBanner(now), usePauseBanner(now)];
  const banner = bannersByUrgency.find((candidate) => candidate !== null);
  return banner ? <Banner {...banner} /> : null;
}

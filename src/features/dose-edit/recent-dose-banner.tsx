import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { DoseWithVial } from '@/domain/dose';
import { preventTimeBreak } from '@/features/doses/dose-text';
import { describeRecentDose } from '@/features/doses/dose-warnings';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';

interface RecentDoseBannerProps {
  dose: DoseWithVial;
  today: LocalDate;
}

/** Warns that another dose was taken close to the pending `dose`. */
export function RecentDoseBanner({ dose, today }: RecentDoseBannerProps): ReactElement | null {
  const message = describeRecentDose(dose, useFormatter(), today);

  if (message === null) {
    return null;
  }
  return <Banner icon={TriangleAlert} tone="warning" message={preventTimeBreak(message)} />;
}

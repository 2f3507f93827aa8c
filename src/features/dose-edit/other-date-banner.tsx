import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { DoseWithVial } from '@/domain/dose';
import { preventTimeBreak } from '@/features/doses/dose-text';
import { describeOtherDateDose } from '@/features/doses/dose-warnings';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';

interface OtherDateBannerProps {
  dose: DoseWithVial;
  today: LocalDate;
}

/** Warns that a dose of another date was taken on the date of the pending `dose`. */
export function OtherDateBanner({ dose, today }: OtherDateBannerProps): ReactElement | null {
  const message = describeOtherDateDose(dose, useFormatter(), today);

  if (message === null) {
    return null;
  }
  return <Banner icon={TriangleAlert} tone="warning" message={preventTimeBreak(message)} />;
}

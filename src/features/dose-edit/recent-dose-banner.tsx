import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { DoseWithVial } from '@/domain/dose';
import { preventTimeBreak } from '@/features/doses/dose-text';
import { listRecentDoseWarnings } from '@/features/doses/dose-warnings';
import { useFormatter } from '@/state/formatter-context';
import { useNow } from '@/state/use-now';
import { Banner } from '@/ui/banner';

/** Warns that another dose was taken close to the pending `dose`. */
export function RecentDoseBanner({ dose }: { dose: DoseWithVial }): ReactElement | null {
  const warnings = listRecentDoseWarnings(dose, useFormatter(), useNow());

  if (warnings.length === 0) {
    return null;
  }
  const message = warnings.map(preventTimeBreak).join('\n');
  return <Banner icon={TriangleAlert} tone="warning" message={message} />;
}

import type { ReactElement } from 'react';

import { getRemainingMl, type UsedMixture } from '@/domain/vial-supply';
import { ProgressBar } from '@/ui/progress-bar';

export function LevelBar({ vial }: { vial: UsedMixture }): ReactElement | null {
  const remainingMl = getRemainingMl(vial);

  if (remainingMl === null) {
    return null;
  }
  return <ProgressBar label="Left in the vial" fraction={remainingMl / vial.volumeMl} />;
}

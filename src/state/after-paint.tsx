import type { ReactNode } from 'react';

import { useHasPainted } from './use-has-painted';

/**
 * Mounts `children` one frame late. A screen starts to slide in with its first frame, so its lower
 * part can follow during the transition.
 */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() ? children : null;
}

import { useEffect, useState } from 'react';

import { waitForPaint } from './wait-for-paint';

/** Returns false until the component's first frame is drawn, so that costly parts can follow it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    void waitForPaint().then(() => setHasPainted(true));
  }, []);

  return hasPainted;
}

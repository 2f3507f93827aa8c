import type { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps } from 'react';

import { waitForPaint } from '@/state/wait-for-paint';

export type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/**
 * The router evaluates a screen's modules when it first opens, which delays that tap. This
 * evaluates one route after each frame that follows launch instead. It renders and queries nothing.
 */
export function useRoutePreloading(routeContext: RouteContext): void {
  useEffect(() => {
    let isCancelled = false;

    async function loadRoutes(): Promise<void> {
      for (const path of routeContext.keys()) {
        await waitForPaint();
        if (isCancelled) {
          return;
        }
        routeContext(path);
      }
    }

    void loadRoutes();
    return () => {
      isCancelled = true;
    };
  }, [routeContext]);
}

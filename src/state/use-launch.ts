import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { logError } from '@/workflows/log-error';

import { createRuntime, startRuntime, type Runtime } from './runtime';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; isRetry: boolean }
  | { status: 'ready'; runtime: Runtime };

export function useLaunch(services: Services): { launch: LaunchState; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let stopRuntime: (() => void) | undefined;

    createRuntime(services)
      .then((runtime) => {
        // The runtime starts before the first screen renders, so that the app lock covers it.
        if (!isCancelled) {
          stopRuntime = startRuntime(runtime);
          setLaunch({ status: 'ready', runtime });
        }
      })
      .catch((error: unknown) => {
        logError('Launch failed.', error);
        if (!isCancelled) {
          setLaunch({ status: 'failed', isRetry: retryCount > 0 });
        }
      });

    return () => {
      isCancelled = true;
      stopRuntime?.();
    };
  }, [retryCount, services]);

  return { launch, retryLaunch: () => setRetryCount(retryCount + 1) };
}

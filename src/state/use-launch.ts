import { useCallback, useEffect, useState } from 'react';

import type { Database } from '@/db/database';
import type { Services } from '@/services/services';
import { launchApp } from '@/workflows/launch';
import { logError } from '@/workflows/log-error';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; isRetry: boolean }
  | { status: 'ready'; database: Database };

export function useLaunch(services: Services): { launch: LaunchState; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });

  const startLaunch = useCallback(() => {
    launchApp(services).then(
      (database) => setLaunch({ status: 'ready', database }),
      (error: unknown) => {
        logError('Launch failed.', error);
        setLaunch((previous) => ({ status: 'failed', isRetry: previous.status === 'failed' }));
      },
    );
  }, [services]);

  useEffect(startLaunch, [startLaunch]);

  return { launch, retryLaunch: startLaunch };
}

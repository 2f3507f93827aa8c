import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { databaseRevisionAtom } from '@/state/database-revision-atom';
import { useRuntime } from '@/state/runtime-context';
import { waitForPaint } from '@/state/wait-for-paint';
import { clearAllData } from '@/workflows/clear-all-data';
import { logError } from '@/workflows/log-error';

import { resetAtoms } from './reset-atoms';

async function clearImageCache(): Promise<void> {
  try {
    await Image.clearMemoryCache();
  } catch (error) {
    logError('Clearing the image cache failed.', error);
  }
}

export function useClearAllData(): { isClearing: boolean; clearData: () => Promise<void> } {
  const { database, services, store } = useRuntime();
  const [isClearing, setIsClearing] = useState(false);
  // The second tap of a double tap arrives before `isClearing` has rendered.
  const hasStartedRef = useRef(false);

  async function clearData(): Promise<void> {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    setIsClearing(true);
    await waitForPaint();

    const outcome = await clearAllData(database, services);
    if (outcome === 'failed') {
      hasStartedRef.current = false;
      setIsClearing(false);
      services.toast.showError('Nothing was cleared. Try again.');
      return;
    }

    router.dismissTo('/');
    // The router applies that in an effect, so the navigator must stay mounted until then.
    await waitForPaint();
    resetAtoms(store);
    store.set(databaseRevisionAtom, (revision) => revision + 1);
    // A photo enters the cache when its view unmounts.
    await waitForPaint();
    await clearImageCache();
    if (outcome === 'cleared') {
      services.toast.showSuccess('All data cleared');
    } else {
      services.toast.showError('Restart Planner to finish clearing');
    }
  }

  return { isClearing, clearData };
}

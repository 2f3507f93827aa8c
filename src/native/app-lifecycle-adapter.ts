import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycleService, AppLifecycleState } from '@/services/app-lifecycle-service';

// iOS reports `unknown` while the app is launching.
function convertStatus(status: AppStateStatus): AppLifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createAppLifecycleAdapter(): AppLifecycleService {
  return {
    getState: () => convertStatus(AppState.currentState),
    addListener: (listener) => {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(convertStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider } from 'jotai';
import { memo, useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LaunchErrorScreen } from '@/features/shell/error-screens';
import { useRoutePreloading, type RouteContext } from '@/features/shell/use-route-preloading';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { DatabaseContext } from '@/state/database-context';
import { FormatterProvider } from '@/state/formatter-context';
import { RuntimeContext } from '@/state/runtime-context';
import { useLaunch } from '@/state/use-launch';
import { ColorSchemeProvider } from '@/ui/theme';
import { useAppFonts } from '@/ui/use-app-fonts';
import { logError } from '@/workflows/log-error';

SplashScreen.preventAutoHideAsync().catch((error: unknown) => {
  logError('preventAutoHideAsync failed.', error);
});

// Each render of ExpoRoot rebuilds the route tree, which remounts every screen and empties its forms.
const Routes = memo(function Routes({ context }: { context: RouteContext }): ReactElement {
  useRoutePreloading(context);
  return <ExpoRoot context={context} />;
});

interface AppProps {
  services: Services;
  routeContext?: RouteContext;
}

function AppContent({
  services,
  routeContext = require.context('./app'),
}: AppProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { launch, retryLaunch } = useLaunch(services);
  const isLoading = !areFontsReady || launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (launch.status === 'failed') {
    return <LaunchErrorScreen isRetry={launch.isRetry} onRetry={retryLaunch} />;
  }
  const { runtime } = launch;
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <DatabaseContext value={runtime.database}>
          <AtomProvider store={runtime.store}>
            <FormatterProvider>
              <GestureHandlerRootView>
                <KeyboardProvider>
                  <StatusBar style="auto" />
                  <Routes context={routeContext} />
                </KeyboardProvider>
              </GestureHandlerRootView>
            </FormatterProvider>
          </AtomProvider>
        </DatabaseContext>
      </ServicesContext>
    </RuntimeContext>
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <ColorSchemeProvider>
      <AppContent {...props} />
    </ColorSchemeProvider>
  );
}

import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';

import { ToastHost } from './components/common';
import type { DeviceAdapters } from './device/adapters';
import { getServices } from './getServices';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { ThemeProvider } from './theme';

interface AppProps {
  adapters: DeviceAdapters;
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
}

/** Without initial metrics, `SafeAreaProvider` renders nothing until its first native layout. */
function getInitialMetrics(): Metrics {
  const { width, height } = Dimensions.get('window');
  return (
    initialWindowMetrics ?? {
      frame: { x: 0, y: 0, width, height },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    }
  );
}

export function App({ adapters, serverUrl }: AppProps): ReactElement {
  return (
    <ServicesContext value={getServices(adapters, serverUrl)}>
      <SafeAreaProvider initialMetrics={getInitialMetrics()}>
        <ThemeProvider>
          <AppNavigator />
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

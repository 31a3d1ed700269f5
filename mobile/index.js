// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeAdapters, registerForegroundService } from './src/device/native';

// babel.config.js replaces this expression with a validated address at build time.
const serverUrl = process.env.BEATLINE_SERVER_URL;

// Android can destroy the activity while the foreground service keeps this runtime alive, so Root
// may mount several times with the same adapters.
function Root() {
  return (
    <GestureHandlerRootView>
      <App adapters={nativeAdapters} serverUrl={serverUrl} />
    </GestureHandlerRootView>
  );
}

registerForegroundService();
AppRegistry.registerComponent(appName, () => Root);

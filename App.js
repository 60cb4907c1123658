import { AppRegistry, StatusBar } from 'react-native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import ToastHost from './src/components/ToastHost';
import Launch from './src/navigation/Launch';
import CrashGuard from './src/session/CrashGuard';
import Session from './src/session/Session';
import { layout } from './src/styles/layout';

const App = ({ services }) => (
  <GestureHandlerRootView style={layout.fill}>
    <SafeAreaProvider>
      <StatusBar barStyle="dark-content" />
      <Session services={services}>
        <CrashGuard>
          <BottomSheetModalProvider>
            <Launch />
          </BottomSheetModalProvider>
        </CrashGuard>
      </Session>
      <ToastHost />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

/** Each entry point builds the services of `src/services`, and hands them in here. */
export const registerApp = services =>
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));

export default App;

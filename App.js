import { useEffect, useState } from 'react';
import { AppRegistry, StatusBar } from 'react-native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { name as appName } from './app.json';
import ToastHost from './src/components/ToastHost';
import Launch from './src/navigation/Launch';
import { createStore, followDevice } from './src/redux/store';
import { ServicesContext } from './src/services/context';
import { layout } from './src/styles/layout';

const App = ({ services }) => {
  const [store] = useState(() => createStore(services));
  useEffect(() => followDevice(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={layout.fill}>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <BottomSheetModalProvider>
              <Launch />
            </BottomSheetModalProvider>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};

/** Each entry point builds the services of `src/services`, and hands them in here. */
export const registerApp = services =>
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));

export default App;

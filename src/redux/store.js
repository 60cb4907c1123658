import { AppState } from 'react-native';
import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { backend } from '../api/backend';
import { createHttp } from '../api/http';
import { createStorage } from '../storage/createStorage';
import { allSlices } from './rootReducer';

/** Thunks get the services, with `storage` and `http`, as their third argument. */
export const createStore = services => {
  const extraArgument = {
    ...services,
    storage: createStorage(services.keyValueStore),
    http: createHttp(services.apiUrl),
  };
  return configureStore({
    reducer: allSlices,
    // These checks walk the whole state at each action, and it holds thousands of pharmacies.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(backend.middleware),
  });
};

/** Tells the store when the network or the app comes and goes. Gives a function that stops it. */
export const followDevice = (store, { network }) =>
  setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const stopWatching = network.watch(isOnline =>
        dispatch(isOnline ? onOnline() : onOffline()),
      );
      const subscription = AppState.addEventListener('change', state =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      return () => {
        stopWatching();
        subscription.remove();
      };
    },
  );

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCrashes } from './crashes';
import { createLocation } from './location';
import { createNetwork } from './network';

/** The services of `src/services`, in a browser. */
export const createBrowserServices = () => ({
  apiUrl: `${window.location.origin}/api`,
  keyValueStore: createAsyncStorage('neven'),
  network: createNetwork(),
  location: createLocation(),
  crashes: createCrashes(),
});

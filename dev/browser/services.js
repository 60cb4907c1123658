import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCrashes } from './crashes';
import { createLabServices } from './lab';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createOtherApps } from './otherApps';

const apiUrl = `${window.location.origin}/api`;

/** The services of `src/services`, in a browser. */
export const createBrowserServices = () => ({
  apiUrl,
  keyValueStore: createAsyncStorage('neven'),
  network: createNetwork(),
  location: createLocation(),
  otherApps: createOtherApps(),
  crashes: createCrashes(),
  ...createLabServices(apiUrl),
});

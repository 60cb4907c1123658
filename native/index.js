import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCrashes } from './crashes';
import { createLabServices } from './lab';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createOtherApps } from './otherApps';

/** The services of `src/services`, on a phone. `settings` are those of `.env`. */
export const createPhoneServices = settings => ({
  apiUrl: settings.API_URL,
  keyValueStore: createAsyncStorage('neven'),
  network: createNetwork(settings.API_URL),
  location: createLocation(),
  otherApps: createOtherApps(),
  crashes: createCrashes(),
  ...createLabServices(settings.API_URL),
});

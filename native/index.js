import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createBackupFiles } from './backupFiles';
import { createCrashes } from './crashes';
import { createLabServices } from './lab';
import { createLocation } from './location';
import { createMap } from './map';
import { createNetwork } from './network';
import { createReminders } from './reminders';
import { createScanner } from './scanner';
import { createOtherApps } from './otherApps';

/** The services of `src/services`, on a phone. `settings` are those of `.env`. */
export const createPhoneServices = settings => ({
  apiUrl: settings.API_URL,
  keyValueStore: createAsyncStorage('neven'),
  network: createNetwork(),
  location: createLocation(),
  map: createMap(settings.YANDEX_MAPKIT_KEY),
  reminders: createReminders(),
  scanner: createScanner(),
  backupFiles: createBackupFiles(),
  otherApps: createOtherApps(),
  crashes: createCrashes(),
  ...createLabServices(settings.API_URL),
});

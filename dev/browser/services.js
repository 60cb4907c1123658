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

const apiUrl = `${window.location.origin}/api`;

/** The services of `src/services`, in a browser. */
export const createBrowserServices = () => ({
  apiUrl,
  keyValueStore: createAsyncStorage('neven'),
  network: createNetwork(),
  location: createLocation(),
  map: createMap(),
  reminders: createReminders(),
  scanner: createScanner(),
  backupFiles: createBackupFiles(),
  otherApps: createOtherApps(),
  crashes: createCrashes(),
  ...createLabServices(apiUrl),
});

import { Platform } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { registerApp } from '../../App';
import { createPhoneServices } from '../../native';
import { createBilling } from '../../native/billing/createBilling';
import { createHttp } from '../../src/api/http';
import { createSandboxStore } from '../store/sandboxStore';

// The Android emulator's name for the computer that it runs on.
const HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const apiUrl = Config.DEV_API_URL || `http://${HOST}:3000`;

registerApp({
  ...createPhoneServices({ ...Config, API_URL: apiUrl }),
  billing: createBilling(
    createSandboxStore(createAsyncStorage('sandbox-store')),
    createHttp(apiUrl),
  ),
});

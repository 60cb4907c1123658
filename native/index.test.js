import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { createPhoneServices } from '.';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-iap', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-yamap-plus', () => ({}));

const NOT_INTERFACES = /^(context|defineInterface)\.|\.test\./;

test('the phone has every service that the app declares', () => {
  const declared = readdirSync('src/services')
    .filter(file => !NOT_INTERFACES.test(file))
    .map(file => basename(file, '.js'));
  const services = createPhoneServices({ API_URL: 'https://api.example.org' });

  expect(services.apiUrl).toBe('https://api.example.org');
  expect(Object.keys(services).sort()).toEqual(
    [...declared, 'apiUrl', 'keyValueStore'].sort(),
  );
});

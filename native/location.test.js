import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';
import { createLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(found =>
    found({ coords: { latitude: 42.7, longitude: 23.3 } }),
  ),
}));

const { locate } = createLocation();
const ask = jest
  .spyOn(PermissionsAndroid, 'requestMultiple')
  .mockResolvedValue({});
const grantOnAndroid = (...granted) => {
  Platform.OS = 'android';
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => granted.includes(name));
};

afterEach(() => jest.clearAllMocks());

test('on Android the approximate position is enough', async () => {
  grantOnAndroid('android.permission.ACCESS_COARSE_LOCATION');
  expect(await locate({ mayAsk: true })).toEqual({
    status: 'found',
    position: { lat: 42.7, lng: 23.3 },
  });
  expect(ask).toHaveBeenCalledTimes(1);
});

test('Android shows no dialog unless it may ask', async () => {
  grantOnAndroid();
  expect(await locate({ mayAsk: false })).toMatchObject({ status: 'refused' });
  expect(ask).not.toHaveBeenCalled();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([true, false])(
  'on iOS the library asks only if it may (%s), and a refusal is told',
  async mayAsk => {
    Platform.OS = 'ios';
    Geolocation.getCurrentPosition.mockImplementationOnce((found, fail) =>
      fail({ code: 1 }),
    );
    expect(await locate({ mayAsk })).toMatchObject({ status: 'refused' });
    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: !mayAsk,
      authorizationLevel: 'whenInUse',
    });
  },
);

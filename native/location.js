import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';
import { implementLocation, readGeolocation } from '../src/services/location';

// People may grant only the approximate position, which is enough.
const isAllowedOnAndroid = async mayAsk => {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (mayAsk) {
    await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  }
  return PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
};

export const createLocation = () =>
  implementLocation({
    locate: async ({ mayAsk }) => {
      const isAndroid = Platform.OS === 'android';
      if (isAndroid && !(await isAllowedOnAndroid(mayAsk))) {
        return { status: 'refused', position: null };
      }
      Geolocation.setRNConfiguration({
        skipPermissionRequests: isAndroid || !mayAsk,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
      });
      return readGeolocation(Geolocation);
    },
    openSettings: () => Linking.openSettings(),
  });

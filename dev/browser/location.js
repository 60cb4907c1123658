import {
  implementLocation,
  readGeolocation,
} from '../../src/services/location';
import { showPanel } from './panels';

export const createLocation = () =>
  implementLocation({
    locate: async ({ mayAsk }) => {
      const { state } = await navigator.permissions.query({
        name: 'geolocation',
      });
      return state === 'granted' || mayAsk
        ? readGeolocation(navigator.geolocation)
        : { status: 'refused', position: null };
    },
    openSettings: () =>
      showPanel('Location', ["Allow it in the browser's site settings."]),
  });

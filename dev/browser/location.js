import {
  implementLocation,
  readGeolocation,
} from '../../src/services/location';
import { showPanel } from './panels';

const KEY = 'dev:position';
const PLACES = {
  "The browser's own": null,
  'Central Sofia': { lat: 42.6936, lng: 23.3212 },
  'Central Varna': { lat: 43.2075, lng: 27.9145 },
};

const moveTo = position => {
  localStorage.setItem(KEY, JSON.stringify(position));
  window.location.reload();
};

export const createLocation = () => {
  showPanel(
    'Position',
    Object.entries(PLACES).map(([title, position]) => ({
      title,
      onPress: () => moveTo(position),
    })),
  );
  return implementLocation({
    locate: async ({ mayAsk }) => {
      const position = JSON.parse(localStorage.getItem(KEY));
      if (position) {
        return { status: 'found', position };
      }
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
};

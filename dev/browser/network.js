import { implementNetwork } from '../../src/services/network';

const EVENTS = ['online', 'offline'];

export const createNetwork = () =>
  implementNetwork({
    watch: listener => {
      const report = () => listener(navigator.onLine);
      EVENTS.forEach(event => window.addEventListener(event, report));
      report();
      return () =>
        EVENTS.forEach(event => window.removeEventListener(event, report));
    },
  });

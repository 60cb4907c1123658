import { implementCrashes } from '../../src/services/crashes';
import { showPanel } from './panels';

const crash = () =>
  setTimeout(() => {
    throw new Error('A crash that was asked for');
  });

export const createCrashes = () =>
  implementCrashes({
    watch: listener => {
      const report = ({ error }) => error && listener(error);
      window.addEventListener('error', report);
      showPanel('Crashes', [{ title: 'Crash the app', onPress: crash }]);
      return () => window.removeEventListener('error', report);
    },
  });

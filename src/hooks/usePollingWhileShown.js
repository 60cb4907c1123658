import { useIsFocused } from '@react-navigation/native';

const INTERVAL_MS = 10000;

/** Options for `useAnswer` that keep it fresh while its screen is on top and the app is in front. */
export const usePollingWhileShown = () => ({
  pollingInterval: useIsFocused() ? INTERVAL_MS : 0,
  skipPollingIfUnfocused: true,
});

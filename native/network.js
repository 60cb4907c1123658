import NetInfo from '@react-native-community/netinfo';
import { implementNetwork } from '../src/services/network';

export const createNetwork = () => {
  // Left alone, NetInfo probes a Google address every minute. The app needs only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return implementNetwork({
    watch: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  });
};

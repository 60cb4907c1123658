import NetInfo from '@react-native-community/netinfo';
import { implementNetwork } from '../src/services/network';

export const createNetwork = apiUrl => {
  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return implementNetwork({
    watch: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  });
};

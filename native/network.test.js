import { DeviceEventEmitter, NativeModules } from 'react-native';
import { waitFor } from '@testing-library/react-native';

// The library's own JavaScript runs here, so that a probe would show.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createNetwork } = require('./network');

test('the connection is followed without a request to anyone', async () => {
  const request = jest.spyOn(global, 'fetch').mockResolvedValue({});
  const listener = jest.fn();
  const change = state =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  const stop = createNetwork().watch(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  change({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  change({ type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);
  stop();

  expect(request).not.toHaveBeenCalled();
});

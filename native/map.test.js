import { fireEvent, render, screen } from '@testing-library/react-native';
import { YamapInstance } from 'react-native-yamap-plus';
import { createMap } from './map';

jest.mock('react-native-yamap-plus', () => ({
  Yamap: 'Yamap',
  Marker: 'Marker',
  YamapInstance: {
    init: jest.fn(),
    setLocale: jest.fn(() => Promise.reject(new Error('No such locale'))),
  },
}));
jest.useFakeTimers();

const SOFIA = { lat: 42.7, lng: 23.3, zoom: 12 };
const show = props => {
  const { View } = createMap('key');
  render(
    <View initialCamera={SOFIA} bottomInset={0} markers={[]} {...props} />,
  );
  return screen.UNSAFE_getByType('Yamap');
};

test('Yandex starts only with a key, is asked for Bulgarian, and may refuse that', async () => {
  expect(await createMap('').start()).toBe(false);
  expect(YamapInstance.init).not.toHaveBeenCalled();

  expect(await createMap('key').start()).toBe(true);
  expect(YamapInstance.setLocale).toHaveBeenCalledWith('bg_BG');
  expect(YamapInstance.init).toHaveBeenCalledWith('key');
});

test("taps and gestures reach the app, and the app's own moves don't", () => {
  const [onGesture, onPress] = [jest.fn(), jest.fn()];
  const yamap = show({
    onGesture,
    markers: [{ key: 'pin', ...SOFIA, onPress }],
  });
  for (const reason of ['APPLICATION', 'GESTURES']) {
    fireEvent(yamap, 'cameraPositionChangeEnd', {
      nativeEvent: { point: { lat: 42.7, lon: 23.3 }, zoom: 12, reason },
    });
  }
  fireEvent.press(screen.UNSAFE_getByType('Marker'));

  expect(onGesture.mock.calls).toEqual([[SOFIA]]);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'it fails only if it never loads (loads: %s)',
  loads => {
    const onFail = jest.fn();
    const yamap = show({ onFail });
    if (loads) {
      fireEvent(yamap, 'mapLoaded');
    }
    jest.advanceTimersByTime(20000);
    expect(onFail).toHaveBeenCalledTimes(loads ? 0 : 1);
  },
);

import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../locales';
import QuestionDialog from './QuestionDialog';
import Sheet from './Sheet';

afterEach(() => jest.restoreAllMocks());

test('a dialog moves clear of the keyboard', async () => {
  render(<QuestionDialog isOpen title="Име" confirm={{ title: 'Запази' }} />);
  const scrim = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findByType('View');
  await act(async () => {
    fireEvent(scrim, 'layout', {
      persist: () => {},
      nativeEvent: { layout: { y: 0, height: 800 } },
    });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500 },
    });
  });
  expect(scrim).toHaveStyle({ paddingBottom: 300 });
});

test("a sheet puts the keyboard away, and takes Android's back button while it is open", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const remove = jest.fn();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({ remove });
  const hideKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const [present, dismiss] = ['present', 'dismiss'].map(method =>
    jest.spyOn(BottomSheetModal.prototype, method).mockReturnValue(),
  );

  render(<Sheet isOpen title="Филтри" />);
  expect(present).toHaveBeenCalled();
  expect(hideKeyboard).toHaveBeenCalled();

  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(dismiss).toHaveBeenCalled();

  screen.rerender(<Sheet isOpen={false} title="Филтри" />);
  expect(remove).toHaveBeenCalled();
});

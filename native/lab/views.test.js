import { createRef } from 'react';
import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../src/locales';
import { datePicker } from './datePicker';
import { pageCamera } from './pageCamera';
import { pdfViewer } from './pdfViewer';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({}),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/shot.jpg' }),
  }),
  VisionCamera: {
    cameraPermissionStatus: 'denied',
    requestCameraPermission: async () => false,
  },
}));

const fireOn = (type, ...event) =>
  fireEvent(screen.UNSAFE_getByType(type), ...event);

test("the camera gives a photo's uri, and tells a refusal", async () => {
  const viewfinder = createRef();
  render(<pageCamera.Viewfinder ref={viewfinder} isActive />);
  expect(await viewfinder.current.takePhoto()).toBe('file:///tmp/shot.jpg');
  expect(await pageCamera.requestAccess()).toBe(false);
});

test('the viewer counts pages, and tells a locked PDF from a broken one', () => {
  const report = jest.fn();
  render(
    <pdfViewer.PdfView uri="file:///a.pdf" onLoad={report} onError={report} />,
  );
  fireOn('Pdf', 'loadComplete', 6, '/a.pdf');
  fireOn('Pdf', 'error', new Error('Password required or incorrect password.'));
  fireOn('Pdf', 'error', new Error('Load pdf failed.'));
  expect(report.mock.calls).toEqual([[6], ['pdf_locked'], ['pdf_broken']]);
});

describe("the picked day is the one on the phone's calendar", () => {
  const justAfterMidnight = new Date(2026, 2, 1, 0, 5);
  const pickerFor = onPick => (
    <datePicker.PastDayPicker title="Дата" day="2026-05-31" onPick={onPick} />
  );

  test('on iOS, once it is saved', () => {
    Platform.OS = 'ios';
    const onPick = jest.fn();
    render(pickerFor(onPick));
    fireOn('DateTimePicker', 'valueChange', {}, justAfterMidnight);
    fireEvent.press(screen.getByText('Запази'));
    expect(onPick.mock.calls).toEqual([['2026-03-01']]);
  });

  test('on Android, whose dialog a redrawn screen leaves alone', () => {
    Platform.OS = 'android';
    const onPick = jest.fn();
    render(pickerFor(jest.fn())).rerender(pickerFor(onPick));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      justAfterMidnight,
    );
    expect(onPick.mock.calls).toEqual([['2026-03-01']]);
  });
});

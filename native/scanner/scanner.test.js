import { render, renderHook } from '@testing-library/react-native';
import {
  useCameraPermission,
  useObjectOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { createScanner } from '.';
import { useCodeOutput as useAndroidOutput } from './useCodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({}),
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { Viewfinder } = createScanner();

test('of two codes in sight, the DataMatrix is taken if it can be read', () => {
  useCameraPermission.mockReturnValue({ hasPermission: true });
  const onCode = jest.fn();
  render(<Viewfinder onCode={onCode} />);
  const { onObjectsScanned } = useObjectOutput.mock.lastCall[0];
  const stripes = { type: 'ean-13', value: 'stripes' };
  onObjectsScanned([]);
  onObjectsScanned([stripes, { type: 'data-matrix', value: 'square' }]);
  onObjectsScanned([{ type: 'data-matrix' }, stripes]);
  expect(onCode.mock.calls).toEqual([['square'], ['stripes']]);
});

test("Android's codes take the same form as those of iOS", () => {
  const onCodes = jest.fn();
  renderHook(() => useAndroidOutput({ onCodes }));
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
  onBarcodeScanned([{ format: 'data-matrix', rawValue: 'square' }]);
  expect(onCodes).toHaveBeenCalledWith([
    { type: 'data-matrix', value: 'square' },
  ]);
});

test('a refused camera is reported', () => {
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: false,
  });
  const onProblem = jest.fn();
  render(<Viewfinder onProblem={onProblem} />);
  expect(onProblem).toHaveBeenCalledWith('refused');
});

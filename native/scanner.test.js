import { render } from '@testing-library/react-native';
import { useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { createScanner } from './scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({}),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { Viewfinder } = createScanner();

test('of two codes in sight, the DataMatrix is taken', () => {
  useCameraPermission.mockReturnValue({ hasPermission: true });
  const onCode = jest.fn();
  render(<Viewfinder onCode={onCode} />);
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
  onBarcodeScanned([]);
  onBarcodeScanned([
    { format: 'ean-13', rawValue: 'stripes' },
    { format: 'data-matrix', rawValue: 'square' },
  ]);
  expect(onCode.mock.calls).toEqual([['square']]);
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

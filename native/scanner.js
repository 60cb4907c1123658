import { useEffect } from 'react';
import { Linking } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { implementScanner } from '../src/services/scanner';
import { layout } from '../src/styles/layout';

const FORMATS = ['data-matrix', 'ean-13', 'ean-8', 'upc-a'];

const Viewfinder = ({ isActive, onCode, onProblem }) => {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const device = useCameraDevice('back');
  const onError = () => onProblem('failed');
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // A pack's DataMatrix is under a centimetre wide.
    outputResolution: 'full',
    onBarcodeScanned: codes => {
      // Only the DataMatrix has the expiry.
      const best =
        codes.find(({ format }) => format === 'data-matrix') ?? codes[0];
      if (best?.rawValue) {
        onCode(best.rawValue);
      }
    },
    onError,
  });

  useEffect(() => {
    if (canRequestPermission) {
      requestPermission().then(isGranted => isGranted || onProblem('refused'));
    } else if (!hasPermission) {
      onProblem('refused');
    }
  }, [canRequestPermission, hasPermission, onProblem, requestPermission]);

  return hasPermission && device ? (
    <Camera
      isActive={isActive}
      device={device}
      outputs={[output]}
      onError={onError}
      style={layout.fill}
    />
  ) : null;
};

export const createScanner = () =>
  implementScanner({ Viewfinder, openSettings: () => Linking.openSettings() });

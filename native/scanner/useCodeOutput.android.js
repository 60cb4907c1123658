import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const FORMATS = ['data-matrix', 'ean-13', 'ean-8', 'upc-a'];

export const useCodeOutput = ({ onCodes, onError }) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // A pack's DataMatrix is under a centimetre wide.
    outputResolution: 'full',
    onBarcodeScanned: codes =>
      onCodes(
        codes.map(({ format, rawValue }) => ({
          type: format,
          value: rawValue,
        })),
      ),
    onError,
  });

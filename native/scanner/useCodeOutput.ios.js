import { useObjectOutput } from 'react-native-vision-camera';

// iOS reports a UPC-A as an EAN-13.
const TYPES = ['data-matrix', 'ean-13', 'ean-8'];

export const useCodeOutput = ({ onCodes }) =>
  useObjectOutput({ types: TYPES, onObjectsScanned: onCodes });

import { useEffect } from 'react';
import { Linking } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { implementScanner } from '../../src/services/scanner';
import { layout } from '../../src/styles/layout';
import { useCodeOutput } from './useCodeOutput';

const Viewfinder = ({ isActive, onCode, onProblem }) => {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const device = useCameraDevice('back');
  const onError = () => onProblem('failed');
  const output = useCodeOutput({
    onCodes: codes => {
      const read = codes.filter(({ value }) => value);
      // Only the DataMatrix has the expiry.
      const best = read.find(({ type }) => type === 'data-matrix') ?? read[0];
      if (best) {
        onCode(best.value);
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

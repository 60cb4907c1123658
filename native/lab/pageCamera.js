import { useImperativeHandle } from 'react';
import { Linking } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { implementPageCamera } from '../../src/services/pageCamera';

const Viewfinder = ({ ref, ...cameraProps }) => {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    qualityPrioritization: 'quality',
  });
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      // A flash would glare on paper.
      const { filePath } = await output.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return `file://${filePath}`;
    },
  }));
  return (
    device && (
      <Camera
        device={device}
        outputs={[output]}
        resizeMode="contain"
        enableNativeTapToFocusGesture
        {...cameraProps}
      />
    )
  );
};

export const pageCamera = implementPageCamera({
  Viewfinder,
  requestAccess: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
});

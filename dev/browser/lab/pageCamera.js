import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import Banner from '../../../src/components/Banner';
import { implementPageCamera } from '../../../src/services/pageCamera';
import { layout } from '../../../src/styles/layout';
import { chooseFiles } from './chooseFiles';

const Viewfinder = ({ ref, style }) => {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await chooseFiles('image/*'))[0]?.uri ?? null,
  }));
  return (
    <View style={[style, layout.page]}>
      <Banner
        tone="neutral"
        title="In a browser, the shutter asks for an image file."
      />
    </View>
  );
};

export const pageCamera = implementPageCamera({
  Viewfinder,
  requestAccess: async () => true,
  openSettings: () => {},
});

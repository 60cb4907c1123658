import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../../components/GlyphButton';
import { colors } from '../../../styles/colors';
import { layout, radius, space } from '../../../styles/layout';

const MOST_ZOOM = 4;
const A4_RATIO = Math.SQRT1_2;

const ZoomedPhoto = ({ uri, label }) => {
  const { t } = useTranslation();
  const [frameWidth, setFrameWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(A4_RATIO);
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <ScrollView nestedScrollEnabled>
        <ScrollView horizontal nestedScrollEnabled tabIndex={0}>
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            style={{ width: frameWidth * zoom, aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.buttons}>
        <GlyphButton
          icon="magnify-minus-outline"
          label={t('lab.pages.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <GlyphButton
          icon="magnify-plus-outline"
          label={t('lab.pages.zoomIn')}
          disabled={zoom === MOST_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    ...layout.floating,
    position: 'absolute',
    right: space.s,
    bottom: space.s,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});

export default ZoomedPhoto;

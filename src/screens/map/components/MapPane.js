import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import GlyphButton from '../../../components/GlyphButton';
import { colors } from '../../../styles/colors';
import { layout, radius, space } from '../../../styles/layout';
import { boundsOf, isWithin } from '../markers/viewport';
import MapCanvas from './MapCanvas';

/** The map, with `controls` floating over its head and the children over its foot. */
const MapPane = ({
  isReady,
  controls,
  onNearMe,
  onShowList,
  children,
  ...canvasProps
}) => {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const [foot, setFoot] = useState({ height: 0 });
  const { pharmacies, view, onFail } = canvasProps;

  const bounds = size && boundsOf(view.camera, size);
  const unplaced = bounds
    ? pharmacies.filter(
        pharmacy => pharmacy.approximate && isWithin(bounds, pharmacy),
      )
    : [];
  // A screen under another reports no size.
  const measure =
    keep =>
    ({ nativeEvent }) =>
      nativeEvent.layout.height > 0 && keep(nativeEvent.layout);

  return (
    <View
      testID="map"
      role="region"
      aria-label={t('pharmacies.map.label')}
      style={styles.pane}
      onLayout={measure(setSize)}
    >
      <View style={StyleSheet.absoluteFill}>
        {isReady && size && (
          <ErrorBoundary fallback={null} onError={onFail}>
            <MapCanvas size={size} bottomInset={foot.height} {...canvasProps} />
          </ErrorBoundary>
        )}
      </View>
      <View style={styles.head}>
        {controls}
        {unplaced.length > 0 && (
          <View style={styles.unplaced}>
            <Chip
              icon="format-list-bulleted"
              title={t('pharmacies.map.unplaced', { count: unplaced.length })}
              onPress={onShowList}
            />
          </View>
        )}
      </View>
      <GlyphButton
        icon="crosshairs-gps"
        label={t('pharmacies.map.nearMe')}
        style={styles.nearMe}
        onPress={onNearMe}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.foot}
        contentContainerStyle={styles.footContent}
        onLayout={measure(setFoot)}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  head: { flexGrow: 1, pointerEvents: 'box-none' },
  unplaced: { alignSelf: 'center' },
  nearMe: {
    ...layout.floating,
    alignSelf: 'flex-end',
    marginRight: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  // It scrolls only when large text leaves it too little room.
  foot: { flexGrow: 0 },
  footContent: { paddingHorizontal: space.l, paddingVertical: space.m },
});

export default MapPane;

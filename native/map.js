import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import once from 'lodash/once';
import { Marker, Yamap, YamapInstance } from 'react-native-yamap-plus';
import { implementMap } from '../src/services/map';
import { layout, space } from '../src/styles/layout';

const MOVE_SECONDS = 0.4;
const LOADING_LIMIT_MS = 20000;
const LOGO_POSITION = { horizontal: 'left', vertical: 'bottom' };
// Left in the flow, a marker would stretch to the map's width, and so would its picture.
const OWN_SIZE = { position: 'absolute' };

const pointOf = ({ lat, lng }) => ({ lat, lon: lng });

export const createMap = apiKey => {
  // iOS reuses the native view, which reports loading only once.
  let hasWorked = false;

  const YandexView = ({
    ref,
    initialCamera,
    markers,
    bottomInset,
    onGesture,
    onFail,
  }) => {
    const yamap = useRef(null);
    // iOS would jump to each new initial region.
    const [initialRegion] = useState({
      ...pointOf(initialCamera),
      zoom: initialCamera.zoom,
    });

    useImperativeHandle(ref, () => ({
      moveTo: camera =>
        yamap.current.setCenter(
          pointOf(camera),
          camera.zoom,
          0,
          0,
          MOVE_SECONDS,
        ),
    }));

    // The wrapper has no error event, so a refused key shows only as a map that never loads.
    useEffect(() => {
      const timer = setTimeout(() => hasWorked || onFail(), LOADING_LIMIT_MS);
      return () => clearTimeout(timer);
    }, [onFail]);

    return (
      <Yamap
        ref={yamap}
        style={layout.fill}
        initialRegion={initialRegion}
        rotateGesturesDisabled
        tiltGesturesDisabled
        logoPosition={LOGO_POSITION}
        logoPadding={{
          horizontal: PixelRatio.getPixelSizeForLayoutSize(space.l),
          vertical: PixelRatio.getPixelSizeForLayoutSize(bottomInset),
        }}
        onMapLoaded={() => {
          hasWorked = true;
        }}
        onCameraPositionChangeEnd={({
          nativeEvent: { point, zoom, reason },
        }) => {
          if (reason === 'GESTURES') {
            hasWorked = true;
            onGesture({ lat: point.lat, lng: point.lon, zoom });
          }
        }}
      >
        {markers.map(marker => (
          <Marker
            key={marker.key}
            style={OWN_SIZE}
            point={pointOf(marker)}
            scale={1}
            zIndex={marker.layer}
            handled={Boolean(marker.onPress)}
            onPress={marker.onPress}
          >
            <View collapsable={false}>{marker.face}</View>
          </Marker>
        ))}
      </Yamap>
    );
  };

  return implementMap({
    start: once(async () => {
      if (apiKey) {
        // The locale must come first. A map in another language is better than none.
        await YamapInstance.setLocale('bg_BG').catch(() => {});
        await YamapInstance.init(apiKey);
      }
      return Boolean(apiKey);
    }),
    View: YandexView,
  });
};

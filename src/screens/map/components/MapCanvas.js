import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { openState } from '@neven/domain/pharmacies/openStatus';
import { useIsFocused } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsInForeground, selectIsOnline } from '../../../api/backend';
import Sheet from '../../../components/modals/Sheet';
import { useNow } from '../../../hooks/useNow';
import { useSettlements } from '../../../hooks/useSettlements';
import { selectPosition } from '../../../redux/slices/locationSlice';
import { useServices } from '../../../services/context';
import { colors } from '../../../styles/colors';
import { createClusters } from '../markers/clusters';
import { layOutMarkers, rankTowns } from '../markers/layOutMarkers';
import MarkerFace from '../markers/MarkerFace';
import PharmacyCard from './PharmacyCard';

const LAYERS = { town: 1, cluster: 2, pin: 3, featured: 4, user: 5 };

// The country's clusters outlast a filter, and a look at the list.
const clustersOf = weakMapMemoize(createClusters);

const selectCanLoad = state =>
  selectIsOnline(state) && selectIsInForeground(state);

/** The map service's view, with our markers on it. `answer` holds all pharmacies, and `pharmacies` those to show. */
const MapCanvas = ({
  answer,
  pharmacies,
  featured,
  view,
  size,
  bottomInset,
  onOpen,
  onFail,
}) => {
  const { t } = useTranslation();
  const { map } = useServices();
  const now = useNow();
  const position = useSelector(selectPosition);
  const [neighbours, setNeighbours] = useState(null);
  const { camera } = view;

  // Offline or out of sight, a map that doesn't load is no surprise, and our own markers still work.
  const canLoad = useSelector(selectCanLoad);
  const shouldLoad = useIsFocused() && canLoad;
  const failIfUnexpected = useCallback(
    () => shouldLoad && onFail(),
    [shouldLoad, onFail],
  );

  const { value: settlements } = useSettlements({ skip: !answer.isWhole });
  const towns = useMemo(
    () => rankTowns(settlements ?? [], answer.value ?? []),
    [settlements, answer.value],
  );
  const clusters = clustersOf(pharmacies);
  const laidOut = useMemo(
    () => layOutMarkers({ clusters, towns, featured, position, camera, size }),
    [clusters, towns, featured, position, camera, size],
  );

  const openCluster = ({ clusterId, lat, lng }) => {
    const zoom = clusters.partingZoom(clusterId);
    if (zoom) {
      view.moveTo({
        lat,
        lng,
        zoom: Math.max(zoom, Math.floor(camera.zoom) + 1),
      });
    } else {
      setNeighbours(clusters.membersOf(clusterId));
    }
  };

  const markers = laidOut.map(marker => {
    const { kind, lat, lng, name, count, pharmacy, isFeatured } = marker;
    const state = pharmacy && openState(pharmacy, now);
    const look = { kind, name, count, state, isFeatured };
    return {
      key: [pharmacy?.id, lat, lng, ...Object.values(look)].join(),
      kind,
      lat,
      lng,
      layer: LAYERS[isFeatured ? 'featured' : kind],
      face: <MarkerFace {...look} />,
      ...(pharmacy && {
        label: `${pharmacy.name}, ${t(`pharmacies.state.${state}`)}`,
        onPress: () => onOpen(pharmacy),
      }),
      ...(count && {
        label: t('pharmacies.map.count', { count }),
        onPress: () => openCluster(marker),
      }),
    };
  });

  return (
    <>
      <map.View
        ref={view.viewRef}
        initialCamera={camera}
        markers={markers}
        bottomInset={bottomInset}
        onGesture={view.onGesture}
        onFail={failIfUnexpected}
      />
      <Sheet
        isOpen={Boolean(neighbours)}
        title={t('pharmacies.map.samePlace')}
        onClose={() => setNeighbours(null)}
      >
        {neighbours?.map(pharmacy => (
          <PharmacyCard
            key={pharmacy.id}
            pharmacy={pharmacy}
            style={styles.neighbour}
            onOpen={() => {
              setNeighbours(null);
              onOpen(pharmacy);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ neighbour: { borderColor: colors.border } });

export default MapCanvas;

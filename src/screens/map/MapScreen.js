import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { CAPITAL } from '@neven/domain/country';
import { AREA_REACH_METRES } from '@neven/domain/pharmacies/area';
import { passesFilters } from '@neven/domain/pharmacies/filters';
import { nearestOpen, sortPharmacies } from '@neven/domain/pharmacies/nearest';
import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import GlyphButton from '../../components/GlyphButton';
import Marigold from '../../components/icons/Marigold';
import ScreenFrame from '../../components/ScreenFrame';
import { useAskForLocation } from '../../hooks/useAskForLocation';
import { useNow } from '../../hooks/useNow';
import { selectPosition } from '../../redux/slices/locationSlice';
import { layout, space } from '../../styles/layout';
import MapControls from './components/MapControls';
import MapNotices from './components/MapNotices';
import MapPane from './components/MapPane';
import NearestCard from './components/NearestCard';
import NoPharmacies from './components/NoPharmacies';
import PharmacyList from './components/PharmacyList';
import { useCamera } from './useCamera';
import { useMapPharmacies } from './useMapPharmacies';
import { useMapStart } from './useMapStart';

// A minute in which nothing opens or closes gives the same array, so nothing is clustered or sorted again.
const filterPharmacies = lruMemoize(
  (pharmacies = [], filters, now) =>
    filters.length > 0
      ? pharmacies.filter(pharmacy => passesFilters(pharmacy, filters, now))
      : pharmacies,
  { resultEqualityCheck: shallowEqual },
);

/** Route params: optionally a `town` to look around, in place of the user's position. */
const MapScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const now = useNow();
  const ownPosition = useSelector(selectPosition);
  const askForLocation = useAskForLocation();
  const mapStart = useMapStart();
  const [filters, setFilters] = useState([]);
  const [prefersList, setPrefersList] = useState(false);

  const town = params?.town;
  const position = town ? null : ownPosition;
  const place = town ?? position;
  const origin = place ?? CAPITAL;
  const hasMap = ['starting', 'ready'].includes(mapStart.status);
  const showsList = prefersList || !hasMap;

  const answer = useMapPharmacies(origin);
  // A chip shows its tap at once, and the pins follow.
  const pharmacies = filterPharmacies(
    answer.value,
    useDeferredValue(filters),
    now,
  );
  const reach = answer.isWhole ? Infinity : AREA_REACH_METRES;
  const nearest = useMemo(
    () => place && nearestOpen(pharmacies, place, now, reach),
    [pharmacies, place, now, reach],
  );
  const rows = useMemo(
    () => showsList && sortPharmacies(pharmacies, origin),
    [showsList, pharmacies, origin],
  );

  const view = useCamera(origin, Boolean(position), nearest);
  const { follow } = view;
  useEffect(follow, [follow, town]);

  const open = useCallback(
    ({ id }) => navigation.push('PharmacyDetail', { pharmacyId: id }),
    [navigation],
  );
  const find = () => navigation.push('PharmacyFinder');
  const showList = () => setPrefersList(true);
  const leaveTown = () => navigation.setParams({ town: undefined });
  const goNearMe = async () => {
    const located = askForLocation();
    if (ownPosition || (await located)) {
      leaveTown();
      follow();
    }
  };

  const notices = (
    <MapNotices
      answer={answer}
      mapStart={mapStart}
      town={town}
      style={showsList ? styles.listed : layout.floating}
    />
  );
  const controls = (
    <MapControls
      town={town}
      onLeaveTown={leaveTown}
      filters={filters}
      onFilter={setFilters}
    >
      {!showsList && notices}
    </MapControls>
  );
  const nearestCard = nearest && (
    <NearestCard
      pharmacy={nearest}
      town={town}
      position={position}
      onOpen={open}
      style={showsList ? styles.listed : layout.floating}
    />
  );
  const nothing = (
    <NoPharmacies
      answer={answer}
      skeletonCount={showsList ? 4 : 1}
      onClearFilters={() => setFilters([])}
    />
  );

  const renderFoot = () => {
    if (pharmacies.length === 0) {
      return <Card style={styles.floatingNotice}>{nothing}</Card>;
    }
    if (!place) {
      return (
        <ActionButton
          icon="magnify"
          title={t('pharmacies.town.choose')}
          style={layout.floating}
          onPress={find}
        />
      );
    }
    return (
      nearestCard ??
      (answer.isWhole && (
        <Banner
          title={t('pharmacies.nearest.none')}
          text={t('pharmacies.nearest.noneText')}
          style={layout.floating}
          onPress={showList}
        />
      ))
    );
  };

  return (
    <ScreenFrame
      title={t('pharmacies.title')}
      leading={<Marigold />}
      actions={
        <>
          <GlyphButton
            icon="magnify"
            label={t('pharmacies.find.title')}
            onPress={find}
          />
          {hasMap && (
            <GlyphButton
              icon={showsList ? 'map-outline' : 'format-list-bulleted'}
              label={t(
                showsList ? 'pharmacies.map.show' : 'pharmacies.list.show',
              )}
              onPress={() => setPrefersList(!showsList)}
            />
          )}
        </>
      }
    >
      {showsList ? (
        <>
          {controls}
          <PharmacyList
            topic={[town?.ekatte, ...filters].join()}
            pharmacies={rows}
            position={position}
            onOpen={open}
            ListHeaderComponent={
              <>
                {notices}
                {nearestCard}
              </>
            }
            ListEmptyComponent={nothing}
          />
        </>
      ) : (
        <MapPane
          isReady={mapStart.status === 'ready'}
          controls={controls}
          answer={answer}
          pharmacies={pharmacies}
          featured={nearest}
          view={view}
          onOpen={open}
          onNearMe={goNearMe}
          onShowList={showList}
          onFail={mapStart.fail}
        >
          {renderFoot()}
        </MapPane>
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  listed: { marginBottom: space.m },
  floatingNotice: { ...layout.floating, padding: 0 },
});

export default MapScreen;

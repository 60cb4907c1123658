import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CAPITAL } from '@neven/domain/country';
import { createPharmacyFinder } from '@neven/domain/pharmacies/find';
import { sortPharmacies } from '@neven/domain/pharmacies/nearest';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import OfflineLabel from '../../components/OfflineLabel';
import Pending from '../../components/Pending';
import TownRows from '../../components/pharmacy/TownRows';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import Typography from '../../components/Typography';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';
import { useTownSearch } from '../../hooks/useTownSearch';
import { selectPosition } from '../../redux/slices/locationSlice';
import { layout, space } from '../../styles/layout';
import PharmacyList from './components/PharmacyList';

const finderFor = weakMapMemoize(createPharmacyFinder);

const PharmacyFinderScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const position = useSelector(selectPosition);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const directory = usePharmacyDirectory();
  const towns = useTownSearch(query).value ?? [];
  const pharmacies = useMemo(
    () =>
      directory.value && query
        ? finderFor(directory.value)(query, found =>
            sortPharmacies(found, position ?? CAPITAL),
          )
        : [],
    [directory.value, query, position],
  );

  const open = useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      navigation.push('PharmacyDetail', { pharmacyId: id });
    },
    [navigation],
  );

  const renderNothing = () => {
    if (!directory.value) {
      return <Pending answers={[directory]} />;
    }
    return query ? (
      <EmptyState
        icon="magnify-close"
        title={t('pharmacies.find.none')}
        text={t('pharmacies.find.noneText')}
      />
    ) : (
      <Typography kind="detail">{t('pharmacies.find.hint')}</Typography>
    );
  };

  return (
    <ScreenFrame title={t('pharmacies.find.title')}>
      <View style={styles.controls}>
        <SearchField
          autoFocus
          label={t('pharmacies.find.label')}
          value={text}
          onChangeText={setText}
        />
        <OfflineLabel answers={[directory]} />
      </View>
      <PharmacyList
        topic={query}
        pharmacies={pharmacies}
        position={position}
        onOpen={open}
        ListHeaderComponent={
          towns.length > 0 ? (
            <View style={styles.towns}>
              <SectionTitle>{t('pharmacies.find.towns')}</SectionTitle>
              <TownRows
                towns={towns}
                onChoose={town => navigation.popTo('Map', { town })}
              />
              {pharmacies.length > 0 && (
                <SectionTitle>{t('pharmacies.title')}</SectionTitle>
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={towns.length > 0 ? null : renderNothing()}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  controls: { ...layout.page, paddingBottom: 0 },
  towns: { ...layout.stack, marginBottom: space.m },
});

export default PharmacyFinderScreen;

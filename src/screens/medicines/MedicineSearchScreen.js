import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import SearchField from '../../components/form/SearchField';
import ScreenFrame from '../../components/ScreenFrame';
import { useProductSearch } from '../../hooks/useProductSearch';
import { rememberSearch } from '../../redux/slices/recentSearchesSlice';
import { space } from '../../styles/layout';
import BasketButton from '../lists/components/BasketButton';
import SearchResults from './components/SearchResults';
import SearchStart from './components/SearchStart';

/** Route params, all optional: `query`, its `atc` groups, and `otc` for only what needs no prescription. */
const MedicineSearchScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState(params?.query ?? '');
  const [isOtcOnly, setIsOtcOnly] = useState(Boolean(params?.otc));
  const search = useProductSearch(text, {
    isOtcOnly,
    link: params,
    isCounted: true,
  });

  // A search that can't be remembered is not worth a message.
  const remember = () =>
    search.isActive && dispatch(rememberSearch(search.term)).catch(() => {});

  const open = product => {
    remember();
    Keyboard.dismiss();
    navigation.push('MedicineDetail', { productId: product.id });
  };

  return (
    <ScreenFrame title={t('common.tabs.medicines')} actions={<BasketButton />}>
      <View style={styles.controls}>
        <SearchField
          label={t('medicines.search.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={remember}
        />
        {params?.otc && (
          <ChipRow>
            <Chip
              role="checkbox"
              title={t('medicines.search.otcOnly')}
              isSelected={isOtcOnly}
              onPress={() => setIsOtcOnly(!isOtcOnly)}
            />
          </ChipRow>
        )}
      </View>
      {search.isActive ? (
        <SearchResults search={search} onOpen={open} />
      ) : (
        <SearchStart onSearch={setText} />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.l, paddingTop: space.l },
});

export default MedicineSearchScreen;

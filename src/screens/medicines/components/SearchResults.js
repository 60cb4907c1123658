import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import Disclaimer from '../../../components/Disclaimer';
import EmptyState from '../../../components/EmptyState';
import OfflineLabel from '../../../components/OfflineLabel';
import Pending from '../../../components/Pending';
import SectionTitle from '../../../components/SectionTitle';
import { layout, space } from '../../../styles/layout';
import MedicineCard from './MedicineCard';
import MissingNotice from './MissingNotice';

const SUGGESTIONS = 3;

const SearchResults = ({ search, onOpen }) => {
  const { t } = useTranslation();

  const renderResult = ({ item, index }) => (
    <View style={layout.stack}>
      <MedicineCard product={item} onOpen={onOpen} />
      {index === 0 && !item.inCatalogue && (
        <>
          <MissingNotice product={item} limit={SUGGESTIONS} onOpen={onOpen} />
          {search.value.length > 1 && (
            <SectionTitle>{t('medicines.search.others')}</SectionTitle>
          )}
        </>
      )}
    </View>
  );

  return (
    <CardList
      key={search.answeredTerm}
      data={search.value ?? []}
      keyExtractor={product => product.id}
      renderItem={renderResult}
      ListHeaderComponent={
        <OfflineLabel answers={[search]} style={styles.offline} />
      }
      ListEmptyComponent={
        search.value ? (
          <EmptyState
            icon="magnify-close"
            title={t('medicines.search.none')}
            text={t('medicines.search.noneText')}
          />
        ) : (
          <Pending answers={[search]} />
        )
      }
      ListFooterComponent={<Disclaimer />}
    />
  );
};

const styles = StyleSheet.create({
  offline: { marginBottom: space.m },
});

export default SearchResults;

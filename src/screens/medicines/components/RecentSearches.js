import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import GlyphButton from '../../../components/GlyphButton';
import SectionTitle from '../../../components/SectionTitle';
import { reportingFailure } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useCollection } from '../../../hooks/useCollection';
import {
  forgetSearches,
  selectRecentSearches,
} from '../../../redux/slices/recentSearchesSlice';
import { recentSearches } from '../../../storage/collections/basics';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

const RecentSearches = ({ onSearch }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  useCollection(recentSearches);
  const searches = useSelector(selectRecentSearches);

  if (searches.length === 0) {
    return <Typography kind="detail">{t('medicines.search.hint')}</Typography>;
  }
  return (
    <View>
      <View style={layout.row}>
        <SectionTitle style={layout.fill}>
          {t('medicines.search.recent')}
        </SectionTitle>
        <GlyphButton
          icon="delete-outline"
          size={20}
          color={colors.secondary}
          label={t('medicines.search.forget')}
          onPress={() => reportingFailure(dispatch(forgetSearches()))}
        />
      </View>
      <ChipRow>
        {searches.map(({ id, term }) => (
          <Chip
            key={id}
            icon="history"
            title={term}
            onPress={() => onSearch(term)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export default RecentSearches;

import { ScrollView } from 'react-native';
import Disclaimer from '../../../components/Disclaimer';
import { layout } from '../../../styles/layout';
import SymptomTiles from '../../symptoms/components/SymptomTiles';
import RecentSearches from './RecentSearches';

/** What the tab shows before anything is typed. */
const SearchStart = ({ onSearch }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.page}
  >
    <RecentSearches onSearch={onSearch} />
    <SymptomTiles />
    <Disclaimer />
  </ScrollView>
);

export default SearchStart;

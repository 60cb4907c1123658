import Disclaimer from '../../../components/Disclaimer';
import ScrollPage from '../../../components/ScrollPage';
import SymptomTiles from '../../symptoms/components/SymptomTiles';
import RecentSearches from './RecentSearches';

/** What the tab shows before anything is typed. */
const SearchStart = ({ onSearch }) => (
  <ScrollPage>
    <RecentSearches onSearch={onSearch} />
    <SymptomTiles />
    <Disclaimer />
  </ScrollPage>
);

export default SearchStart;

import { stopsOf } from '@neven/domain/basket/solve';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Disclaimer from '../../../components/Disclaimer';
import EmptyState from '../../../components/EmptyState';
import OfflineLabel from '../../../components/OfflineLabel';
import Pending from '../../../components/Pending';
import FilterChips from '../../../components/pharmacy/FilterChips';
import LocationBanner from '../../../components/pharmacy/LocationBanner';
import Typography from '../../../components/Typography';
import { OFFER_FILTERS } from '../../medicines/useOffers';
import { useListText } from '../useListText';
import Solution from './Solution';

/** Where to buy a list. `comparison` is what `useComparison` gives. */
const Comparison = ({ list, comparison, filters, onFilter }) => {
  const { t } = useTranslation();
  const text = useListText();
  const navigation = useNavigation();
  const { solution, needsPlace, isKept, answers } = comparison;
  const chooseArea = () => navigation.push('ListArea', { listId: list.id });

  if (needsPlace) {
    return (
      <>
        <LocationBanner tone="neutral" />
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('lists.area.question')}
          text={t('lists.area.questionText')}
          action={{ title: t('pharmacies.town.choose'), onPress: chooseArea }}
        />
      </>
    );
  }

  const renderSolution = () =>
    stopsOf(solution).length > 0 ? (
      <>
        <Solution list={list} solution={solution} onWiden={chooseArea} />
        <Disclaimer
          text={`${t('lists.fullPrices')} ${t('common.disclaimer')}`}
        />
      </>
    ) : (
      <EmptyState
        icon="store-search-outline"
        title={t('lists.nowhere')}
        text={t('lists.widen')}
        action={{ title: t('lists.area.change'), onPress: chooseArea }}
      />
    );

  return (
    <>
      <ChipRow scrolls>
        <Chip
          isSelected
          icon="map-marker-radius-outline"
          title={text.area(list.area)}
          aria-label={`${t('lists.area.title')}: ${text.area(list.area)}`}
          onPress={chooseArea}
        />
        <FilterChips
          names={OFFER_FILTERS}
          filters={filters}
          onChange={onFilter}
        />
      </ChipRow>
      {solution && <OfflineLabel answers={answers} />}
      {isKept && <Typography kind="detail">{t('lists.kept')}</Typography>}
      {solution ? renderSolution() : <Pending answers={answers} count={3} />}
    </>
  );
};

export default Comparison;

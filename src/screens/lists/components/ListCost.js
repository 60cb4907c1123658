import { quoteAt } from '@neven/domain/basket/solve';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import OfflineLabel from '../../../components/OfflineLabel';
import SectionTitle from '../../../components/SectionTitle';
import SkeletonCards from '../../../components/SkeletonCards';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import PricedLine from '../../medicines/components/PricedLine';
import { useListPrices } from '../useListPrices';
import { useLists } from '../useLists';
import ListChips from './ListChips';
import StopContents from './StopContents';

const Quote = ({ list, pharmacy }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { prices, answers } = useListPrices(list);

  if (!prices?.pharmaciesById.has(pharmacy.id)) {
    return prices || answers.some(({ problem }) => problem) ? (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        actionIcon="refresh"
        title={t('lists.here.failed')}
        onPress={() => answers.forEach(answer => answer.retry())}
      />
    ) : (
      <SkeletonCards count={1} />
    );
  }

  const stop = quoteAt(pharmacy, prices.items);
  const counts = { some: stop.lines.length, all: list.items.length };
  return (
    <Card testID="list-cost">
      <OfflineLabel answers={answers} />
      <PricedLine
        title={list.name}
        details={[]}
        price={counts.some > 0 && format.money(stop.totalMinor)}
        notes={[counts.some < counts.all && t('lists.forSome', counts)]}
      />
      {counts.some > 0 ? (
        <StopContents isItemised stop={stop} />
      ) : (
        <Typography kind="detail">
          {t(counts.all > 0 ? 'lists.here.nothing' : 'lists.empty')}
        </Typography>
      )}
    </Card>
  );
};

/** What the current list costs at a pharmacy. Draws nothing until some list has an item. */
const ListCost = ({ pharmacy }) => {
  const { t } = useTranslation();
  const { records, current } = useLists();
  return (
    records.some(({ items }) => items.length > 0) && (
      <>
        <SectionTitle>{t('lists.here.title')}</SectionTitle>
        {records.length > 1 && <ListChips />}
        <Quote list={current} pharmacy={pharmacy} />
      </>
    )
  );
};

export default ListCost;

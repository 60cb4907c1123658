import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import SectionTitle from '../../../components/SectionTitle';
import Split from './Split';
import StopCard from './StopCard';
import Swaps from './Swaps';

const Stops = ({ title, stops, testID }) =>
  stops.length > 0 && (
    <>
      <SectionTitle>{title}</SectionTitle>
      {stops.map(stop => (
        <StopCard key={stop.pharmacy.id} testID={testID} stop={stop} />
      ))}
    </>
  );

const Solution = ({ list, solution, onWiden }) => {
  const { t } = useTranslation();
  const { cheapest, nearest, split, incomplete } = solution;
  const [best, ...dearer] = cheapest;
  const isNearest = stop => stop.pharmacy === nearest?.pharmacy;

  return (
    <>
      {best ? (
        <StopCard
          isItemised
          testID="cheapest-stop"
          stop={best}
          kinds={isNearest(best) ? ['cheapest', 'nearest'] : ['cheapest']}
        />
      ) : (
        <Banner
          title={t('lists.noOneStop')}
          text={t('lists.widen')}
          onPress={onWiden}
        />
      )}
      {nearest && !isNearest(best) && (
        <StopCard testID="nearest-stop" stop={nearest} kinds={['nearest']} />
      )}
      {split && <Split split={split} />}
      <Swaps list={list} solution={solution} />
      <Stops
        testID="complete-stop"
        title={t('lists.others')}
        stops={dearer.filter(stop => !isNearest(stop))}
      />
      <Stops
        testID="incomplete-stop"
        title={t('lists.incomplete')}
        stops={incomplete}
      />
    </>
  );
};

export default Solution;

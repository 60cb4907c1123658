import { View } from 'react-native';
import { HISTORY_DAYS } from '@neven/domain/records/priceHistory';
import { useTranslation } from 'react-i18next';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import PricedLine from './PricedLine';
import PriceHistory from './PriceHistory';

const Fact = ({ title, price, sentences, testID }) => (
  <View testID={testID}>
    <PricedLine title={title} details={[]} price={price} />
    <Typography kind="detail">{sentences.filter(Boolean).join(' ')}</Typography>
  </View>
);

/** What the state allows for a pack, what the fund pays, and what it has cost. */
const PriceFacts = ({ pack }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { ceilingMinor, ceilingDate, reimbursement } = pack;
  const paid = reimbursement && [
    ...new Set([reimbursement.minMinor, reimbursement.maxMinor]),
  ];

  return (
    <>
      <SectionTitle>{format.pack(pack)}</SectionTitle>
      <Fact
        testID="ceiling"
        title={t('prices.ceiling')}
        price={ceilingMinor !== null && format.money(ceilingMinor)}
        sentences={
          ceilingMinor === null
            ? [t('prices.noCeiling')]
            : [
                t('prices.ceilingText'),
                ceilingDate &&
                  t('prices.ceilingDate', { date: format.date(ceilingDate) }),
              ]
        }
      />
      {paid && (
        <Fact
          testID="fund"
          title={t('prices.fund')}
          price={paid.map(minor => format.money(minor)).join(' – ')}
          sentences={[
            paid.length > 1 && t('prices.fundRange'),
            t('prices.fundText'),
          ]}
        />
      )}
      <SectionTitle>
        {t('prices.history.title', { days: HISTORY_DAYS })}
      </SectionTitle>
      <PriceHistory pack={pack} />
    </>
  );
};

export default PriceFacts;

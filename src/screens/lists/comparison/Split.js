import { useState } from 'react';
import { View } from 'react-native';
import { metresBetween } from '@neven/domain/distance';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import Highlight from '../../medicines/components/Highlight';
import PricedLine from '../../medicines/components/PricedLine';
import Doubts from '../components/Doubts';
import StopCard from './StopCard';

/** The best two stops. They start unfolded only when no single pharmacy would do. */
const Split = ({ split: { stops, totalMinor, savingMinor } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState(null);
  const isOnlyWay = savingMinor === null;
  const isUnfolded = choice ?? isOnlyWay;
  const pharmacies = stops.map(({ pharmacy }) => pharmacy);

  return (
    <>
      <Card
        testID="split"
        isHighlighted={isOnlyWay}
        aria-expanded={isUnfolded}
        onPress={() => setChoice(!isUnfolded)}
      >
        <PricedLine
          title={t('lists.split.title')}
          details={[
            pharmacies.every(({ approximate }) => !approximate) &&
              t('lists.split.apart', {
                distance: format.distance(metresBetween(...pharmacies)),
              }),
          ]}
          price={format.money(totalMinor)}
        />
        <View style={layout.wrap}>
          <Badge
            tone="good"
            title={
              isOnlyWay
                ? t('lists.split.together')
                : t('lists.split.saving', { saving: format.money(savingMinor) })
            }
          />
          <Doubts lines={stops.flatMap(({ lines }) => lines)} />
        </View>
        <Highlight
          icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          title={t(isUnfolded ? 'lists.split.hide' : 'lists.split.show')}
        />
      </Card>
      {isUnfolded &&
        ['first', 'second'].map((kind, at) => (
          <StopCard
            key={kind}
            isItemised
            testID="split-stop"
            stop={stops[at]}
            kinds={[kind]}
          />
        ))}
    </>
  );
};

export default Split;

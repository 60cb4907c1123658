import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Highlight from '../../medicines/components/Highlight';
import PharmacyLine from '../../medicines/components/PharmacyLine';
import StopContents from '../components/StopContents';

const ICONS = {
  cheapest: 'tag-outline',
  nearest: 'map-marker-outline',
  first: 'numeric-1-circle-outline',
  second: 'numeric-2-circle-outline',
};

/** A pharmacy and its total. `kinds` are the reasons why it is shown. */
const StopCard = ({ stop, kinds = [], isItemised = false, ...cardProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pharmacy, metres, totalMinor, lines, lacking } = stop;
  return (
    <Card
      isHighlighted={kinds.includes('cheapest')}
      onPress={() =>
        navigation.push('PharmacyDetail', { pharmacyId: pharmacy.id })
      }
      {...cardProps}
    >
      {kinds.map(kind => (
        <Highlight
          key={kind}
          icon={ICONS[kind]}
          title={t(`lists.stop.${kind}`)}
        />
      ))}
      <PharmacyLine
        pharmacy={pharmacy}
        metres={metres}
        priceMinor={totalMinor}
        notes={[
          lacking.length > 0 &&
            t('lists.forSome', {
              some: lines.length,
              all: lines.length + lacking.length,
            }),
        ]}
      />
      <StopContents stop={stop} isItemised={isItemised} />
    </Card>
  );
};

export default StopCard;

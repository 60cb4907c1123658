import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

/** Settlements to choose from, as `useTownSearch` finds them. */
const TownRows = ({ towns, onChoose }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {towns.map(town => (
        <ListRow
          key={town.ekatte}
          testID="town"
          icon={town.isTown ? 'city-variant-outline' : 'home-group'}
          title={t(
            town.isTown ? 'pharmacies.town.town' : 'pharmacies.town.village',
            { name: town.name },
          )}
          text={['municipality', 'province']
            .filter(part => town[part])
            .map(part => t(`pharmacies.town.${part}`, { name: town[part] }))
            .join(', ')}
          onPress={() => onChoose(town)}
        />
      ))}
    </RowGroup>
  );
};

export default TownRows;

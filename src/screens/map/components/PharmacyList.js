import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import Disclaimer from '../../../components/Disclaimer';
import PharmacyCard from './PharmacyCard';

const PharmacyList = ({ pharmacies, position, onOpen, ...listProps }) => {
  const { t } = useTranslation();
  return (
    <CardList
      data={pharmacies}
      keyExtractor={pharmacy => pharmacy.id}
      renderItem={({ item }) => (
        <PharmacyCard pharmacy={item} position={position} onOpen={onOpen} />
      )}
      ListFooterComponent={
        pharmacies.length > 0 ? (
          <Disclaimer text={t('pharmacies.credit')} />
        ) : null
      }
      {...listProps}
    />
  );
};

export default PharmacyList;

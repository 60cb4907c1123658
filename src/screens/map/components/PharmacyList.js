import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import Disclaimer from '../../../components/Disclaimer';
import PharmacyCard from './PharmacyCard';

/** Returns to its top when `topic` changes. */
const PharmacyList = ({
  topic,
  pharmacies,
  position,
  onOpen,
  ...listProps
}) => {
  const { t } = useTranslation();
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop({ animated: false });
  }, [topic]);

  return (
    <CardList
      ref={list}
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

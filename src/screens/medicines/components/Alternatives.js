import { useTranslation } from 'react-i18next';
import { getAlternatives } from '../../../api/medicines';
import { useAnswer } from '../../../hooks/useAnswer';
import RelatedMedicines from './RelatedMedicines';

const Alternatives = ({ product, onOpen }) => {
  const { t } = useTranslation();
  const alternatives = useAnswer(getAlternatives, product.id);
  return (
    <RelatedMedicines
      answer={alternatives}
      advice={t('medicines.alternatives.advice')}
      emptyText={t('medicines.alternatives.none')}
      onOpen={onOpen}
    />
  );
};

export default Alternatives;

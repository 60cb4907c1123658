import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getSameSubstance } from '../../../api/medicines';
import Banner from '../../../components/Banner';
import SectionTitle from '../../../components/SectionTitle';
import { useAnswer } from '../../../hooks/useAnswer';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import RelatedMedicines from './RelatedMedicines';

/** For a product with no offers: why, and what has the same substance. */
const MissingNotice = ({ product, limit, onOpen }) => {
  const { t } = useTranslation();
  const name = useFormat().productName(product);
  const sameSubstance = useAnswer(getSameSubstance, product.id);

  return (
    <View testID="missing-notice" style={layout.stack}>
      <Banner
        title={t('medicines.missing.notice', { name })}
        text={t(
          product.registered
            ? 'medicines.missing.text'
            : 'medicines.missing.withdrawn',
        )}
      />
      <SectionTitle>{t('medicines.missing.sameSubstance')}</SectionTitle>
      <RelatedMedicines
        answer={sameSubstance}
        advice={t('medicines.missing.advice')}
        emptyText={t('medicines.missing.none')}
        limit={limit}
        onOpen={onOpen}
      />
    </View>
  );
};

export default MissingNotice;

import { statusOf } from '@neven/domain/cabinet/expiry';
import { hasSubstanceOf } from '@neven/domain/cabinet/item';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useCollection } from '../../../hooks/useCollection';
import { useFormat } from '../../../hooks/useFormat';
import { cabinetItems } from '../../../storage/collections/cabinet';
import { useToday } from '../useToday';

const MOST_NAMED = 3;

/** Says so when this medicine, or another with its substance, is at home and in date. */
const AtHomeNotice = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const atHome = useCollection(cabinetItems).records.filter(
    item =>
      hasSubstanceOf(product, item) && statusOf(item, today) !== 'expired',
  );

  return (
    atHome.length > 0 && (
      <Banner
        tone="good"
        icon="medical-bag"
        title={
          atHome.every(({ productId }) => productId === product.id)
            ? t('cabinet.atHome')
            : t('cabinet.substanceAtHome')
        }
        text={atHome
          .slice(0, MOST_NAMED)
          .map(
            ({ label, quantity, unit }) =>
              `${label} · ${format.amount(quantity, unit)}`,
          )
          .join('\n')}
        onPress={() =>
          navigation.push('Cabinet', { itemIds: atHome.map(({ id }) => id) })
        }
      />
    )
  );
};

export default AtHomeNotice;

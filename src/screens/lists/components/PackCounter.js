import { MOST_PACKS } from '@neven/domain/basket/lists';
import { useTranslation } from 'react-i18next';
import Stepper from '../../../components/form/Stepper';

const PackCounter = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Stepper
      text={t('lists.packs', { count: value })}
      less={{
        label: t('lists.fewer'),
        disabled: value <= 1,
        onPress: () => onChange(value - 1),
      }}
      more={{
        label: t('lists.more'),
        disabled: value >= MOST_PACKS,
        onPress: () => onChange(value + 1),
      }}
    />
  );
};

export default PackCounter;

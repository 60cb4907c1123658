import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import { useFormat } from '../../../hooks/useFormat';
import { draftOf } from '../draftOf';

const AddToCabinetButton = ({ product, pack, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="medical-bag"
      title={t('cabinet.addThis')}
      style={style}
      onPress={() =>
        navigation.push('CabinetItem', {
          draft: draftOf(product, pack, format),
        })
      }
    />
  );
};

export default AddToCabinetButton;

import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { colors } from '../../../styles/colors';

/** `billing` comes from `useBillingActions`. */
const RestoreRow = ({ billing }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="restore"
      title={t('subscription.restore')}
      text={!billing.isOnline && t('subscription.obstacle.offline.title')}
      disabled={billing.isBlocked}
      onPress={() => billing.run('restore')}
    >
      {billing.running === 'restore' ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : null}
    </ListRow>
  );
};

export default RestoreRow;

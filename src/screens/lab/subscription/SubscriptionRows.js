import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionTitle from '../../../components/SectionTitle';
import { showToast } from '../../../components/ToastHost';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/context';
import { useLabConsent } from '../useLabConsent';
import RestoreRow from './RestoreRow';
import { useBillingActions } from './useBillingActions';
import { useEntitlement } from './useEntitlement';

/** The lab tab's part of More. */
const SubscriptionRows = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { billing } = useServices();
  const { entitlement, isActive } = useEntitlement();
  const consent = useLabConsent();

  const manage = () =>
    billing
      .manage()
      .catch(() =>
        showToast(t('subscription.obstacle.store.title'), { isError: true }),
      );

  const withdraw = async () => {
    if (await consent.withdraw()) {
      showToast(t('lab.consent.withdrawn'));
    }
  };
  const state = isActive && entitlement.trial ? 'trial' : 'active';

  return (
    <>
      <SectionTitle>{t('common.tabs.lab')}</SectionTitle>
      <RowGroup>
        {entitlement ? (
          <ListRow
            icon="credit-card-outline"
            title={t('subscription.manage')}
            text={t(`subscription.status.${isActive ? state : 'ended'}`, {
              date: format.date(entitlement.expiresAt),
            })}
            onPress={manage}
          />
        ) : (
          <ListRow
            icon="credit-card-outline"
            title={t('subscription.title')}
            text={t('subscription.status.none')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <RestoreRow billing={useBillingActions()} />
        {consent.givenAt && (
          <ListRow
            icon="shield-remove-outline"
            title={t('lab.consent.withdraw')}
            text={t('lab.consent.givenOn', {
              date: format.date(consent.givenAt),
            })}
            onPress={withdraw}
          />
        )}
      </RowGroup>
    </>
  );
};

export default SubscriptionRows;

import { Platform } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ScreenFrame from '../../../components/ScreenFrame';
import Typography from '../../../components/Typography';
import { selectBillingObstacle } from '../../../redux/slices/entitlementSlice';
import LabDisclaimer from '../components/LabDisclaimer';
import ExampleReport from './ExampleReport';
import RestoreRow from './RestoreRow';
import { useBillingActions } from './useBillingActions';
import { useOffer } from './useOffer';

const BENEFIT_ICONS = {
  explain: 'text-box-search-outline',
  follow: 'chart-line',
  sheet: 'file-document-outline',
};
const OBSTACLE_ICONS = {
  offline: 'cloud-off-outline',
  store: 'store-alert-outline',
  pending: 'clock-outline',
  unconfirmed: 'alert-circle-outline',
};
const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';

const Paywall = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBillingActions();
  const { offer, hasFailed, reload } = useOffer(billing.isOnline);
  const lastObstacle = useSelector(selectBillingObstacle);
  const isUnsettled =
    lastObstacle === 'pending' || lastObstacle === 'unconfirmed';
  const obstacle =
    (!billing.isOnline && 'offline') ||
    (isUnsettled && lastObstacle) ||
    (hasFailed && 'store');

  const mainAction = () => {
    if (isUnsettled) {
      return {
        title: t('subscription.checkAgain'),
        isBusy: billing.running === 'check',
        onPress: () => billing.run('check'),
      };
    }
    if (obstacle === 'store') {
      return { title: t('common.retry'), onPress: reload };
    }
    return {
      title: offer?.hasFreeMonth
        ? t('subscription.startFree')
        : t('subscription.subscribe'),
      isBusy: billing.running === 'subscribe' || (!offer && !obstacle),
      onPress: () => billing.run('subscribe'),
    };
  };

  return (
    <ScreenFrame
      scrolls
      title={t('common.tabs.lab')}
      footer={
        <>
          {offer && !isUnsettled && (
            <Typography kind="strong" align="center">
              {offer.hasFreeMonth
                ? t('subscription.priceAfterFree', offer)
                : t('subscription.price', offer)}
            </Typography>
          )}
          <ActionButton disabled={billing.isBlocked} {...mainAction()} />
        </>
      }
    >
      {obstacle && (
        <Banner
          icon={OBSTACLE_ICONS[obstacle]}
          title={t(`subscription.obstacle.${obstacle}.title`)}
          text={t(`subscription.obstacle.${obstacle}.text`)}
        />
      )}
      <Typography kind="title" role="heading" aria-level={2}>
        {t('subscription.pitch')}
      </Typography>
      <RowGroup>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`subscription.benefits.${benefit}`)}
          />
        ))}
      </RowGroup>
      <ExampleReport />
      <Typography kind="detail">
        {t('subscription.renewal', { store: STORE_NAME })}
      </Typography>
      <RowGroup>
        <RestoreRow billing={billing} />
        <ListRow
          icon="file-sign"
          title={t('subscription.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('subscription.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <LabDisclaimer />
    </ScreenFrame>
  );
};

export default Paywall;

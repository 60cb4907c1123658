import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { layout } from '../../styles/layout';
import { formatPhone } from '../../utils/formatPhone';
import ActionButton from '../ActionButton';
import { showToast } from '../ToastHost';

/** Call, where the number is known, and Navigate. */
const PharmacyActions = ({ pharmacy }) => {
  const { t } = useTranslation();
  const { otherApps } = useServices();
  const { phone } = pharmacy;

  const call = () =>
    otherApps.dial(phone).catch(() =>
      showToast(t('pharmacies.noDialer', { phone: formatPhone(phone) }), {
        isError: true,
      }),
    );
  const navigate = () =>
    otherApps
      .navigateTo(pharmacy)
      .catch(() => showToast(t('pharmacies.noMapsApp'), { isError: true }));

  return (
    <View style={layout.wrap}>
      {phone ? (
        <ActionButton
          look="outlined"
          icon="phone-outline"
          title={t('pharmacies.call')}
          onPress={call}
          style={layout.paired}
        />
      ) : null}
      <ActionButton
        icon="navigation-variant-outline"
        title={t('pharmacies.navigate')}
        onPress={navigate}
        style={layout.paired}
      />
    </View>
  );
};

export default PharmacyActions;

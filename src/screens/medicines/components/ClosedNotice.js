import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useOpenStatus } from '../../../hooks/useOpenStatus';
import { space } from '../../../styles/layout';

/** Follows the offer that the user would go for, when its pharmacy is closed. */
const ClosedNotice = ({ pharmacy, onShowOpen }) => {
  const { t } = useTranslation();
  return (
    useOpenStatus(pharmacy)?.state === 'closed' && (
      <Banner
        icon="clock-outline"
        title={t('prices.filters.showOpen')}
        onPress={onShowOpen}
        style={styles.notice}
      />
    )
  );
};

const styles = StyleSheet.create({ notice: { marginTop: space.m } });

export default ClosedNotice;

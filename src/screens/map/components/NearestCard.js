import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import PharmacyActions from '../../../components/pharmacy/PharmacyActions';
import Typography from '../../../components/Typography';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { colors } from '../../../styles/colors';
import { space } from '../../../styles/layout';
import PharmacyCard from './PharmacyCard';

const NearestCard = ({ town, style, ...cardProps }) => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card testID="nearest-open" style={[styles.card, style]}>
      <Typography kind="badge" color={colors.brandText}>
        {town
          ? t('pharmacies.nearest.inTown', { name: town.name })
          : t('pharmacies.nearest.title')}
      </Typography>
      <PharmacyCard isBrief={isCramped} style={styles.flush} {...cardProps} />
      <PharmacyActions pharmacy={cardProps.pharmacy} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.m },
  flush: { padding: 0, borderWidth: 0, marginTop: -space.s },
});

export default NearestCard;

import { useTranslation } from 'react-i18next';
import PharmacyActions from '../../../components/pharmacy/PharmacyActions';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';

/** Call and Navigate, under the name of the pharmacy that they lead to. */
const StopFooter = ({ stop: { pharmacy, totalMinor }, isOnlyStop }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Typography kind="label" align="center" maxFontSizeMultiplier={1.3}>
        {`${pharmacy.name} · ${isOnlyStop ? format.money(totalMinor) : t('lists.stop.first')}`}
      </Typography>
      <PharmacyActions pharmacy={pharmacy} />
    </>
  );
};

export default StopFooter;

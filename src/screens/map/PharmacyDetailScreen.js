import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAreaPharmacy } from '../../api/pharmacies';
import Banner from '../../components/Banner';
import Disclaimer from '../../components/Disclaimer';
import OfflineLabel from '../../components/OfflineLabel';
import Pending from '../../components/Pending';
import PharmacyActions from '../../components/pharmacy/PharmacyActions';
import ProblemState from '../../components/ProblemState';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';
import ListCost from '../lists/components/ListCost';
import PharmacyFacts from './components/PharmacyFacts';
import PharmacyHeading from './components/PharmacyHeading';
import WeekHours from './components/WeekHours';

const GONE = { kind: 'refused', status: 404 };

/** Route params: `pharmacyId`. */
const PharmacyDetailScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const directory = usePharmacyDirectory();
  const pharmacy = useSelector(state =>
    directory.value
      ? directory.byId.get(params.pharmacyId)
      : selectAreaPharmacy(state, params.pharmacyId),
  );

  if (!pharmacy) {
    return (
      <ScreenFrame scrolls title={t('pharmacies.detail.title')}>
        {directory.value ? (
          <ProblemState problem={GONE} onRetry={directory.retry} />
        ) : (
          <Pending answers={[directory]} />
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      scrolls
      title={pharmacy.name}
      footer={<PharmacyActions pharmacy={pharmacy} />}
    >
      <OfflineLabel answers={[directory]} />
      <PharmacyHeading pharmacy={pharmacy} />
      {pharmacy.approximate && (
        <Banner
          icon="map-marker-question-outline"
          title={t('pharmacies.detail.approximate')}
          text={t('pharmacies.detail.approximateText')}
        />
      )}
      <ListCost pharmacy={pharmacy} />
      <SectionTitle>{t('pharmacies.detail.hours')}</SectionTitle>
      <WeekHours pharmacy={pharmacy} />
      <SectionTitle>{t('pharmacies.detail.about')}</SectionTitle>
      <PharmacyFacts pharmacy={pharmacy} />
      <Disclaimer
        text={`${t('pharmacies.detail.updated', { date: format.date(pharmacy.updatedAt) })}\n${t('pharmacies.credit')}`}
      />
    </ScreenFrame>
  );
};

export default PharmacyDetailScreen;

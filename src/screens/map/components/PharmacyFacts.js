import { metresToPharmacy } from '@neven/domain/distance';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { selectPosition } from '../../../redux/slices/locationSlice';
import { formatPhone } from '../../../utils/formatPhone';

const FEATURE_ICONS = {
  nhifContract: 'shield-plus-outline',
  greenRx: 'prescription',
};

const PharmacyFacts = ({ pharmacy }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = metresToPharmacy(useSelector(selectPosition), pharmacy);
  const noData = (
    <Typography kind="detail">{t('pharmacies.state.unknown')}</Typography>
  );

  return (
    <RowGroup testID="pharmacy-facts">
      {metres !== null && (
        <ListRow
          icon="map-marker-distance"
          title={t('pharmacies.detail.distance')}
          text={t('pharmacies.detail.straightLine')}
        >
          <Typography kind="strong">{format.distance(metres)}</Typography>
        </ListRow>
      )}
      <ListRow icon="phone-outline" title={t('pharmacies.detail.phone')}>
        {pharmacy.phone ? (
          <Typography kind="strong" selectable>
            {formatPhone(pharmacy.phone)}
          </Typography>
        ) : (
          noData
        )}
      </ListRow>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <ListRow
          key={feature}
          icon={icon}
          title={t(`pharmacies.detail.${feature}`)}
        >
          {pharmacy[feature] === null ? (
            noData
          ) : (
            <Badge
              tone={pharmacy[feature] ? 'good' : 'neutral'}
              title={t(
                pharmacy[feature]
                  ? 'pharmacies.detail.yes'
                  : 'pharmacies.detail.no',
              )}
            />
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
};

export default PharmacyFacts;

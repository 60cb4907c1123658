import { memo } from 'react';
import { View } from 'react-native';
import { metresToPharmacy } from '@neven/domain/distance';
import { fullAddress } from '@neven/domain/pharmacies/links';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import OpenBadge from '../../../components/pharmacy/OpenBadge';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';

const FEATURES = ['nhifContract', 'greenRx'];

const PharmacyCard = ({
  pharmacy,
  position,
  onOpen,
  isBrief = false,
  style,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = metresToPharmacy(position, pharmacy);
  return (
    <Card testID="pharmacy" style={style} onPress={() => onOpen(pharmacy)}>
      <View>
        <View style={layout.row}>
          <Typography kind="strong" numberOfLines={3} style={layout.fill}>
            {pharmacy.name}
          </Typography>
          {metres !== null && (
            <Typography kind="label">{format.distance(metres)}</Typography>
          )}
        </View>
        <Typography kind="detail" numberOfLines={3}>
          {fullAddress(pharmacy)}
        </Typography>
      </View>
      <View style={layout.wrap}>
        <OpenBadge pharmacy={pharmacy} />
        {FEATURES.filter(feature => !isBrief && pharmacy[feature]).map(
          feature => (
            <Badge key={feature} title={t(`pharmacies.filters.${feature}`)} />
          ),
        )}
      </View>
    </Card>
  );
};

export default memo(PharmacyCard);

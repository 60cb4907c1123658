import { StyleSheet, View } from 'react-native';
import { fullAddress } from '@neven/domain/pharmacies/links';
import { openState } from '@neven/domain/pharmacies/openStatus';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import GlyphTile from '../../../components/icons/GlyphTile';
import OpenBadge from '../../../components/pharmacy/OpenBadge';
import Typography from '../../../components/Typography';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useNow } from '../../../hooks/useNow';
import { tones } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { useWeekHours } from '../useWeekHours';

const PharmacyHeading = ({ pharmacy }) => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const isClosed = openState(pharmacy, useNow()) === 'closed';
  const today = useWeekHours(pharmacy).find(({ isToday }) => isToday);
  return (
    <Card testID="pharmacy-heading" style={layout.stack}>
      <View style={styles.place}>
        {!isCramped && (
          <GlyphTile name="plus-thick" size={48} {...tones.good} />
        )}
        <View style={layout.fill}>
          <Typography kind="strong" selectable>
            {fullAddress(pharmacy)}
          </Typography>
          {pharmacy.chain ? (
            <Typography kind="detail">{pharmacy.chain}</Typography>
          ) : null}
        </View>
      </View>
      <View style={layout.wrap}>
        {isClosed && <Badge tone="bad" title={t('pharmacies.state.closed')} />}
        <OpenBadge pharmacy={pharmacy} />
        {today && (
          <Typography kind="detail">
            {t('pharmacies.detail.today', {
              hours: today.lines.join(', ').toLowerCase(),
            })}
          </Typography>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  place: { ...layout.row, gap: space.m },
});

export default PharmacyHeading;

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Glyph from '../../../components/icons/Glyph';
import Sheet from '../../../components/modals/Sheet';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout, space, TOUCH_SIZE } from '../../../styles/layout';
import LeafletSummary from './LeafletSummary';

const MedicineHeading = ({ product, pack }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isLeafletOpen, setIsLeafletOpen] = useState(false);
  const { rxRequired } = pack ?? product;
  const supply = t(rxRequired ? 'medicines.rx' : 'medicines.otc');

  return (
    <>
      <Touchable onPress={() => setIsLeafletOpen(true)} style={styles.heading}>
        <Typography kind="detail" numberOfLines={3}>
          {[format.substance(product), format.formAndStrength(product)]
            .filter(Boolean)
            .join(' · ')}
        </Typography>
        <View style={styles.line}>
          <View style={styles.link}>
            <Glyph name="text-box-outline" size={18} color={colors.brandText} />
            <Typography kind="label" color={colors.brandText}>
              {t('medicines.leaflet.title')}
            </Typography>
          </View>
          <Badge tone={rxRequired ? 'caution' : 'neutral'} title={supply} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isLeafletOpen}
        title={t('medicines.leaflet.title')}
        onClose={() => setIsLeafletOpen(false)}
      >
        <LeafletSummary product={product} supply={supply} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: space.xs, minHeight: TOUCH_SIZE },
  line: { ...layout.wrap, justifyContent: 'space-between' },
  link: { ...layout.row, gap: space.xs },
});

export default MedicineHeading;

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Sheet from '../../../components/modals/Sheet';
import SplitLine from '../../../components/SplitLine';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { layout, space, TOUCH_SIZE } from '../../../styles/layout';
import Highlight from './Highlight';
import LeafletSummary from './LeafletSummary';
import PriceFacts from './PriceFacts';

const SheetLink = ({ icon, title, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.link}>
        <Highlight icon={icon} title={title} />
      </Touchable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
};

const MedicineHeading = ({ product, pack }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { rxRequired } = pack ?? product;
  const supply = t(rxRequired ? 'medicines.rx' : 'medicines.otc');

  return (
    <View>
      <SplitLine
        end={<Badge tone={rxRequired ? 'caution' : 'neutral'} title={supply} />}
      >
        <Typography kind="detail" numberOfLines={3}>
          {[format.substance(product), format.formAndStrength(product)]
            .filter(Boolean)
            .join(' · ')}
        </Typography>
      </SplitLine>
      <View style={styles.links}>
        <SheetLink icon="text-box-outline" title={t('medicines.leaflet.title')}>
          <LeafletSummary product={product} supply={supply} />
        </SheetLink>
        {pack && (
          <SheetLink icon="chart-line" title={t('prices.title')}>
            <PriceFacts pack={pack} />
          </SheetLink>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The links' own height already leaves room below them.
  links: {
    ...layout.wrap,
    rowGap: 0,
    justifyContent: 'space-between',
    marginBottom: -space.s,
  },
  link: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});

export default MedicineHeading;

import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import PricedLine from './PricedLine';

/** With `comparesUnits`, it names the cheapest pack and prices one unit of it. */
const MedicineCard = ({ product, comparesUnits = false, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lowestPriceMinor, pharmacyCount } = product;
  const pack = comparesUnits && product.cheapestPack;

  return (
    <Card testID="medicine" onPress={() => onOpen(product)}>
      <PricedLine
        title={format.productName(product)}
        details={[
          format.substance(product),
          format.formAndStrength(product),
          pack && format.pack(pack),
        ]}
        price={
          lowestPriceMinor !== null &&
          t('medicines.from', { price: format.money(lowestPriceMinor) })
        }
        notes={[
          pack && format.unitPrice(lowestPriceMinor, pack),
          t('medicines.inPharmacies', { count: pharmacyCount }),
        ]}
      />
      {lowestPriceMinor === null && (
        <View style={layout.wrap}>
          <Badge
            tone={product.inCatalogue ? 'bad' : 'caution'}
            title={t(
              product.inCatalogue
                ? 'medicines.outEverywhere'
                : 'medicines.missing.title',
            )}
          />
        </View>
      )}
    </Card>
  );
};

export default MedicineCard;

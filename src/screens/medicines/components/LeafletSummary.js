import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Typography from '../../../components/Typography';
import { describeAtcGroup } from '../../../content/atcGroups';
import { useFormat } from '../../../hooks/useFormat';

const LeafletSummary = ({ product, supply }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const facts = {
    group: describeAtcGroup(product.atcCode, i18n.language),
    substance: format.substance(product),
    form: format.formAndStrength(product),
    supply,
    holder: product.holder,
    atc: product.atcCode,
  };

  return (
    <>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name}>
            <Typography kind="detail">
              {t(`medicines.leaflet.${name}`)}
            </Typography>
            <Typography>{value}</Typography>
          </View>
        ))}
      <Banner
        title={t('medicines.leaflet.official')}
        text={t('medicines.leaflet.officialText')}
      />
    </>
  );
};

export default LeafletSummary;

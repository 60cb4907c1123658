import { View } from 'react-native';
import { flagOf } from '@neven/domain/lab/flag';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import { layout } from '../../../styles/layout';
import MarkerLine from '../components/MarkerLine';
import { useMarkerText } from '../markerText';

const [HAEMOGLOBIN, RED_CELLS] = [
  { code: 'haemoglobin', value: 112, unit: 'g/L', refLow: 120, refHigh: 160 },
  { code: 'rbc', value: 4.3, unit: '10^12/L', refLow: 3.7, refHigh: 5.3 },
].map(marker => ({ ...marker, flag: flagOf(marker), decimals: {} }));

const ExampleReport = () => {
  const { t } = useTranslation();
  const text = useMarkerText();
  return (
    <Card testID="example-report">
      <SectionTitle>{t('subscription.example')}</SectionTitle>
      <View style={layout.stack}>
        <MarkerLine marker={HAEMOGLOBIN} />
        <Typography kind="detail">{text.explanation(HAEMOGLOBIN)}</Typography>
        <MarkerLine marker={RED_CELLS} />
      </View>
    </Card>
  );
};

export default ExampleReport;

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import GlyphTile from '../../../components/icons/GlyphTile';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import { symptomPagesIn } from '../../../content/symptoms';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { layout, space } from '../../../styles/layout';

const SymptomTiles = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  return (
    <>
      <SectionTitle>{t('symptoms.title')}</SectionTitle>
      <View style={styles.grid}>
        {symptomPagesIn(i18n.language).map(({ slug, icon, title }) => (
          <Card
            key={slug}
            style={isCramped ? styles.row : styles.tile}
            onPress={() => navigation.push('Symptom', { slug })}
          >
            <GlyphTile name={icon} />
            <Typography kind="strong" style={layout.shrink}>
              {title}
            </Typography>
          </Card>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: { flexGrow: 1, flexBasis: '40%' },
  row: { ...layout.row, gap: space.m, width: '100%' },
});

export default SymptomTiles;

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import GlyphTile from '../../../components/icons/GlyphTile';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import { symptomPagesIn } from '../../../content/symptoms';
import { space } from '../../../styles/layout';

const NARROWEST_TILE = 130;

const SymptomTiles = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <SectionTitle>{t('symptoms.title')}</SectionTitle>
      <View style={styles.grid}>
        {symptomPagesIn(i18n.language).map(({ slug, icon, title }) => (
          <Card
            key={slug}
            style={[styles.tile, { flexBasis: NARROWEST_TILE * fontScale }]}
            onPress={() => navigation.push('Symptom', { slug })}
          >
            <GlyphTile name={icon} />
            <Typography kind="strong">{title}</Typography>
          </Card>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: { flexGrow: 1, maxWidth: '100%' },
});

export default SymptomTiles;

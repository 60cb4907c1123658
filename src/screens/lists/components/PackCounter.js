import { StyleSheet, View } from 'react-native';
import { MOST_PACKS } from '@neven/domain/basket/lists';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../../components/GlyphButton';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { layout, radius } from '../../../styles/layout';

const PackCounter = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <GlyphButton
        icon="minus"
        label={t('lists.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
        style={styles.step}
      />
      <Typography
        kind="strong"
        align="center"
        aria-live="polite"
        style={styles.count}
      >
        {t('lists.packs', { count: value })}
      </Typography>
      <GlyphButton
        icon="plus"
        label={t('lists.more')}
        disabled={value >= MOST_PACKS}
        onPress={() => onChange(value + 1)}
        style={styles.step}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  step: { borderRadius: radius.card, backgroundColor: colors.brandWash },
  count: { flexShrink: 1, minWidth: 96 },
});

export default PackCounter;

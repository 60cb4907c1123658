import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors } from '../styles/colors';
import { layout, radius } from '../styles/layout';
import Card from './Card';

const SkeletonCards = ({ count = 4 }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}
    >
      {Array.from({ length: count }, (_, at) => (
        <Card key={at}>
          <View style={[styles.line, styles.long]} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    width: '45%',
    height: 16,
    borderRadius: radius.badge,
    backgroundColor: colors.divider,
  },
  long: { width: '70%', backgroundColor: colors.border },
});

export default SkeletonCards;

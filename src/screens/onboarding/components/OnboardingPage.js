import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../../../components/ActionButton';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';

/** One step. `action` holds the props of its button, which stays in view. */
const OnboardingPage = ({ corner, picture, title, text, action, children }) => (
  <SafeAreaView style={styles.ground}>
    <ScrollView style={layout.fill} contentContainerStyle={styles.page}>
      <View style={styles.corner}>{corner}</View>
      <View style={styles.hero}>
        {picture}
        <Typography
          kind="figure"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Typography>
        {text ? (
          <Typography align="center" color={colors.secondary}>
            {text}
          </Typography>
        ) : null}
      </View>
      {children}
    </ScrollView>
    <ActionButton style={styles.action} {...action} />
  </SafeAreaView>
);

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.brandWash },
  page: { flexGrow: 1, paddingHorizontal: space.l, paddingTop: space.s },
  corner: { alignItems: 'flex-end' },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingBottom: space.l,
  },
  action: { margin: space.l },
});

export default OnboardingPage;

import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { layout, space } from '../styles/layout';
import GlyphButton from './GlyphButton';
import ScrollPage from './ScrollPage';
import Typography from './Typography';

/**
 * A screen's header and ground. It has a back button unless it is first in its tab.
 * With `scrolls` the children are a page of cards. `footer` stays in view, above the keyboard.
 */
const ScreenFrame = ({
  title,
  leading,
  actions,
  footer,
  scrolls = false,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0].key === key);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={[styles.header, isFirst && styles.firstHeader]}>
          {isFirst ? (
            leading
          ) : (
            <GlyphButton
              icon="chevron-left"
              size={28}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Typography
            kind="title"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
            style={layout.fill}
          >
            {title}
          </Typography>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
      {scrolls ? (
        <ScrollPage>{children}</ScrollPage>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  top: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: { ...layout.row, minHeight: 60, padding: space.xs },
  firstHeader: { paddingLeft: space.l },
  actions: { flexDirection: 'row' },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});

export default ScreenFrame;

import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import i18n from '../locales';
import { colors } from '../styles/colors';
import { layout, radius, space, TOUCH_SIZE } from '../styles/layout';
import Touchable from './Touchable';
import Typography from './Typography';

const ABOVE_TAB_BAR_AND_FOOTER = 120;
const ABOVE_FOOTER_TEXT = 60;

/** `action` is `{title, onPress}`. */
export const showToast = (text, { action, isError = false } = {}) => {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'note',
    text1: text,
    visibilityTime: action || isError ? 8000 : 4000,
    props: { action, isError },
  });
};

/** Waits for a save, and tells the user if it fails. Resolves to whether it worked. */
export const reportingFailure = saving =>
  saving.then(
    () => true,
    () => {
      showToast(i18n.t('common.saveFailed'), { isError: true });
      return false;
    },
  );

const Note = ({ text1, isVisible, props: { action, isError } }) =>
  isVisible && (
    <View
      role="alert"
      style={[styles.note, isError && styles.error, !action && styles.passive]}
    >
      <Typography kind="detail" color={colors.surface} style={styles.text}>
        {text1}
      </Typography>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Typography
            kind="label"
            color={isError ? colors.surface : colors.brandLight}
          >
            {action.title}
          </Typography>
        </Touchable>
      )}
    </View>
  );

const KINDS = { note: toast => <Note {...toast} /> };

const ToastHost = () => (
  <Toast
    type="note"
    config={KINDS}
    position="bottom"
    bottomOffset={
      useSafeAreaInsets().bottom +
      ABOVE_TAB_BAR_AND_FOOTER +
      ABOVE_FOOTER_TEXT * useWindowDimensions().fontScale
    }
  />
);

const styles = StyleSheet.create({
  note: {
    ...layout.row,
    ...layout.floating,
    alignSelf: 'stretch',
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  // It slides in across the buttons at the foot, and would swallow a tap on them.
  passive: { pointerEvents: 'none' },
  error: { backgroundColor: colors.bad },
  text: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
});

export default ToastHost;

import { useEffect, useRef } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import GlyphButton from '../GlyphButton';
import Typography from '../Typography';

// The library's own parts announce themselves in English. The close button serves screen readers.
const UNANNOUNCED = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    {...UNANNOUNCED}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

/** A bottom sheet as tall as its content. That is drawn outside the navigator, so pass it callbacks. */
const Sheet = ({ isOpen, title, onClose, children }) => {
  const { t } = useTranslation();
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const { present, dismiss } = sheet.current;
    // An open keyboard would hide the sheet.
    Keyboard.dismiss();
    present();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener(
            'hardwareBackPress',
            () => dismiss() ?? true,
          )
        : null;
    return () => back?.remove();
  }, [isOpen]);

  return (
    isOpen && (
      <BottomSheetModal
        ref={sheet}
        {...UNANNOUNCED}
        topInset={insets.top + space.xl}
        backdropComponent={Backdrop}
        backgroundComponent={Ground}
        handleComponent={null}
        onDismiss={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[layout.page, { paddingBottom: insets.bottom + space.l }]}
          >
            <View style={layout.row}>
              <Typography kind="heading" role="heading" style={layout.fill}>
                {title}
              </Typography>
              <GlyphButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
    )
  );
};

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});

export default Sheet;

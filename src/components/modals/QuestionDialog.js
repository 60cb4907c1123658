import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../../hooks/useIsCramped';
import { colors } from '../../styles/colors';
import { radius, space } from '../../styles/layout';
import ActionButton from '../ActionButton';
import Typography from '../Typography';

/** Asks before something that can't be taken back. `confirm` holds an ActionButton's props. */
const QuestionDialog = ({
  isOpen,
  title,
  text,
  confirm,
  cancelTitle,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isCramped && styles.cramped]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[
            styles.dialog,
            { marginTop: top + space.l, marginBottom: bottom + space.l },
          ]}
          contentContainerStyle={[styles.content, isCramped && styles.cramped]}
        >
          <Typography kind="heading" role="heading">
            {title}
          </Typography>
          {text ? (
            <Typography color={colors.secondary}>{text}</Typography>
          ) : null}
          {children}
          <ActionButton {...confirm} />
          <ActionButton
            look="plain"
            title={cancelTitle ?? t('common.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.m, padding: space.xl, paddingBottom: space.m },
  cramped: { paddingHorizontal: space.m },
});

export default QuestionDialog;

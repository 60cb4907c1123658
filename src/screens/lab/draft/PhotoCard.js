import { Image, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../../components/Card';
import GlyphButton from '../../../components/GlyphButton';
import { reportingFailure } from '../../../components/ToastHost';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { movePhoto, removePhoto } from '../../../redux/slices/labReportsSlice';
import { colors } from '../../../styles/colors';
import { layout, radius, space } from '../../../styles/layout';

const PhotoCard = ({ draft, position, uri, onRetake }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const name = draft.files[position];
  const page = position + 1;
  const change = thunk => reportingFailure(dispatch(thunk));

  return (
    <Card
      testID="page"
      isHighlighted={draft.errorPage === page}
      style={styles.card}
    >
      <Touchable
        aria-label={t('lab.pages.view', { page })}
        onPress={() =>
          navigation.navigate('ReportPages', { reportId: draft.id, page })
        }
        style={styles.thumbnail}
      >
        {uri && (
          <Image source={{ uri }} resizeMethod="resize" style={layout.fill} />
        )}
      </Touchable>
      <View style={layout.fill}>
        <Typography kind="strong" style={styles.title}>
          {t('lab.pages.number', { page })}
        </Typography>
        <View style={styles.buttons}>
          <GlyphButton
            icon="arrow-up"
            label={t('lab.pages.moveUp', { page })}
            disabled={position === 0}
            onPress={() => change(movePhoto(draft, name, position - 1))}
          />
          <GlyphButton
            icon="arrow-down"
            label={t('lab.pages.moveDown', { page })}
            disabled={page === draft.files.length}
            onPress={() => change(movePhoto(draft, name, position + 1))}
          />
          <GlyphButton
            icon="camera-retake-outline"
            label={t('lab.pages.retake', { page })}
            onPress={() => onRetake(name)}
          />
          <GlyphButton
            icon="close"
            color={colors.bad}
            label={t('lab.pages.remove', { page })}
            onPress={() => change(removePhoto(draft, name))}
          />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...layout.row, padding: space.m },
  thumbnail: {
    width: 68,
    height: 92,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  title: { paddingLeft: space.m },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default PhotoCard;

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import ScreenFrame from '../../../components/ScreenFrame';
import {
  cancelAnalysis,
  selectSentShare,
} from '../../../redux/slices/analysisSlice';
import { colors } from '../../../styles/colors';
import { radius, space } from '../../../styles/layout';
import LabDisclaimer from '../components/LabDisclaimer';

const ICONS = {
  uploading: 'cloud-upload-outline',
  processing: 'text-box-search-outline',
};

const AnalysisProgress = ({ report: { id, status } }) => {
  const { t } = useTranslation();
  const percent = Math.floor(
    100 * useSelector(state => selectSentShare(state, id)),
  );

  return (
    <ScreenFrame
      scrolls
      title={t('lab.newReport')}
      footer={
        <>
          <ActionButton
            look="outlined"
            title={t('lab.progress.cancel')}
            onPress={() => cancelAnalysis(id)}
          />
          <LabDisclaimer isInFooter />
        </>
      }
    >
      <View style={styles.middle}>
        <EmptyState
          icon={ICONS[status]}
          title={t(`lab.progress.${status}`, { percent })}
          text={t('lab.progress.text')}
        />
        {status === 'uploading' ? (
          <View
            accessible
            role="progressbar"
            aria-label={t('lab.status.uploading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.sent, { width: `${percent}%` }]} />
          </View>
        ) : (
          <ActivityIndicator
            size="large"
            color={colors.brand}
            accessible
            accessibilityLabel={t('lab.status.processing')}
          />
        )}
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  middle: { marginVertical: 'auto' },
  track: {
    marginHorizontal: space.xl,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  sent: { height: space.s, backgroundColor: colors.brand },
});

export default AnalysisProgress;

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import MemberPicker from '../../../components/household/MemberPicker';
import ScreenFrame from '../../../components/ScreenFrame';
import SectionTitle from '../../../components/SectionTitle';
import SkeletonCards from '../../../components/SkeletonCards';
import { reportingFailure } from '../../../components/ToastHost';
import Touchable from '../../../components/Touchable';
import { changeReport } from '../../../redux/slices/labReportsSlice';
import { useServices } from '../../../services/context';
import { colors } from '../../../styles/colors';
import { layout, radius } from '../../../styles/layout';
import LabDisclaimer from '../components/LabDisclaimer';
import ReadOnlyBanner from '../components/ReadOnlyBanner';
import { useEntitlement } from '../subscription/useEntitlement';
import { usePageUris } from '../usePageUris';
import AnalyseButton from './AnalyseButton';
import FailureBanner from './FailureBanner';
import PhotoCard from './PhotoCard';
import SourceRows from './SourceRows';
import { usePageIntake } from './usePageIntake';

/** A report that is new, or has failed: its pages, and the way to send them. */
const ReportDraft = ({ draft, actions }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { PdfView } = useServices().pdfViewer;
  const { isActive } = useEntitlement();
  const intake = usePageIntake(draft);
  const { uriOf, isMissing } = usePageUris(draft.files);
  const hasPages = draft.files.length > 0;
  const refusal = intake.refusal ?? (isMissing ? 'pages_missing' : null);
  const pdf = intake.pdfToOpen ?? {
    uri: draft.source === 'pdf' && uriOf(draft.files[0]),
  };

  const chooseMember = memberId => {
    navigation.setParams({ memberId });
    reportingFailure(dispatch(changeReport(draft.id, () => ({ memberId }))));
  };

  return (
    <ScreenFrame
      scrolls
      title={t('lab.newReport')}
      actions={actions}
      footer={
        <>
          {refusal && <FailureBanner code={refusal} />}
          <AnalyseButton
            draft={draft}
            isReady={isActive && hasPages && !isMissing && !intake.isBusy}
          />
          <LabDisclaimer isInFooter />
        </>
      }
    >
      {!isActive && <ReadOnlyBanner />}
      {draft.error && (
        <FailureBanner code={draft.error} page={draft.errorPage} />
      )}
      <MemberPicker value={draft.memberId} onChange={chooseMember} />
      {hasPages && (
        <SectionTitle>
          {t('lab.pages.count', { count: draft.pageCount })}
        </SectionTitle>
      )}
      {pdf.uri && (
        <Touchable
          aria-label={t('lab.pages.viewAll')}
          disabled={intake.isBusy}
          onPress={() =>
            navigation.navigate('ReportPages', { reportId: draft.id })
          }
        >
          <View style={styles.pdf}>
            <PdfView key={pdf.uri} {...pdf} style={layout.fill} />
          </View>
        </Touchable>
      )}
      {draft.source === 'photo' &&
        draft.files.map((name, position) => (
          <PhotoCard
            key={name}
            draft={draft}
            position={position}
            uri={uriOf(name)}
            onRetake={intake.takePhoto}
          />
        ))}
      {intake.isBusy && !pdf.uri && <SkeletonCards count={1} />}
      {isActive && <SourceRows draft={draft} intake={intake} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  pdf: {
    height: 220,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});

export default ReportDraft;

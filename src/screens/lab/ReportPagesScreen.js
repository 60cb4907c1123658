import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';
import { layout } from '../../styles/layout';
import LabDisclaimer from './components/LabDisclaimer';
import PageViewer from './components/PageViewer';
import StepBack from './components/StepBack';
import { useReport } from './useReports';

/** Route params: `reportId`, and optionally the `page` to open at. */
const ReportPagesScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const report = useReport(params.reportId);
  return report ? (
    <ScreenFrame title={t('lab.pages.original')}>
      <View style={[layout.fill, layout.page]}>
        <PageViewer
          report={report}
          firstPage={params.page}
          style={layout.fill}
        />
        <LabDisclaimer isInFooter />
      </View>
    </ScreenFrame>
  ) : (
    <StepBack />
  );
};

export default ReportPagesScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { reportingFailure, showToast } from '../../components/ToastHost';
import { isUnderWay } from '../../redux/slices/analysisSlice';
import { deleteReport } from '../../redux/slices/labReportsSlice';
import DeleteButton from './components/DeleteButton';
import ReportDetail from './components/ReportDetail';
import StepBack from './components/StepBack';
import AnalysisProgress from './draft/AnalysisProgress';
import ReportDraft from './draft/ReportDraft';
import { useReport } from './useReports';

/** One report at any stage. Route params: `reportId`, which is stored with the first page, and `memberId`. */
const LabReportScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const report = useReport(params.reportId);
  const [isDeleted, setIsDeleted] = useState(false);

  const remove = async () => {
    if (await reportingFailure(dispatch(deleteReport(report.id)))) {
      setIsDeleted(true);
      showToast(t('lab.report.deleted'));
    }
  };
  const deleteButton = report && (
    <DeleteButton subject="report" onConfirm={remove} />
  );

  if (isDeleted) {
    return <StepBack />;
  }
  if (report?.status === 'done') {
    return <ReportDetail report={report} actions={deleteButton} />;
  }
  if (report && isUnderWay(report)) {
    return <AnalysisProgress report={report} />;
  }
  return (
    <ReportDraft
      draft={
        report ?? { id: params.reportId, memberId: params.memberId, files: [] }
      }
      actions={deleteButton}
    />
  );
};

export default LabReportScreen;

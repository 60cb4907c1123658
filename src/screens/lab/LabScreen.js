import { useTranslation } from 'react-i18next';
import ProblemState, { STORAGE_PROBLEM } from '../../components/ProblemState';
import ScreenFrame from '../../components/ScreenFrame';
import SkeletonCards from '../../components/SkeletonCards';
import LabHome from './components/LabHome';
import Paywall from './subscription/Paywall';
import { useEntitlement } from './subscription/useEntitlement';
import { useReports } from './useReports';

const LabScreen = () => {
  const { t } = useTranslation();
  const reports = useReports();
  const entitlement = useEntitlement();
  const unready = [reports, entitlement].find(
    ({ status }) => status !== 'ready',
  );

  if (unready) {
    return (
      <ScreenFrame scrolls title={t('common.tabs.lab')}>
        {unready.status === 'failed' ? (
          <ProblemState problem={STORAGE_PROBLEM} onRetry={unready.retry} />
        ) : (
          <SkeletonCards />
        )}
      </ScreenFrame>
    );
  }
  return entitlement.isActive || reports.records.length > 0 ? (
    <LabHome reports={reports} isEntitled={entitlement.isActive} />
  ) : (
    <Paywall />
  );
};

export default LabScreen;

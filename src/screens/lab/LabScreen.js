import { useTranslation } from 'react-i18next';
import UnreadScreen from '../../components/UnreadScreen';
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
    return <UnreadScreen title={t('common.tabs.lab')} collection={unready} />;
  }
  // The paywall would hide that there are reports which can't be read.
  const hasReports = reports.records.length + reports.damagedCount > 0;
  return entitlement.isActive || hasReports ? (
    <LabHome reports={reports} isEntitled={entitlement.isActive} />
  ) : (
    <Paywall />
  );
};

export default LabScreen;

import { useTranslation } from 'react-i18next';
import { CRASH_REPORTS_SETTING } from '../../../api/crashReports';
import SwitchRow from '../../../components/form/SwitchRow';
import { useSetting } from '../../../hooks/useSetting';

const CrashReportsRow = () => {
  const { t } = useTranslation();
  const [isOn, save] = useSetting(CRASH_REPORTS_SETTING, true);
  return (
    <SwitchRow
      icon="bug-outline"
      title={t('more.crash.switch')}
      text={t('more.crash.switchText')}
      value={isOn}
      onValueChange={save}
    />
  );
};

export default CrashReportsRow;

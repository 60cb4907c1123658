import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import { useMembers } from '../../../components/household/useMembers';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../services/context';
import LabDisclaimer from '../components/LabDisclaimer';
import { useReports } from '../useReports';
import { sheetHtml } from './sheetHtml';

const SheetFooter = ({ report }) => {
  const { t, i18n } = useTranslation();
  const { doctorSheets } = useServices();
  const reports = useReports().records;
  const member = useMembers().records.find(({ id }) => id === report.memberId);
  const [isPrinting, setIsPrinting] = useState(false);

  const share = async () => {
    setIsPrinting(true);
    try {
      const html = sheetHtml({
        report,
        reports,
        personName: member?.name,
        language: i18n.language,
      });
      const uri = await doctorSheets
        .print(html, `Neven-${report.testDate ?? 'lab'}.pdf`)
        .finally(() => setIsPrinting(false));
      await doctorSheets.share(uri);
    } catch {
      showToast(t('lab.sheet.failed'), { isError: true });
    }
  };

  return (
    <>
      <ActionButton
        icon="file-document-outline"
        title={t('lab.sheet.title')}
        isBusy={isPrinting}
        disabled={report.markers.length === 0}
        onPress={share}
      />
      <LabDisclaimer isInFooter />
    </>
  );
};

export default SheetFooter;

import { useState } from 'react';
import moment from 'moment';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import MemberPicker from '../../../components/household/MemberPicker';
import { useMembers } from '../../../components/household/useMembers';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { reportingFailure } from '../../../components/ToastHost';
import { useFormat } from '../../../hooks/useFormat';
import { changeReport } from '../../../redux/slices/labReportsSlice';
import { useServices } from '../../../services/context';

/** When the test was taken, whose it is, and its pages. */
const ReportFacts = ({ report, canEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { nameOf } = useMembers();
  const { PastDayPicker } = useServices().datePicker;
  const [editing, setEditing] = useState(null);

  const editorOf = field =>
    canEdit ? () => setEditing(editing === field ? null : field) : undefined;
  const save = value => {
    setEditing(null);
    reportingFailure(
      dispatch(changeReport(report.id, () => ({ [editing]: value }))),
    );
  };

  return (
    <>
      {!report.testDate && canEdit && (
        <Banner
          icon="calendar-alert"
          title={t('lab.report.setDate')}
          text={t('lab.report.setDateText')}
          onPress={editorOf('testDate')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={
            report.testDate
              ? format.date(report.testDate)
              : t('lab.report.noDate')
          }
          text={t('lab.report.testDate')}
          onPress={editorOf('testDate')}
        />
        <ListRow
          icon="file-eye-outline"
          title={`${t('lab.pages.original')} · ${t('lab.pages.count', { count: report.pageCount })}`}
          onPress={() =>
            navigation.navigate('ReportPages', { reportId: report.id })
          }
        />
        <ListRow
          icon="account-outline"
          title={`${t('household.whose')}: ${nameOf(report.memberId)}`}
          onPress={editorOf('memberId')}
        />
      </RowGroup>
      {editing === 'memberId' && (
        <MemberPicker value={report.memberId} onChange={save} />
      )}
      {editing === 'testDate' && (
        <PastDayPicker
          title={t('lab.report.testDate')}
          day={report.testDate ?? moment().format(moment.HTML5_FMT.DATE)}
          onPick={save}
          onCancel={() => setEditing(null)}
        />
      )}
    </>
  );
};

export default ReportFacts;

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import DamagedNotice from '../../../components/DamagedNotice';
import {
  reconcileReminders,
  selectReminderProblem,
} from '../../../redux/slices/cabinetSlice';
import { useServices } from '../../../services/context';

const CabinetNotices = ({ cabinet: { records, damagedCount }, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { reminders } = useServices();
  const problem = useSelector(selectReminderProblem);

  const mend = async () => {
    if (
      problem === 'refused' &&
      !(await reminders.isAllowed({ mayAsk: true }))
    ) {
      await reminders.openSettings();
    }
    dispatch(reconcileReminders());
  };

  return (
    <>
      {problem && records.some(({ remind }) => remind) && (
        <Banner
          icon="bell-off-outline"
          title={t(`cabinet.notices.${problem}`)}
          text={t(`cabinet.notices.${problem}Text`)}
          onPress={mend}
          style={style}
        />
      )}
      <DamagedNotice count={damagedCount} style={style} />
    </>
  );
};

export default CabinetNotices;

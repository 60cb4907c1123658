import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../api/backend';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import QuestionDialog from '../../../components/modals/QuestionDialog';
import { reportingFailure } from '../../../components/ToastHost';
import { analyseReport } from '../../../redux/slices/analysisSlice';
import { useLabConsent } from '../useLabConsent';

/** The only way to an upload, so it is where consent is asked for. */
const AnalyseButton = ({ draft, isReady }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const consent = useLabConsent();
  const [isAsking, setIsAsking] = useState(false);
  const isRetry = draft.status === 'failed';

  const analyse = () =>
    reportingFailure(dispatch(analyseReport(draft, i18n.language)));
  const agree = async () => {
    setIsAsking(false);
    if (await consent.give()) {
      analyse();
    }
  };

  return (
    <>
      {!isOnline && (
        <Banner icon="cloud-off-outline" title={t('lab.offline')} />
      )}
      <ActionButton
        icon={isRetry ? 'refresh' : 'text-box-search-outline'}
        title={isRetry ? t('common.retry') : t('lab.analyse')}
        disabled={!isReady || !isOnline}
        onPress={consent.givenAt ? analyse : () => setIsAsking(true)}
      />
      <QuestionDialog
        isOpen={isAsking}
        title={t('lab.consent.title')}
        text={t('lab.consent.text')}
        confirm={{ title: t('lab.consent.agree'), onPress: agree }}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};

export default AnalyseButton;

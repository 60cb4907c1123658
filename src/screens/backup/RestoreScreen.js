import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { restore } from '../../backup/snapshot';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import { reportingFailure, showToast } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import PartRows from './PartRows';
import PassphraseField from './PassphraseField';
import { useRestore } from './useRestore';

const RestoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { locked, preview, problem, isBusy, choose, unlock } = useRestore();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { passphrase: '' },
  });
  const problemText = problem && t(`backup.problems.${problem}`);
  const hasFile = Boolean(locked || preview);
  const hasNews = preview?.parts.some(({ toSave }) => toSave.length > 0);

  const open = handleSubmit(({ passphrase }) => unlock(passphrase));
  const merge = handleSubmit(async () => {
    if (await reportingFailure(dispatch(restore(preview.parts)))) {
      showToast(t('backup.restored'));
      navigation.goBack();
    }
  });

  const footer = (
    <>
      {locked && (
        <ActionButton
          title={t('backup.unlock')}
          isBusy={isBusy}
          onPress={open}
        />
      )}
      {hasNews && (
        <ActionButton
          title={t('backup.restore')}
          isBusy={formState.isSubmitting}
          onPress={merge}
        />
      )}
      <ActionButton
        look={hasFile ? 'plain' : 'filled'}
        title={hasFile ? t('backup.chooseAnother') : t('backup.choose')}
        disabled={isBusy}
        onPress={choose}
      />
    </>
  );

  return (
    <ScreenFrame scrolls title={t('backup.restoreTitle')} footer={footer}>
      {problem && !locked && (
        <Banner
          tone="bad"
          icon="alert-circle-outline"
          title={problemText}
          text={t('backup.untouched')}
        />
      )}
      {!hasFile && (
        <EmptyState
          icon="backup-restore"
          title={t('backup.chooseTitle')}
          text={t('backup.chooseText')}
        />
      )}
      {locked && (
        <>
          <Typography>{t('backup.locked')}</Typography>
          <PassphraseField
            autoFocus
            control={control}
            name="passphrase"
            label={t('backup.passphrase')}
            error={problemText}
            onSubmitEditing={open}
          />
        </>
      )}
      {preview && (
        <>
          <SectionTitle>
            {t('backup.madeAt', { time: format.dateTime(preview.createdAt) })}
          </SectionTitle>
          <PartRows parts={preview.parts} />
          <Banner
            tone="good"
            title={hasNews ? t('backup.mergeRule') : t('backup.nothingNew')}
          />
        </>
      )}
    </ScreenFrame>
  );
};

export default RestoreScreen;

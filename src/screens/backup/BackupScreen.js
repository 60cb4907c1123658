import { useCallback, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { newPassphraseSchema } from '@neven/domain/passphrase';
import { useFocusEffect } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { saveBackup } from '../../backup/saveBackup';
import {
  needsPassphrase,
  readPersonalData,
  selectDamagedCount,
} from '../../backup/snapshot';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import DamagedNotice from '../../components/DamagedNotice';
import EmptyState from '../../components/EmptyState';
import ScreenFrame from '../../components/ScreenFrame';
import { showToast } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import UnreadScreen from '../../components/UnreadScreen';
import PartRows from './PartRows';
import PassphraseField from './PassphraseField';

const BackupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const damagedCount = useSelector(selectDamagedCount);
  const [{ status, parts = [] }, setData] = useState({ status: 'unread' });
  const retry = useCallback(() => {
    dispatch(readPersonalData()).then(
      read => setData({ status: 'ready', parts: read }),
      () => setData({ status: 'failed' }),
    );
  }, [dispatch]);
  useFocusEffect(retry);

  const isRequired = needsPassphrase(parts);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newPassphraseSchema(isRequired)),
    defaultValues: { passphrase: '', repeated: '' },
  });

  const save = handleSubmit(async ({ passphrase }) => {
    try {
      if (await dispatch(saveBackup(passphrase))) {
        showToast(t('backup.saved'));
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    } catch ({ kind = 'unwritable' }) {
      showToast(t(`backup.problems.${kind}`), { isError: true });
    }
  });

  const title = t('backup.title');
  if (status !== 'ready') {
    return <UnreadScreen title={title} collection={{ status, retry }} />;
  }
  if (parts.length === 0) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon="content-save-outline"
          title={t('backup.empty')}
          text={t('backup.emptyText')}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      scrolls
      title={title}
      footer={
        <ActionButton
          icon="content-save-outline"
          title={t('backup.save')}
          isBusy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <Typography kind="detail">{t('backup.about')}</Typography>
      <PartRows parts={parts} />
      <DamagedNotice count={damagedCount} text={t('backup.damagedLeftOut')} />
      <Banner
        icon="lock-outline"
        title={
          isRequired ? t('backup.problems.unprotected') : t('backup.optional')
        }
        text={t('backup.noRecovery')}
      />
      <PassphraseField
        control={control}
        name="passphrase"
        label={t('backup.passphrase')}
        hint={t('backup.passphraseHint')}
      />
      <PassphraseField
        control={control}
        name="repeated"
        label={t('backup.repeated')}
      />
    </ScreenFrame>
  );
};

export default BackupScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unsubscribe } from '../../../api/newsletter';
import Banner from '../../../components/Banner';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import QuestionDialog from '../../../components/modals/QuestionDialog';
import { useEraseEverything } from '../../../session/Session';
import { colors } from '../../../styles/colors';
import { useSubscription } from '../useSubscription';

const EraseQuestion = ({ onCancel }) => {
  const { t } = useTranslation();
  const eraseEverything = useEraseEverything();
  const { subscription, isActive } = useSubscription();
  const [erasesAddress, setErasesAddress] = useState(true);
  const [leave, { isLoading, isError }] = unsubscribe.useMutation();

  // The address goes first, since the token that erases it is about to be deleted.
  const erase = async () => {
    const outcome =
      isActive && erasesAddress
        ? await leave({ token: subscription.token })
        : null;
    if (!outcome?.error || outcome.error.kind === 'storage') {
      eraseEverything();
    }
  };

  return (
    <QuestionDialog
      isOpen
      title={t('more.erase.question')}
      text={t('more.erase.text')}
      confirm={{
        look: 'destructive',
        title: t('more.erase.confirm'),
        isBusy: isLoading,
        onPress: erase,
      }}
      onCancel={() => !isLoading && onCancel()}
    >
      <Banner title={t('more.erase.store')} text={t('more.erase.storeText')} />
      {isActive && (
        <SwitchRow
          title={t('more.erase.address')}
          text={subscription.email}
          value={erasesAddress}
          onValueChange={setErasesAddress}
        />
      )}
      {isError && erasesAddress && (
        <Banner
          tone="bad"
          icon="alert-circle-outline"
          title={t('more.erase.addressFailed')}
        />
      )}
    </QuestionDialog>
  );
};

const EraseRow = () => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-outline"
        color={colors.bad}
        title={t('more.erase.row')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <EraseQuestion onCancel={() => setIsAsking(false)} />}
    </>
  );
};

export default EraseRow;

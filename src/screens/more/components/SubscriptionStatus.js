import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../api/backend';
import {
  checkSubscription,
  resendConfirmation,
  unsubscribe,
} from '../../../api/newsletter';
import ActionButton from '../../../components/ActionButton';
import { showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { describeProblem } from '../newsletterProblem';

// A mail's link may be followed on another device while this screen is open.
const CHECK_EVERY_MS = 5000;

const SubscriptionStatus = ({ subscription: { email, status, token } }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [resend, resending] = resendConfirmation.useMutation();
  const [leave, leaving] = unsubscribe.useMutation();
  const { error } = checkSubscription.useQuery(
    { token },
    {
      skip: !useIsFocused(),
      pollingInterval: CHECK_EVERY_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );

  const attempt = (call, onDone) =>
    call({ token })
      .unwrap()
      .then(onDone, problem =>
        showToast(describeProblem(t, problem), { isError: true }),
      );

  return (
    <>
      <Typography aria-live="polite">
        {t(`more.newsletter.${status}.text`, { email })}
      </Typography>
      {(error || !isOnline) && (
        <Typography kind="detail">{t('more.newsletter.unchecked')}</Typography>
      )}
      {status === 'pending' && (
        <ActionButton
          look="outlined"
          title={t('more.newsletter.resend')}
          disabled={!isOnline}
          isBusy={resending.isLoading}
          onPress={() =>
            attempt(resend, () => showToast(t('more.newsletter.resent')))
          }
        />
      )}
      <ActionButton
        look={status === 'pending' ? 'plain' : 'outlined'}
        title={t(`more.newsletter.${status}.leave`)}
        disabled={!isOnline}
        isBusy={leaving.isLoading}
        onPress={() => attempt(leave)}
      />
    </>
  );
};

export default SubscriptionStatus;

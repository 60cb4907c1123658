import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../api/backend';
import { showToast } from '../../../components/ToastHost';
import {
  checkEntitlement,
  restoreSubscription,
  subscribe,
} from '../../../redux/slices/entitlementSlice';

const THUNKS = {
  subscribe,
  restore: restoreSubscription,
  check: checkEntitlement,
};

/** `run` takes `subscribe`, `restore` or `check`, and says how it went. `running` is the one under way. */
export const useBillingActions = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [running, setRunning] = useState(null);

  const run = async action => {
    setRunning(action);
    const { isActive, obstacle } = await dispatch(THUNKS[action]());
    setRunning(null);
    if (obstacle !== 'cancelled') {
      showToast(
        obstacle
          ? t(`subscription.obstacle.${obstacle}.title`)
          : t(isActive ? 'subscription.isActive' : 'subscription.notFound'),
      );
    }
  };

  return { run, running, isOnline, isBlocked: !isOnline || running !== null };
};

import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground, selectIsOnline } from '../../api/backend';
import { interruptAnalyses } from '../../redux/slices/analysisSlice';
import { checkEntitlement } from '../../redux/slices/entitlementSlice';
import { tidyLabFiles } from '../../redux/slices/labReportsSlice';
import { useServices } from '../../services/context';
import { useEntitlement } from './subscription/useEntitlement';

/** Follows the subscription, which finishes any purchase left half done, and tidies the pages at launch. */
const LabKeeper = () => {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const { entitlement, isActive } = useEntitlement();
  const isRenewalDue = Boolean(entitlement?.active) && !isActive;

  useEffect(() => {
    if (isOnline && isInForeground) {
      dispatch(checkEntitlement());
    }
  }, [dispatch, isOnline, isInForeground, isRenewalDue]);

  useEffect(
    () => billing.watch(() => dispatch(checkEntitlement())),
    [billing, dispatch],
  );

  useEffect(() => {
    dispatch(tidyLabFiles());
    return interruptAnalyses;
  }, [dispatch]);

  return null;
};

export default LabKeeper;

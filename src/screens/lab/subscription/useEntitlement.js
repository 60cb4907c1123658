import { isEntitled } from '@neven/domain/records/entitlement';
import { useSelector } from 'react-redux';
import { useCollection } from '../../../hooks/useCollection';
import { useNow } from '../../../hooks/useNow';
import { selectEntitlement } from '../../../redux/slices/entitlementSlice';
import { entitlements } from '../../../storage/collections/lab';

export const useEntitlement = () => {
  const { status, retry } = useCollection(entitlements);
  const entitlement = useSelector(selectEntitlement);
  return {
    status,
    retry,
    entitlement,
    isActive: isEntitled(entitlement, useNow()),
  };
};

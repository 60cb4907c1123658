import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sliceOf } from '../redux/collectionSlice';

/** A stored collection, read on first use. The status is `unread`, `ready` or `failed`. */
export const useCollection = collection => {
  const slice = sliceOf(collection);
  const dispatch = useDispatch();
  const status = useSelector(slice.selectStatus);
  const retry = useCallback(() => dispatch(slice.load()), [dispatch, slice]);

  useEffect(() => {
    if (status === 'unread') {
      retry();
    }
  }, [status, retry]);

  return {
    status,
    records: useSelector(slice.selectAll),
    damagedCount: useSelector(slice.selectDamagedCount),
    retry,
  };
};

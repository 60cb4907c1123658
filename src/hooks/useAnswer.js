import { useSelector } from 'react-redux';
import { selectIsOnline } from '../api/backend';

export const toAnswer = (
  { currentData, error, isFetching, refetch },
  isOnline,
) => {
  const isOutdated =
    currentData && (currentData.isFromCache || !isOnline || Boolean(error));
  return {
    value: currentData?.value,
    offlineSince: isOutdated ? currentData.savedAt : null,
    problem: currentData || isFetching ? null : (error ?? null),
    isFetching,
    retry: refetch,
  };
};

/**
 * A `cachedQuery` endpoint's answer for exactly this argument, so a slow answer to an
 * earlier one is never shown. `offlineSince` is the time of a value that can't be refreshed.
 */
export const useAnswer = (endpoint, argument, options) =>
  toAnswer(endpoint.useQuery(argument, options), useSelector(selectIsOnline));

import { useSelector } from 'react-redux';
import { selectIsOnline } from '../api/backend';

export const toAnswer = (
  { currentData, error, isFetching, refetch },
  isOnline,
) => {
  // A query fails only when its last answer may not stand in.
  const data = error ? undefined : currentData;
  const isOutdated = data && (data.isFromCache || !isOnline);
  return {
    value: data?.value,
    offlineSince: isOutdated ? data.savedAt : null,
    problem: isFetching ? null : (error ?? null),
    isFetching,
    retry: refetch,
  };
};

/**
 * A `cachedQuery` endpoint's answer for exactly this argument, so a slow answer to an
 * earlier one is never shown. `offlineSince` is the time of a value that can't be refreshed.
 */
export const useAnswer = (endpoint, argument, options) => {
  const isOnline = useSelector(selectIsOnline);
  const { refetch, ...answer } = endpoint.useQuery(argument, {
    ...options,
    selectFromResult: query => {
      const told = toAnswer(query, isOnline);
      // A poll that brings nothing new must not draw the screen again.
      return options?.pollingInterval && told.value
        ? { ...told, isFetching: false }
        : told;
    },
  });
  return { ...answer, retry: refetch };
};

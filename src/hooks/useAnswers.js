import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../api/backend';
import { isNotFound } from '../api/http';
import { toAnswer } from './useAnswer';

const NOTHING = [];

const isGone = ({ error }) => isNotFound(error);

const valueOf = query => {
  if (query.error) {
    return isGone(query) ? NOTHING : undefined;
  }
  return query.data?.value;
};

/**
 * `useAnswer` for any number of ids, at an endpoint that gives lists. `values` is in their order, and
 * changes only when a value does. What has left the catalogue has an empty list, and no answer.
 */
export const useAnswers = (endpoint, ids) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const key = JSON.stringify(ids);
  const selectors = useMemo(
    () => JSON.parse(key).map(id => endpoint.select(id)),
    [endpoint, key],
  );

  useEffect(() => {
    const started = JSON.parse(key).map(id => dispatch(endpoint.initiate(id)));
    return () => started.forEach(query => query.unsubscribe());
  }, [dispatch, endpoint, key]);

  const selectQueries = state => selectors.map(select => select(state));
  const values = useSelector(
    state => selectQueries(state).map(valueOf),
    shallowEqual,
  );
  const answers = useSelector(selectQueries, shallowEqual)
    .filter(query => !isGone(query))
    .map(({ data, error, isLoading, originalArgs }) =>
      toAnswer(
        {
          currentData: data,
          error,
          isFetching: isLoading,
          refetch: () =>
            dispatch(
              endpoint.initiate(originalArgs, {
                subscribe: false,
                forceRefetch: true,
              }),
            ),
        },
        isOnline,
      ),
    );
  return { values, answers };
};

import { createSelector } from '@reduxjs/toolkit';
import { recentSearches } from '../../storage/collections/basics';
import { sliceOf } from '../collectionSlice';

const MOST_KEPT = 20;
const slice = sliceOf(recentSearches);

const selectNewestFirst = createSelector(slice.selectAll, searches =>
  [...searches].reverse().sort((a, b) => Date.parse(b.at) - Date.parse(a.at)),
);

export const selectRecentSearches = createSelector(
  selectNewestFirst,
  searches => searches.slice(0, MOST_KEPT),
);

export const rememberSearch = term => async (dispatch, getState) => {
  await dispatch(slice.load());
  await dispatch(
    slice.save({ id: term.toLowerCase(), term, at: new Date().toISOString() }),
  );
  await dispatch(
    slice.remove(
      ...selectNewestFirst(getState())
        .slice(MOST_KEPT)
        .map(({ id }) => id),
    ),
  );
};

export const forgetSearches = () => (dispatch, getState) =>
  dispatch(slice.remove(...slice.selectIds(getState())));

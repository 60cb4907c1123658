import {
  afterCheck,
  bringsNews,
  sightingOf,
} from '@neven/domain/basket/watches';
import { watches } from '../../storage/collections/lists';
import { sliceOf } from '../collectionSlice';

const slice = sliceOf(watches);

const save = (watch, checkedAt) =>
  slice.save({ ...watch, updatedAt: new Date(checkedAt).toISOString() });

/** Starts from the located `offers` that the user is looking at. */
export const startWatch = ({ product, pack, town, offers }, checkedAt) => {
  const seen = sightingOf(offers, town);
  return save(
    { id: pack.id, product, pack, town, seen, latest: seen },
    checkedAt,
  );
};

export const stopWatch = id => slice.changing(slice.remove(id));

/** Marks what the user was shown, though a check may have found more since. */
export const markSeen = ({ id, latest }) =>
  slice.changing((dispatch, getState) => {
    const watch = slice.selectById(getState(), id);
    return watch && dispatch(slice.save({ ...watch, seen: latest }));
  });

/** Notes a pack's located offers. Resolves to its watch if they bring news. */
export const checkWatch = (id, offers) =>
  slice.changing(async (dispatch, getState) => {
    const before = slice.selectById(getState(), id);
    if (!before) {
      return null;
    }
    const [after] = await dispatch(
      save(afterCheck(before, sightingOf(offers, before.town)), Date.now()),
    );
    return bringsNews(before, after) ? after : null;
  });

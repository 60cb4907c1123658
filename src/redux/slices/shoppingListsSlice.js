import { stopsOf } from '@neven/domain/basket/solve';
import { NEARBY_METRES } from '@neven/domain/offers';
import { createSelector } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid/non-secure';
import { comparisons, shoppingLists } from '../../storage/collections/lists';
import { sliceOf } from '../collectionSlice';
import { saveSetting, selectSetting } from './settingsSlice';

const slice = sliceOf(shoppingLists);

export const selectLists = createSelector(slice.selectAll, lists =>
  [...lists].sort((a, b) => a.name.localeCompare(b.name)),
);

/** The list last opened or added to. */
export const selectCurrentList = state =>
  slice.selectById(state, selectSetting(state, 'currentListId')) ??
  selectLists(state)[0];

// A choice that can't be remembered is not worth a message.
export const chooseList = id => dispatch =>
  dispatch(saveSetting('currentListId', id)).catch(() => {});

const save = list =>
  slice.save({ ...list, updatedAt: new Date().toISOString() });

/** Resolves to the new list, which looks where the current one does. */
export const createList =
  (name, items = []) =>
  async (dispatch, getState) => {
    const area = selectCurrentList(getState())?.area ?? {
      metres: NEARBY_METRES,
    };
    const [list] = await dispatch(save({ id: nanoid(), name, area, items }));
    await dispatch(chooseList(list.id));
    return list;
  };

/** `change` gives the fields to replace, from the list as it then is. */
export const changeList = (id, change) =>
  slice.changing((dispatch, getState) => {
    const list = slice.selectById(getState(), id);
    return list && dispatch(save({ ...list, ...change(list) }));
  });

export const changeItems = (id, change) =>
  changeList(id, ({ items }) => ({ items: change(items) }));

export const deleteList = id =>
  slice.changing(async dispatch => {
    await dispatch(sliceOf(comparisons).remove(id));
    await dispatch(slice.remove(id));
  });

/** Keeps the pharmacies that a solution shows, and their offers, for when there is no connection. */
export const keepComparison = (id, items, solution, savedAt) => {
  const pharmacies = [
    ...new Set(stopsOf(solution).map(({ pharmacy }) => pharmacy)),
  ];
  const shops = pharmacies.map(pharmacy => solution.shopsById.get(pharmacy.id));
  return sliceOf(comparisons).save({
    id,
    savedAt,
    pharmacies,
    offersByPack: Object.fromEntries(
      items.map(({ pack }, at) => [
        pack.id,
        shops.map(({ offers }) => offers[at]).filter(Boolean),
      ]),
    ),
  });
};

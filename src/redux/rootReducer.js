import { combineSlices, createAction } from '@reduxjs/toolkit';
import { backend } from '../api/backend';
import { collectionReducers } from './collectionSlice';

/** Other slices join with `createSlice(...).injectInto(allSlices)`. */
export const allSlices = combineSlices(backend, collectionReducers);

const erased = createAction('storage/erased');

export const rootReducer = (state, action) =>
  allSlices(
    erased.match(action)
      ? { [backend.reducerPath]: state[backend.reducerPath] }
      : state,
    action,
  );

/** Removes every record and cached answer from the phone, and starts the state afresh. */
export const eraseStorage =
  () =>
  async (dispatch, getState, { storage }) => {
    await storage.eraseAll();
    dispatch(erased());
    dispatch(backend.util.resetApiState());
  };

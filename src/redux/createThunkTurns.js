import { weakMapMemoize } from '@reduxjs/toolkit';
import { createTurns } from '../utils/createTurns';

/** Gives a wrapper. In each store, the thunks that it wraps run one at a time, in the order dispatched. */
export const createThunkTurns = () => {
  const turnsOf = weakMapMemoize(() => createTurns());
  return thunk => (dispatch, getState, services) =>
    turnsOf(services)(thunk)(dispatch, getState, services);
};

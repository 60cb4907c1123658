import {
  createAction,
  createEntityAdapter,
  createSlice,
} from '@reduxjs/toolkit';
import { COLLECTIONS } from '../storage/collections';
import { createThunkTurns } from './createThunkTurns';

/** `[collectionName, record]` pairs that have reached the phone's storage. */
export const recordsSaved = createAction('storage/saved');

/** Saves `[collection, record]` pairs, all or none. Rejects if that fails, and the state stays as it was. */
export const saveTogether =
  pairs =>
  async (dispatch, getState, { storage }) => {
    const records = await storage.saveRecords(pairs);
    dispatch(
      recordsSaved(records.map((record, at) => [pairs[at][0].name, record])),
    );
    return records;
  };

const createCollectionSlice = collection => {
  const { name } = collection;
  const adapter = createEntityAdapter();
  const { reducer, actions } = createSlice({
    name,
    initialState: adapter.getInitialState({
      status: 'unread',
      damagedCount: 0,
    }),
    reducers: {
      loaded: (state, { payload: { records, damagedCount } }) =>
        adapter.setAll(
          Object.assign(state, { status: 'ready', damagedCount }),
          records,
        ),
      failed: state => ({ ...state, status: 'failed' }),
      removed: adapter.removeMany,
    },
    extraReducers: builder =>
      builder.addCase(recordsSaved, (state, { payload }) =>
        adapter.setMany(
          state,
          payload
            .filter(([owner]) => owner === name)
            .map(([, record]) => record),
        ),
      ),
  });
  const selectors = adapter.getSelectors(state => state[name]);

  const inChangesTurn = createThunkTurns();
  // Whoever asks during a read waits for that one, and finds the collection ready.
  const read = createThunkTurns()(async (dispatch, getState, { storage }) => {
    if (getState()[name].status !== 'ready') {
      await storage.loadRecords(collection).then(
        loaded => dispatch(actions.loaded(loaded)),
        () => dispatch(actions.failed()),
      );
    }
    return getState()[name].status === 'ready';
  });

  return {
    reducer,
    actions,
    ...selectors,
    selectStatus: state => state[name].status,
    selectDamagedCount: state => state[name].damagedCount,

    /** Reads the collection unless that is done. Resolves to whether it is ready. */
    load: () => read,
    /**
     * Wraps a thunk that changes records. It runs after the changes asked for before it, and only
     * once the collection is read, so that it starts from what is stored. Rejects if that can't be.
     */
    changing: thunk =>
      inChangesTurn(async dispatch => {
        if (!(await dispatch(read))) {
          throw new Error(`${name} could not be read`);
        }
        return dispatch(thunk);
      }),
    save: (...records) =>
      saveTogether(records.map(record => [collection, record])),
    remove:
      (...ids) =>
      async (dispatch, getState, { storage }) => {
        await storage.removeRecords(collection, ids);
        dispatch(actions.removed(ids));
      },
  };
};

const slices = new Map(
  COLLECTIONS.map(collection => [
    collection,
    createCollectionSlice(collection),
  ]),
);

/** A collection's thunks (`load`, `save`, `remove`) and selectors. The state changes only after the storage has. */
export const sliceOf = collection => slices.get(collection);

export const collectionReducers = Object.fromEntries(
  [...slices].map(([{ name }, { reducer }]) => [name, reducer]),
);

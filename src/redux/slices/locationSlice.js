import { createSlice } from '@reduxjs/toolkit';
import { allSlices } from '../rootReducer';

// The position is never stored, and never sent.
const slice = createSlice({
  name: 'location',
  initialState: { status: 'unknown', position: null, isLocating: false },
  reducers: {
    started: state => ({ ...state, isLocating: true }),
    settled: (state, { payload }) => ({ ...payload, isLocating: false }),
  },
}).injectInto(allSlices);

export const selectLocation = slice.selectSlice;
export const selectPosition = state => selectLocation(state).position;

export const locate =
  ({ mayAsk }) =>
  async (dispatch, getState, { location }) => {
    dispatch(slice.actions.started());
    return dispatch(slice.actions.settled(await location.locate({ mayAsk })))
      .payload;
  };

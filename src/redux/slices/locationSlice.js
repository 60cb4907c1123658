import { isInBulgaria } from '@neven/domain/country';
import { createSlice, nanoid } from '@reduxjs/toolkit';
import { allSlices } from '../rootReducer';

// The position is never stored, and never sent.
const slice = createSlice({
  name: 'location',
  initialState: { status: 'unknown', position: null, attempt: null },
  reducers: {
    started: (state, { payload: attempt }) => ({ ...state, attempt }),
    settled: (state, { payload: { attempt, result } }) =>
      attempt === state.attempt ? { ...result, attempt: null } : state,
  },
}).injectInto(allSlices);

export const selectPosition = state => slice.selectSlice(state).position;
export const selectIsLocating = state =>
  slice.selectSlice(state).attempt !== null;

/** The Location service's status, `abroad`, or `unknown` before the first answer. */
export const selectLocationStatus = state => slice.selectSlice(state).status;

// From abroad nothing is near, so screens behave as they do with no position.
const withinCountry = result =>
  result.position && !isInBulgaria(result.position)
    ? { status: 'abroad', position: null }
    : result;

/** Resolves to `{status, position}`. A silent try gives way to one under way, which may be showing the permission dialog. */
export const locate =
  ({ mayAsk }) =>
  async (dispatch, getState, { location }) => {
    if (!mayAsk && selectIsLocating(getState())) {
      return slice.selectSlice(getState());
    }
    const attempt = nanoid();
    dispatch(slice.actions.started(attempt));
    const result = withinCountry(await location.locate({ mayAsk }));
    dispatch(slice.actions.settled({ attempt, result }));
    return result;
  };

import { isEntitled } from '@neven/domain/records/entitlement';
import { createSlice } from '@reduxjs/toolkit';
import { entitlements } from '../../storage/collections/lab';
import { sliceOf } from '../collectionSlice';
import { allSlices } from '../rootReducer';

const ID = 'lab';
const stored = sliceOf(entitlements);

const { actions, selectors } = createSlice({
  name: 'billing',
  initialState: { obstacle: null },
  reducers: { answered: (state, { payload }) => ({ obstacle: payload }) },
  selectors: { selectBillingObstacle: state => state.obstacle },
}).injectInto(allSlices);

export const { selectBillingObstacle } = selectors;
export const selectEntitlement = state => stored.selectById(state, ID);

/** Only an answer from the server replaces the stored entitlement. Resolves to `{isActive, obstacle}`. */
const askBilling =
  method =>
  () =>
  async (dispatch, getState, { billing }) => {
    let obstacle = null;
    try {
      await dispatch(stored.load());
      const answer = await billing[method](selectEntitlement(getState()));
      if (answer) {
        await dispatch(stored.save({ ...answer, id: ID }));
      }
    } catch (error) {
      obstacle = error.kind ?? 'unconfirmed';
    }
    dispatch(actions.answered(obstacle));
    return {
      isActive: isEntitled(selectEntitlement(getState()), Date.now()),
      obstacle,
    };
  };

export const checkEntitlement = askBilling('getEntitlement');
export const subscribe = askBilling('purchase');
export const restoreSubscription = askBilling('restore');

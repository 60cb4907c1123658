import { combineSlices } from '@reduxjs/toolkit';
import { backend } from '../api/backend';
import { collectionReducers } from './collectionSlice';

/** Other slices join with `createSlice(...).injectInto(allSlices)`. */
export const allSlices = combineSlices(backend, collectionReducers);

import { settings } from '../../storage/collections/basics';
import { sliceOf } from '../collectionSlice';

const slice = sliceOf(settings);

export const selectSetting = (state, name) =>
  slice.selectById(state, name)?.value;

export const saveSetting = (name, value) => slice.save({ id: name, value });

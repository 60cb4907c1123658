import { COLLECTIONS } from '../../storage/collections';
import { members } from '../../storage/collections/household';
import { sliceOf } from '../collectionSlice';

const mayHaveRecords = id => async (dispatch, getState) => {
  const slices = COLLECTIONS.map(sliceOf);
  const areRead = await Promise.all(
    slices.map(slice => dispatch(slice.load())),
  );
  return (
    areRead.includes(false) ||
    slices.some(
      slice =>
        slice.selectDamagedCount(getState()) > 0 ||
        slice.selectAll(getState()).some(({ memberId }) => memberId === id),
    )
  );
};

/** Someone with records is archived, so that these are neither lost nor taken for another's. */
export const removeMember = member => async dispatch =>
  dispatch(
    (await dispatch(mayHaveRecords(member.id)))
      ? sliceOf(members).save({
          ...member,
          isRemoved: true,
          updatedAt: new Date().toISOString(),
        })
      : sliceOf(members).remove(member.id),
  );

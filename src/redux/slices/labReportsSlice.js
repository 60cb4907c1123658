import { labReports } from '../../storage/collections/lab';
import { sliceOf } from '../collectionSlice';

const stored = sliceOf(labReports);

export const AS_DRAFT = { status: 'draft', error: null, errorPage: null };

/**
 * Saves the fields that `change(report)` gives, and removes the files that the report no longer has.
 * One left with no files is deleted. A report that doesn't exist starts from `blank`, or else stays so.
 */
export const changeReport = (id, change, blank) =>
  stored.changing(async (dispatch, getState, { labFiles }) => {
    const before = stored.selectById(getState(), id) ?? blank;
    if (!before) {
      return;
    }
    const after = {
      ...before,
      ...change(before),
      updatedAt: new Date().toISOString(),
    };
    await dispatch(
      after.files.length > 0 ? stored.save(after) : stored.remove(id),
    );
    // A file that stays now goes at the next launch.
    await labFiles
      .remove(before.files.filter(name => !after.files.includes(name)))
      .catch(() => {});
  });

const changeDraft = ({ id, memberId }, change) =>
  changeReport(id, report => ({ ...change(report), ...AS_DRAFT }), {
    id,
    memberId,
    testDate: null,
    files: [],
    markers: [],
    createdAt: new Date().toISOString(),
  });

const changePhotos = (draft, change) =>
  changeDraft(draft, report => {
    const files = change(report.files);
    return { source: 'photo', files, pageCount: files.length };
  });

export const addPhoto = (draft, name) =>
  changePhotos(draft, files => [...files, name]);

export const replacePhoto = (draft, old, name) =>
  changePhotos(draft, files => files.map(file => (file === old ? name : file)));

export const removePhoto = (draft, name) =>
  changePhotos(draft, files => files.filter(file => file !== name));

export const movePhoto = (draft, name, position) =>
  changePhotos(draft, files => {
    const others = files.filter(file => file !== name);
    return [...others.slice(0, position), name, ...others.slice(position)];
  });

export const setPdf = (draft, name, pageCount) =>
  changeDraft(draft, () => ({ source: 'pdf', files: [name], pageCount }));

export const saveMarker = marker =>
  changeReport(marker.reportId, ({ markers }) => ({
    markers: markers.some(({ id }) => id === marker.id)
      ? markers.map(other => (other.id === marker.id ? marker : other))
      : [...markers, marker],
  }));

export const removeMarker = marker =>
  changeReport(marker.reportId, ({ markers }) => ({
    markers: markers.filter(({ id }) => id !== marker.id),
  }));

export const deleteReport =
  id =>
  async (dispatch, getState, { doctorSheets }) => {
    await dispatch(changeReport(id, () => ({ files: [] })));
    await doctorSheets.erase().catch(() => {});
  };

/** Removes the last sheet, and the files of work that was cut short. A report that can't be read keeps its pages. */
export const tidyLabFiles =
  () =>
  async (dispatch, getState, { labFiles, doctorSheets }) => {
    const isRead = await dispatch(stored.load());
    if (isRead && stored.selectDamagedCount(getState()) === 0) {
      await Promise.allSettled([
        labFiles.keepOnly(
          stored.selectAll(getState()).flatMap(({ files }) => files),
        ),
        doctorSheets.erase(),
      ]);
    }
  };

import { ANALYSIS_TIMEOUT_MS } from '@neven/domain/lab/limits';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid/non-secure';
import { requestAnalysis } from '../../api/lab';
import { labReports } from '../../storage/collections/lab';
import { sliceOf } from '../collectionSlice';
import { allSlices } from '../rootReducer';
import { checkEntitlement, selectEntitlement } from './entitlementSlice';
import { AS_DRAFT, changeReport } from './labReportsSlice';

const { actions, selectors } = createSlice({
  name: 'analyses',
  initialState: { statuses: {}, sentShares: {} },
  reducers: {
    progressed: (state, { payload: { id, share } }) => {
      state.statuses[id] = share < 1 ? 'uploading' : 'processing';
      state.sentShares[id] = share;
    },
    ended: (state, { payload: id }) => {
      delete state.statuses[id];
      delete state.sentShares[id];
    },
  },
  selectors: {
    selectStatuses: state => state.statuses,
    selectSentShare: (state, id) => state.sentShares[id] ?? 0,
  },
}).injectInto(allSlices);

export const { selectSentShare } = selectors;

export const isUnderWay = ({ status }) =>
  status === 'uploading' || status === 'processing';

const failure = (error, errorPage = null) => ({
  status: 'failed',
  error,
  errorPage,
});

/** The reports as they stand. One that is stored as under way, with nothing working on it, was cut short. */
export const selectReports = createSelector(
  [sliceOf(labReports).selectAll, selectors.selectStatuses],
  (reports, statuses) =>
    reports.map(report => {
      if (!isUnderWay(report)) {
        return report;
      }
      const status = statuses[report.id];
      return { ...report, ...(status ? { status } : failure('interrupted')) };
    }),
);

/** Resolves to the report's new fields. */
const send =
  ({ id, files }, language, signal) =>
  async (dispatch, getState, services) => {
    const { isActive, obstacle } = await dispatch(checkEntitlement());
    if (signal.aborted) {
      return AS_DRAFT;
    }
    if (!isActive) {
      return failure(obstacle ? 'pass_required' : 'lapsed');
    }
    const { analysis, error, errorPage } = await requestAnalysis(services, {
      names: files,
      language,
      pass: selectEntitlement(getState()).pass,
      signal,
      onProgress: share =>
        signal.aborted || dispatch(actions.progressed({ id, share })),
    });
    if (!analysis) {
      return failure(error, errorPage);
    }
    return {
      status: 'done',
      testDate: analysis.testDate,
      markers: analysis.markers.map(marker => ({
        ...marker,
        id: nanoid(),
        reportId: id,
        editedByUser: false,
      })),
    };
  };

// For each report under way, the function that ends its analysis with the fields given.
const stoppers = new Map();

export const cancelAnalysis = id => stoppers.get(id)?.(AS_DRAFT);

/** Stops every upload and writes nothing more, as if the app had been closed. */
export const interruptAnalyses = () => stoppers.forEach(stop => stop(null));

/** Takes a report to `done` or `failed`, or back to `draft` if cancelled. Rejects only if that can't be saved. */
export const analyseReport = (report, language) => async dispatch => {
  const { id } = report;
  if (stoppers.has(id)) {
    return;
  }
  const stopped = new Promise(resolve => stoppers.set(id, resolve));
  const timer = setTimeout(
    stoppers.get(id),
    ANALYSIS_TIMEOUT_MS,
    failure('timeout'),
  );
  const upload = new AbortController();
  try {
    dispatch(actions.progressed({ id, share: 0 }));
    await dispatch(
      changeReport(id, () => ({ ...AS_DRAFT, status: 'uploading' })),
    );
    const fields = await Promise.race([
      stopped,
      dispatch(send(report, language, upload.signal)),
    ]).finally(() => upload.abort());
    if (fields) {
      await dispatch(changeReport(id, () => fields));
    }
  } finally {
    clearTimeout(timer);
    stoppers.delete(id);
    dispatch(actions.ended(id));
  }
};

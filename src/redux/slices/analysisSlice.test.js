import { TRIAL } from '../../../test/app/memoryBilling';
import { createMemoryLab } from '../../../test/app/memoryLab';
import { createMemoryStore } from '../../../test/app/memoryStore';
import { markerWith } from '../../../test/support/labReports';
import { openSession } from '../../session/openSession';
import {
  analyseReport,
  cancelAnalysis,
  selectReports,
  selectSentShare,
} from './analysisSlice';
import {
  addPhoto,
  deleteReport,
  replacePhoto,
  tidyLabFiles,
} from './labReportsSlice';

const DRAFT = { id: 'report', memberId: null };
const ANALYSIS = { testDate: '2026-05-31', markers: [markerWith({})] };

jest.useFakeTimers();

const launch = async services => {
  const { store, erase } = openSession(services);
  await store.dispatch(tidyLabFiles());
  return {
    ...store,
    ...services,
    services,
    erase,
    report: () => selectReports(store.getState())[0],
  };
};

const withDraft = async () => {
  const app = await launch({
    apiUrl: 'api',
    keyValueStore: createMemoryStore(),
    ...createMemoryLab(TRIAL),
  });
  await app.dispatch(addPhoto(DRAFT, await app.labFiles.keepPhoto()));
  return app;
};

const startAnalysis = async app => {
  const finished = app.dispatch(analyseReport(app.report(), 'bg'));
  await jest.advanceTimersByTimeAsync(0);
  return { finished, upload: app.labFiles.uploads.at(-1) };
};

test('a report is sent once, with the pass, and goes through each stage', async () => {
  const app = await withDraft();
  const { finished, upload } = await startAnalysis(app);
  await startAnalysis(app);
  expect(app.labFiles.uploads).toMatchObject([
    { headers: { Authorization: 'Bearer a-pass' } },
  ]);

  upload.onProgress(0.4);
  expect([
    app.report().status,
    selectSentShare(app.getState(), DRAFT.id),
  ]).toEqual(['uploading', 0.4]);
  upload.onProgress(1);
  expect(app.report().status).toBe('processing');
  upload.answer(200, ANALYSIS);
  await finished;
  expect(app.report()).toMatchObject({
    status: 'done',
    testDate: '2026-05-31',
    markers: [{ value: 135 }],
  });
});

test.each([
  ['timeout', null, () => jest.advanceTimersByTime(90000)],
  ['unreachable', null, upload => upload.fail(new Error())],
  [
    'malformed',
    null,
    upload => upload.answer(200, { markers: [{ value: 'x' }] }),
  ],
  [
    'page_unreadable',
    1,
    upload =>
      upload.answer(422, { code: 'page_unreadable', message: '', page: 1 }),
  ],
])(
  '%s leaves a failed report with its pages',
  async (error, errorPage, spoil) => {
    const app = await withDraft();
    const { finished, upload } = await startAnalysis(app);
    spoil(upload);
    await finished;
    expect(app.report()).toMatchObject({
      status: 'failed',
      error,
      errorPage,
      files: [...app.labFiles.names],
    });
    expect(upload.signal.aborted).toBe(true);
  },
);

test('a killed app finds the report failed, and cancelling makes it a draft again', async () => {
  const app = await withDraft();
  const { finished, upload } = await startAnalysis(app);
  expect((await launch(app.services)).report()).toMatchObject({
    status: 'failed',
    error: 'interrupted',
  });
  expect(app.labFiles.names.size).toBe(1);

  cancelAnalysis(DRAFT.id);
  await finished;
  expect([app.report().status, upload.signal.aborted]).toEqual(['draft', true]);
});

test("a result that can't be saved is reported, and can be retried", async () => {
  const app = await withDraft();
  const { finished, upload } = await startAnalysis(app);
  app.keyValueStore.failsWrites = true;
  upload.answer(200, ANALYSIS);
  await expect(finished).rejects.toThrow();
  expect(app.report().status).toBe('failed');
});

test('an outage falls back on the last pass, and a lapse sends nothing', async () => {
  const app = await withDraft();
  for (const obstacle of [null, 'unconfirmed']) {
    app.billing.obstacle = obstacle;
    const { finished } = await startAnalysis(app);
    cancelAnalysis(DRAFT.id);
    await finished;
  }
  Object.assign(app.billing, {
    obstacle: null,
    entitlement: { ...TRIAL, active: false, pass: null },
  });
  await (
    await startAnalysis(app)
  ).finished;
  expect(app.labFiles.uploads).toHaveLength(2);
  expect(app.report().error).toBe('lapsed');
});

test('an answer that comes after everything was deleted writes nothing back', async () => {
  const app = await withDraft();
  const { finished, upload } = await startAnalysis(app);
  await Promise.all([app.erase(), jest.advanceTimersByTimeAsync(20000)]);
  upload.answer(200, ANALYSIS);
  await expect(finished).rejects.toThrow();
  expect([app.keyValueStore.values.size, app.labFiles.names.size]).toEqual([
    0, 0,
  ]);
});

test('files go with their page or report, and strays go at launch unless a report is unreadable', async () => {
  const app = await withDraft();
  const { names, keepPhoto } = app.labFiles;
  const retaken = await keepPhoto();
  await app.dispatch(replacePhoto(DRAFT, app.report().files[0], retaken));
  expect([...names]).toEqual([retaken]);

  await keepPhoto();
  app.keyValueStore.values.set('record:labReports:damaged', '{');
  await launch(app.services);
  expect(names.size).toBe(2);
  app.keyValueStore.values.delete('record:labReports:damaged');
  await launch(app.services);
  expect([...names]).toEqual([retaken]);

  await app.dispatch(deleteReport(DRAFT.id));
  expect([app.report(), names.size]).toEqual([undefined, 0]);
});

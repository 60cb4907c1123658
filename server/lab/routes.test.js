import assert from 'node:assert/strict';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { MOST_FILE_BYTES } from '@neven/domain/lab/limits';
import { analysisSchema } from '@neven/domain/records/analysis';
import sharp from 'sharp';
import { reportPdf } from '../../test/lab/reportPdf.js';
import { eventually } from '../../test/support/eventually.js';
import { PASS_ENV, passHeaders } from '../../test/support/pass.js';
import { createHttpServer } from '../http/createHttpServer.js';
import { labRoutes } from './routes.js';

const rows = [
  { name: 'Хемоглобин', value: '119', unit: 'g/l', range: '120 - 160' },
  { name: 'CRP', value: '<0,60', unit: 'mg/l', range: 'до 5,0' },
];

const LOCKED_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
4 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${'1'.repeat(64)}>/U<${'2'.repeat(64)}>>> endobj
trailer <</Root 1 0 R/Encrypt 4 0 R/ID[<33><33>]>>
%%EOF`;

const blankPng = side =>
  sharp(new Uint8Array(side * side), {
    raw: { width: side, height: side, channels: 1 },
  })
    .toColourspace('b-w')
    .png()
    .toBuffer();

const logged = [];
const env = { ...PASS_ENV, LAB_MOST_REPORTS: '1' };
const app = await createHttpServer({
  env,
  logStream: { write: line => logged.push(line) },
});
await app.register(labRoutes, { env, clock: Date });
const url = `${await app.listen({ port: 0, host: '127.0.0.1' })}/lab/analyse`;
const headers = await passHeaders();
after(() => {
  app.server.closeAllConnections();
  return app.close();
});

const send = (files, query = '') => {
  const body = new FormData();
  files.forEach(file => body.append('pages', new Blob([file]), 'page'));
  return fetch(url + query, { method: 'POST', headers, body });
};

test('a text PDF is answered with its date and markers, and nothing of it is logged', async () => {
  const text = await (
    await send([await reportPdf({ rows })], '?lang=en')
  ).text();
  const { testDate, markers } = analysisSchema.parse(JSON.parse(text));
  assert.equal(testDate, '2026-05-31');
  assert.deepEqual(
    markers.map(({ name, flag }) => [name, flag]),
    [
      ['Haemoglobin', 'low'],
      ['C-reactive protein (CRP)', 'normal'],
    ],
  );
  const { name, explanation, ...crp } = markers[1];
  assert.match(explanation, /^A protein/);
  assert.deepEqual(crp, {
    code: 'crp',
    value: 0.6,
    valueText: null,
    comparator: '<',
    unit: 'mg/L',
    refLow: null,
    refHigh: 5,
    refText: null,
    decimals: { value: 2, refLow: 0, refHigh: 1 },
    flag: 'normal',
    needsCheck: false,
    page: 1,
  });
  assert.doesNotMatch(text, /Пациентка/);
  assert.doesNotMatch(logged.join(), /Пациентка|aemoglobin|Хемоглобин/);
});

test('a caller without a pass is turned away', async () => {
  assert.equal((await fetch(url, { method: 'POST' })).status, 401);
});

test('each bad upload gets its own refusal', async () => {
  const [pdf, png] = [await reportPdf({ rows }), await blankPng(8)];
  for (const [files, status, code, page] of [
    [[], 400, 'no_pages'],
    [[pdf, png], 400, 'mixed_files'],
    [[await reportPdf({ rows, pages: 6 })], 413, 'too_many_pages'],
    [Array(6).fill(png), 413, 'too_many_pages'],
    [[Buffer.concat([pdf], MOST_FILE_BYTES + 1)], 413, 'file_too_large', 1],
    [[png, await blankPng(7300)], 413, 'image_too_large', 2],
    [[png, 'Хемоглобин 135'], 415, 'unsupported_type', 2],
    [[''], 415, 'unsupported_type', 1],
    [[LOCKED_PDF], 422, 'pdf_locked'],
    [[pdf.subarray(0, 300)], 422, 'pdf_broken'],
    [[Buffer.from('ffd8ffe000104a46', 'hex')], 422, 'image_broken', 1],
    [[await reportPdf({ rows: [] })], 422, 'not_a_report', 1],
  ]) {
    const response = await send(files);
    const body = await response.json();
    assert.deepEqual(
      [response.status, body.code, body.page],
      [status, code, page],
    );
  }
});

test('a body that is not multipart, or stops short, is a bad request', async () => {
  for (const [type, body] of [
    ['application/json', '{}'],
    ['multipart/form-data', 'x'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="pages"; filename="a"\r\n\r\n%PDF',
    ],
  ]) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': type },
      body,
    });
    assert.equal(response.status, 400, type);
  }
});

test('a full queue answers 503, and has room again when a caller leaves', async () => {
  const holder = request(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'multipart/form-data; boundary=b' },
  }).on('error', () => {});
  holder.write('--b\r\n');
  // JSON is refused without waiting, so asking never takes the place itself.
  const ask = () =>
    app.inject({ method: 'POST', url: '/lab/analyse', headers, body: {} });

  await eventually(async () => {
    const response = await ask();
    assert.deepEqual(
      [response.statusCode, response.headers['retry-after']],
      [503, '15'],
    );
  });
  holder.destroy();
  await eventually(async () => assert.equal((await ask()).statusCode, 400));
});

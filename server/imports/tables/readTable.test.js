import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { workbookFile } from '../../../dev/demo/tables.js';
import { holds } from '../../../test/support/property.js';
import { claimingSize } from '../../../test/support/zip.js';
import { fileOf } from './files.js';
import { readTable } from './readTable.js';

const COLUMNS = {
  shop: { label: 'Обект', heading: /^обект/ },
  name: { label: 'Име', heading: /^име/ },
  price: { heading: /^цена/, optional: true },
};
const HEADER = ['Обект', 'Име', 'Цена'];

const rowsOf = file => Readable.from(readTable(file, COLUMNS)).toArray();
const cellsOf = ({ fields }) => Object.values(fields);
const readLines = (...lines) =>
  rowsOf(fileOf('a.csv', [HEADER, ...lines].join('\n')));

const inPieces = (text, size) => ({
  open: async function () {
    const bytes = Buffer.from(text);
    return Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
      bytes.subarray(at * size, (at + 1) * size),
    );
  },
});

test('valid CSV gives its cells and lines, however it is written and cut', () => {
  const cell = fc.string({
    unit: fc.constantFrom(...'аб1 ",;|\t\n\\'),
    maxLength: 6,
  });
  return holds(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell, cell)),
      fc.record({
        delimiter: fc.constantFrom(...',;|\t'),
        record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
        quoted: fc.boolean(),
        bom: fc.boolean(),
        eof: fc.boolean(),
      }),
      fc.integer({ min: 1, max: 40 }),
      async (rows, options, size) => {
        const text = stringify([HEADER, ...rows], {
          ...options,
          quoted_match: '\n',
        });
        let next = 2;
        const expected = rows.flatMap(cells => {
          const line = next;
          next += cells.join('').split('\n').length;
          const trimmed = cells.map(each => each.trim());
          return trimmed.some(Boolean) ? [[line, null, ...trimmed]] : [];
        });
        assert.deepEqual(
          (await rowsOf(inPieces(text, size))).map(row => [
            row.line,
            row.fault,
            ...cellsOf(row),
          ]),
          expected,
        );
      },
    ),
  );
});

test('a broken line never costs the line after it', () =>
  holds(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'а "",,\0') }),
      async broken => {
        const last = (await readLines(broken, '"а","б","1"')).at(-1);
        assert.deepEqual([last.line, ...cellsOf(last)], [3, 'а', 'б', '1']);
      },
    ),
    500,
  ));

test("quotes are read as shops' software writes them", async () => {
  const rows = await readLines(
    '"Аптека "Липа"","А\\","1"',
    '"ул. "Рила", 5", "Б", "2,5"',
    '"Липа" ООД,В,3',
    'Липа,Г',
  );
  assert.deepEqual(rows.map(cellsOf), [
    ['Аптека "Липа"', 'А\\', '1'],
    ['ул. "Рила", 5', 'Б', '2,5'],
    ['"Липа" ООД', 'В', '3'],
    ['Липа', 'Г', ''],
  ]);
});

test('a shifted, binary or cut row has a fault', async () => {
  const rows = await readLines('а,б,2,50', 'а,\0,1', 'а,б,1,,', '"а","б","12');
  assert.deepEqual(
    rows.map(({ fault }) => fault),
    [
      'the row has 4 columns, the header 3',
      'the row holds binary data',
      null,
      'a quotation mark is never closed',
    ],
  );
});

test('a title, another order of columns and any usual encoding change nothing', async () => {
  const table = [
    ['Prices of the medicines in all of our pharmacies. '.repeat(9)],
    [],
    ['ЦЕНА', ' име ', 'Обект'],
    [2.5, 'Аналгин', 'Липа'],
  ];
  const text = table.map(row => row.join(';')).join('\r\n');
  for (const file of [
    fileOf('a.csv', iconv.encode(text, 'windows-1251')),
    fileOf('a.csv', iconv.encode(text, 'utf-16le', { addBOM: true })),
    await workbookFile('a.xlsx', table),
  ]) {
    assert.deepEqual(await rowsOf(file), [
      {
        line: 4,
        fault: null,
        fields: { shop: 'Липа', name: 'Аналгин', price: '2.5' },
      },
    ]);
  }
});

test('a file that is no such table is refused with the cause', async () => {
  const workbook = await buffer(
    await (await workbookFile('a', [HEADER])).open(),
  );
  for (const [content, message] of [
    ['', /empty/],
    ['Обект,Цена\nа,1', /No column is headed "Име"/],
    [`${HEADER}\n${'а'.repeat(20000)}`, /Line 2 is longer/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as XLSX or CSV/],
    [gzipSync(`${HEADER}`), /gzip/],
    [workbook.subarray(0, 300), /not a readable XLSX/],
    [claimingSize(workbook, 2 ** 30), /unpacks to over 128 MB/],
    [claimingSize(workbook, 1), /too many bytes/],
  ]) {
    await assert.rejects(rowsOf(fileOf('a', content)), { message });
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTownsDatabase,
  inSofia,
  osmFile,
  osmNode,
} from '../../../test/support/pharmacyFiles.js';
import {
  sharedPath,
  WITHOUT_SHARED,
} from '../../../test/support/sharedData.js';
import { loadPharmacies } from '../../pharmacies/loadPharmacies.js';
import { fileAt, fileOf } from '../tables/files.js';
import { importPharmacies } from './importPharmacies.js';
import { readHours } from './readHours.js';
import { readOsm } from './readOsm.js';

const tags = { amenity: 'pharmacy' };
const RING = [
  [23.3, 42.6],
  [23.302, 42.6],
  [23.302, 42.602],
  [23.3, 42.6],
];
const CORNERS = RING.map(([lon, lat], id) => ({ type: 'node', id, lat, lon }));

const positionsIn = async json =>
  (await readOsm(fileOf('export', `\uFEFF${JSON.stringify(json)}`))).map(
    ({ fields }) => `${fields.lat} ${fields.lng}`,
  );

test('an outline stands at its middle in every kind of export', async () => {
  const elements = [
    { type: 'way', id: 1, center: { lat: 42.601, lon: 23.301 } },
    { type: 'way', id: 2, geometry: CORNERS },
    { type: 'way', id: 3, nodes: [0, 1, 2, 3] },
    { type: 'relation', id: 1, members: [{ type: 'way', ref: 3 }] },
    { type: 'relation', id: 2, members: [{ type: 'way', geometry: CORNERS }] },
  ].map(element => ({ ...element, tags }));
  const features = [
    { type: 'Point', coordinates: [23.301, 42.601] },
    { type: 'Polygon', coordinates: [RING] },
    { type: 'MultiPolygon', coordinates: [[RING]] },
  ].map(geometry => ({ properties: tags, geometry }));

  assert.deepEqual(
    [
      ...(await positionsIn({ elements: [...elements, ...CORNERS, null] })),
      ...(await positionsIn({ features })),
    ],
    Array(8).fill('42.601 23.301'),
  );
});

test('takes the working pharmacies in Bulgaria, and names what it rejects', async t => {
  const { db } = await createTownsDatabase(t);
  const report = await importPharmacies(
    db,
    osmFile([
      osmNode(
        1,
        {
          name: 'Lipa',
          'name:bg': 'Липа\u0000',
          brand: 'Аптеки Липа',
          'addr:street': 'ул. Дунав',
          'addr:housenumber': '7',
          'contact:phone': '02 012 3456',
          opening_hours: '24/7',
        },
        { lat: 43.851, lng: 25.947 },
      ),
      osmNode(2, { opening_hours: 'sunrise-sunset', operator: 'ЕТ Бор' }),
      osmNode(3, { name: 'Giurgiu' }, { lat: 43.89, lng: 25.96 }),
      osmNode(4, { name: 'Pirot' }, { lat: 43.15, lng: 22.59 }),
      osmNode(5, { name: 'Edirne' }, { lat: 41.68, lng: 26.56 }),
      osmNode(6, { name: 'Orestiada' }, { lat: 41.5, lng: 26.53 }),
      osmNode(7, {}, { lat: 23.32, lng: 42.69 }),
      osmNode(8, {}, { lat: 1e9, lng: -1e9 }),
      { type: 'way', id: 9, nodes: [404], tags },
      osmNode(10, { amenity: 'cafe' }, inSofia(500)),
      osmNode(11, { disused: 'yes' }, inSofia(900)),
    ]),
  );

  assert.deepEqual(
    (await loadPharmacies(db)).map(each => [
      each.name,
      each.chain,
      each.city,
      each.address,
      each.phone,
      each.is24h,
    ]),
    [
      ['Липа', 'Аптеки Липа', 'Русе', 'ул. Дунав 7', '+35920123456', true],
      ['Аптека', null, 'София', '', null, false],
    ],
  );
  assert.deepEqual(
    report.rejected.map(({ cause }) =>
      /^(\S+?):? .*(outside|swapped|no position)/
        .exec(cause)
        .slice(1)
        .join(' '),
    ),
    [
      'node/3 outside',
      'node/4 outside',
      'node/5 outside',
      'node/6 outside',
      'node/7 swapped',
      'node/8 outside',
      'way/9 no position',
    ],
  );
  assert.deepEqual(report.warnings, [
    { line: 2, cause: 'node/2: the hours "sunrise-sunset" can\'t be read' },
  ]);
});

test('refuses JSON that is broken, cut short or of another kind', async () => {
  for (const [text, message] of [
    ['{"elements": [', /can't be read/],
    ['{"elements": [], "remark": "runtime error: timed out"}', /incomplete/],
    ['{"elements": []}', /amenity=pharmacy/],
    ['[1, 2]', /neither/],
  ]) {
    await assert.rejects(readOsm(fileOf('export.json', text)), {
      message,
      statusCode: 400,
    });
  }
});

test(
  'reads a real export, with all its hours',
  { skip: WITHOUT_SHARED },
  async () => {
    const rows = await readOsm(
      fileAt(sharedPath('data/places/overpass-tartu.geojson')),
    );
    const hours = rows.map(({ fields }) => fields.hours).filter(Boolean);
    assert.deepEqual(
      [rows.length, hours.length, hours.filter(readHours).length],
      [24, 23, 23],
    );
  },
);

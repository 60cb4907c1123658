import { csvFile } from '../../dev/demo/tables.js';
import { settlementsFile } from '../../dev/demo/towns.js';
import { importSettlements } from '../../server/imports/settlements.js';
import { fileOf } from '../../server/imports/tables/files.js';
import { createTestDatabase } from './database.js';

/** A point in the middle of Sofia, moved some metres north. */
export const inSofia = (metresNorth = 0) => ({
  lat: Number((42.69 + metresNorth / 111195).toFixed(7)),
  lng: 23.32,
});

/** A list whose rows are a Липа shop at бул. Витоша 48, but for what they give. */
export const listFile = (rows, name = 'list.csv') =>
  csvFile(
    name,
    rows.map(row => ({
      name: 'Аптека Липа',
      chain: '',
      eik: '999900001',
      city: 'София',
      address: 'бул. Витоша 48',
      ...inSofia(),
      phone: '',
      hours: '',
      nhif: '',
      ...row,
    })),
  );

/** `count` rows for `listFile`, each a shop of its own. */
export const shopsAlongStreet = count =>
  Array.from({ length: count }, (_, at) => ({
    address: `ул. Рила ${at + 1}`,
    ...inSofia(at * 100),
  }));

export const osmNode = (id, tags, { lat, lng } = inSofia()) => ({
  type: 'node',
  id,
  lat,
  lon: lng,
  tags: { amenity: 'pharmacy', ...tags },
});

export const osmFile = (elements, name = 'export.json') =>
  fileOf(name, JSON.stringify({ elements }));

/** A database with only the demo's towns, dropped when the test `t` ends. */
export const createTownsDatabase = async t => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await importSettlements(database.db, settlementsFile());
  return database;
};

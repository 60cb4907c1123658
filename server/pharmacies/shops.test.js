import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTownsDatabase,
  inSofia,
  listFile,
  osmFile,
  osmNode,
} from '../../test/support/pharmacyFiles.js';
import { inTransaction } from '../database/transaction.js';
import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { saveShops } from './shops.js';

const COMPANY = { eik: '999900001', brand: 'Аптеки Липа' };

const mapped = (id, name, street, number) =>
  osmNode(
    id,
    { name, 'addr:street': street, 'addr:housenumber': number },
    inSofia(id * 1100),
  );

const importLists = async db => {
  await importPharmacies(
    db,
    listFile([
      { name: 'Бор' },
      { name: 'Липа Център', address: 'ул. Шипка 2', ...inSofia(500) },
    ]),
  );
  await importPharmacies(
    db,
    osmFile([
      mapped(1, 'Lipa', 'Георги С. Раковски', '3'),
      mapped(2, 'Мента', 'Дунав', '7'),
      mapped(3, 'Липа', 'Любен Каравелов', '6'),
      mapped(4, 'Липа', 'Петко Каравелов', '6'),
    ]),
  );
};

// Each label, with the address of the pharmacy that it must be tied to.
const TIES = [
  ['68134', 'Обект 1 / 014 / гр. София, бул.Витоша №48', 'бул. Витоша 48'],
  ['68134', 'ЛИПА 2 ул Г С Раковски 3', 'Георги С. Раковски 3'],
  ['68134', 'ЛИПА ЦЕНТЪР', 'ул. Шипка 2'],
  ['68134', 'Липа, бул. Витоша 4', null],
  ['68134', 'Липа, бул. Витоша 48А', null],
  ['68134', 'Липа, бул. Витоша', null],
  ['68134', 'Липа, ул. Дунав 7', null],
  ['68134', 'Липа, ул. Каравелов 6', null],
  ['56784', 'Липа, бул. Витоша 48', null],
].map(([ekatte, label, address]) => ({ ekatte, label, address }));

const saveAll = db =>
  inTransaction(db, client => saveShops(client, COMPANY, TIES));

for (const [order, steps] of Object.entries({
  before: [saveAll, importLists],
  after: [importLists, saveAll],
})) {
  test(`shops that come ${order} the lists are tied only where it is sure`, async t => {
    const { db } = await createTownsDatabase(t);
    for (const step of steps) {
      await step(db);
    }
    const { rows } = await db.query(
      `SELECT shops.ekatte, label, CASE WHEN NOT approximate THEN address END AS address
       FROM shops JOIN pharmacies ON pharmacies.id = pharmacy_id ORDER BY array_position($1, shops.id)`,
      [await saveAll(db)],
    );
    assert.deepEqual(rows, TIES);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PACKS } from '../../dev/demo/medicines.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
} from '../../test/support/catalogue.js';
import { matchListings, saveListings } from './listings.js';

const ANALGIN_10 = 'АНАЛГИН ТАБЛ. 500МГ Х 10';
const NO_SIZE = 'АНАЛГИН ТАБЛ. 500МГ';
const UNREADABLE = 'АРТИКУЛ 17';
const [FIRST, SECOND, THIRD] = DEMO_PACKS.map(pack => pack.barcode);

test('matching by numbers and barcodes', async t => {
  const { db, startApp } = await createSmallCatalogue(t);
  const app = await startApp();
  const { product, pack: twenty } = await findPack(app, 'аналгин таблетки', 20);
  const { pack: ten } = await findPack(app, 'аналгин таблетки', 10);
  const send = async (brand, name, more, eik = brand) => {
    const matched = await matchListings(db, { eik, brand }, [
      { code: '1', name, ...more },
    ]);
    await saveListings(db, eik, matched);
    return matched[0].packId;
  };
  const scan = code => app.inject(`/barcodes/${code}`);

  await t.test("every demo pack is found by its shop's text", async () => {
    const { rows } = await db.query(
      "SELECT id, facts->'nationalNumbers'->>0 AS number FROM packs",
    );
    const idByNumber = new Map(rows.map(row => [row.number, row.id]));
    const listings = DEMO_PACKS.map(pack => ({
      code: '',
      name: pack.shopName,
    }));
    assert.deepEqual(
      (await matchListings(db, { eik: '1' }, listings)).map(
        each => each.packId,
      ),
      DEMO_PACKS.map(pack => idByNumber.get(pack.nationalNumber)),
    );
  });

  await t.test(
    'a national number outranks the text, and is remembered',
    async () => {
      const nationalNumber = `00${ten.nationalNumbers[0]}`;
      assert.equal(
        await send('Бор', ANALGIN_20, { nationalNumber, barcode: THIRD }),
        ten.id,
      );
      assert.equal(await send('Бор', ANALGIN_20), ten.id);
      assert.equal(
        await send('Ела', ANALGIN_20, { nationalNumber: '5' }),
        twenty.id,
      );
    },
  );

  await t.test('a row that contradicts itself teaches no barcode', async () => {
    assert.equal((await scan(THIRD)).statusCode, 404);
  });

  await t.test(
    "one chain's barcode settles only what a text leaves open",
    async () => {
      const barcode = FIRST;
      await send('Аптеки Липа', ANALGIN_20, { barcode }, '1');
      await send('АПТЕКА ЛИПА 2', ANALGIN_20, { barcode }, '2');
      assert.equal(await send('Мента', NO_SIZE, { barcode }), twenty.id);
      assert.equal(await send('Лайка', UNREADABLE, { barcode }), null);
      assert.deepEqual((await scan(`0${barcode}`)).json(), {
        productId: product.id,
        packId: twenty.id,
      });
    },
  );

  await t.test('a disputed barcode means nothing', async () => {
    assert.equal(await send('Мента', ANALGIN_10, { barcode: FIRST }), ten.id);
    assert.equal((await scan(FIRST)).statusCode, 404);
    assert.equal(await send('Риган', NO_SIZE, { barcode: FIRST }), null);
  });

  await t.test(
    'a barcode that two chains agree on outranks the text',
    async () => {
      const barcode = SECOND;
      await send('Дъб', ANALGIN_20, { barcode });
      await send('Бук', UNREADABLE, {
        barcode,
        nationalNumber: twenty.nationalNumbers[0],
      });
      assert.equal(await send('Клен', UNREADABLE, { barcode }), twenty.id);
      assert.equal(await send('Явор', ANALGIN_10, { barcode }), twenty.id);
      assert.equal((await scan(barcode)).json().packId, twenty.id);
    },
  );

  await t.test('what is no barcode is not found', async () => {
    for (const code of ['%00', '123', '3800000000011']) {
      assert.equal((await scan(code)).json().code, 'not_found');
    }
  });
});

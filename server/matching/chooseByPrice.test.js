import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
} from '../../test/support/catalogue.js';
import { minutesAgo, servedAs } from '../../test/support/feed.js';
import { productsOf } from '../../test/support/products.js';
import { inTransaction } from '../database/transaction.js';
import { applyChanges } from '../feeds/applyChanges.js';
import { isInRange } from './chooseByPrice.js';
import { createMatcher } from './createMatcher.js';
import { currentRegisters } from './currentRegisters.js';
import { euros } from './doubts.js';
import { rematchListings } from './listings.js';

const CEILINGS = {
  'Gripal Hot 750 mg/10': 400,
  'Gripal Grip 1000 mg/10': 700,
  'Faringal Lemon 3 mg/24': 600,
  'Faringal Orange 3 mg/24': 650,
  'Diclonal 75 mg/3 ml/5x3': 200,
  'Sinusal 650 mg/60 mg/20 mg/4 mg/12': 1200,
  'Rivanol VT 0.1%/1x100': 100,
  'Rivanol Chemax 0.1%/1x100': 200,
};

const match = await createMatcher(
  productsOf(`
    Gripal Hot|Грипал Хот|Paracetamol|N02BE51|powder for oral solution|750 mg|10
    Gripal Grip|Грипал Грип|Paracetamol|N02BE51|powder for oral solution|1000 mg|10
    Faringal Lemon|Фарингал Лимон|Benzydamine|R02AX03|lozenge|3 mg|24
    Faringal Orange|Фарингал Портокал|Benzydamine|R02AX03|lozenge|3 mg|24
    Diclonal|Диклонал|Diclofenac|M01AB05|solution for injection|75 mg/3 ml|5 of 3 ml
    Sinusal|Синусал|Paracetamol|N02BE51|tablet|650 mg/60 mg/20 mg/4 mg|12
    Rivanol VT|Риванол ВТ|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Софарма АД
    Rivanol Chemax|Риванол Химакс|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Химакс Фарма ЕООД`).map(
    product => ({
      ...product,
      packs: product.packs.map(pack => ({
        ...pack,
        ceilingMinor: CEILINGS[pack.id],
      })),
    }),
  ),
);

const packAt = (text, priceMinor) => {
  const { packId, byPrice } = match(text);
  assert.equal(packId, null, 'the text alone leaves doubt');
  return byPrice && isInRange(priceMinor, byPrice) ? byPrice.packId : null;
};

test('a price that only one of the packs may have chooses it', () => {
  assert.equal(packAt('ГРИПАЛ САШЕ Х 10', 650), 'Gripal Grip 1000 mg/10');
  for (const priceMinor of [300, 480, 800]) {
    assert.equal(packAt('ГРИПАЛ САШЕ Х 10', priceMinor), null);
  }
  assert.equal(packAt('ФАРИНГАЛ Х 24', 645), null);
});

test('a price tells a box from a piece, and a cut count from a true one', () => {
  assert.equal(packAt('ДИКЛОНАЛ АМП 75МГ', 190), 'Diclonal 75 mg/3 ml/5x3');
  assert.equal(packAt('ДИКЛОНАЛ АМП 75МГ', 40), null);
  const cut = 'СИНУСАЛ ТАБЛ. 650МГ/60МГ/20МГ/4МГ ОП Х 1';
  assert.equal(cut.length, 40);
  assert.equal(packAt(cut, 1100), 'Sinusal 650 mg/60 mg/20 mg/4 mg/12');
  assert.equal(packAt(cut, 100), null);
  assert.equal(packAt('СИНУСАЛ ТАБЛ. Х 1', 1100), null);
});

test('a price settles neither a contradiction nor an unnamed maker', () => {
  assert.equal(packAt('ГРИПАЛ САШЕ Х 20', 650), null);
  assert.equal(packAt('ДИКЛОНАЛ АМП 75МГ НА БРОЙ', 190), null);
  assert.equal(packAt('РИВАНОЛ 0.1% 100МЛ', 190), null);
});

test('files, changes and a new matching all weigh the price', async t => {
  const { db, importRows } = await createSmallCatalogue(t);
  const { matchText, packsById } = await currentRegisters(db);
  const { ceilingMinor } = packsById.get(matchText('СМЕКТА 3Г Х 30').packId);
  const price = euros(ceilingMinor);
  const served = [`${ceilingMinor} unknown`];
  const [filed, cheap, sent] = ['СМЕКТА САШЕ', 'СМЕКТА ПРАХ', 'СМЕКТА 3Г'];

  await importRows(
    LINDEN,
    [
      { name: ANALGIN_20, price: '2.10' },
      { name: filed, price },
      { name: cheap, price: '0.50' },
    ],
    minutesAgo(10),
  );
  assert.deepEqual(await servedAs(db, filed), served);
  assert.deepEqual(await servedAs(db, cheap), []);

  await inTransaction(db, client => rematchListings(client));
  assert.deepEqual(await servedAs(db, filed), served);
  assert.deepEqual(await servedAs(db, cheap), []);

  const { counts } = await applyChanges(
    db,
    {
      at: minutesAgo(1),
      changes: [{ shop: 'ул. Рила 1', code: '9', name: sent, price }],
    },
    { company: { eik: LINDEN.eik, brand: LINDEN.chain } },
  );
  assert.deepEqual([counts.taken, counts.unmatched], [1, 0]);
});

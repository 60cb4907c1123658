import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PACKS, registerFiles } from '../../../dev/demo/medicines.js';
import { workbookFile } from '../../../dev/demo/tables.js';
import { createTestDatabase } from '../../../test/support/database.js';
import { loadProducts } from '../../catalogue/loadProducts.js';
import { fileOf } from '../tables/files.js';
import { importMedicines, importRegisters } from './importMedicines.js';

const PACKS = DEMO_PACKS.filter(({ name }) =>
  /^(Analgin|Panadol|Concor)$/.test(name),
);
const CEILING_HEADER = [
  'Статус',
  'Максимална продажна цена',
  'Наименование на лекарствения продукт',
  'Регистрационен №',
  'Международно непатентно наименование',
  'Национален номер',
];

test('importing the registers', async t => {
  const { db, drop } = await createTestDatabase();
  t.after(drop);
  const importTogether = files =>
    importRegisters(db, async importFile => {
      for (const file of files) {
        await importFile(file);
      }
    });
  const idsByNumber = async () =>
    Object.fromEntries(
      (await loadProducts(db)).flatMap(product =>
        product.packs.map(pack => [
          pack.nationalNumbers,
          `${product.id} ${pack.id} ${pack.registered}`,
        ]),
      ),
    );
  const clear = () => db.query('TRUNCATE registers, products CASCADE');
  const files = await registerFiles('01.03.2026', PACKS);
  await importTogether(files);
  const ids = await idsByNumber();
  assert.equal(Object.keys(ids).length, PACKS.length);

  await t.test('ids depend on neither the order nor repeats', async () => {
    await clear();
    for (const file of [...files.toReversed(), ...files]) {
      await importMedicines(db, file);
    }
    assert.deepEqual(await idsByNumber(), ids);
  });

  await t.test(
    'ids survive a rename, whichever register has it first',
    async () => {
      for (const [name, order] of [
        ['Metalgin', 'slice'],
        ['Zolgin', 'toReversed'],
      ]) {
        const renamed = PACKS.map(pack =>
          pack.name === 'Analgin' ? { ...pack, name } : pack,
        );
        for (const file of (await registerFiles('01.04.2026', renamed))[
          order
        ]()) {
          await importMedicines(db, file);
          assert.deepEqual(await idsByNumber(), ids);
        }
        assert.ok((await loadProducts(db)).some(each => each.name === name));
      }
    },
  );

  await t.test(
    'a product that leaves is kept, and returns under its id',
    async () => {
      await importTogether(
        await registerFiles(
          '01.05.2026',
          PACKS.filter(({ name }) => name !== 'Panadol'),
        ),
      );
      assert.deepEqual(
        (await loadProducts(db))
          .filter(each => !each.registered)
          .map(each => each.name),
        ['Panadol'],
      );
      await importTogether(await registerFiles('01.06.2026', PACKS));
      assert.deepEqual(await idsByNumber(), ids);
    },
  );

  await t.test('an old or broken file changes nothing', async () => {
    const before = await loadProducts(db);
    assert.match(
      (await importMedicines(db, files[1])).skipped,
      /newer edition/,
    );
    const broken = {
      unreadable_file: fileOf('a.xlsx', 'not a workbook'),
      unknown_register: await workbookFile('b.xlsx', [['Име', 'Телефон']]),
      missing_columns: await workbookFile('c.xlsx', [CEILING_HEADER.slice(1)]),
      no_rows: await workbookFile('d.xlsx', [CEILING_HEADER]),
    };
    for (const [code, file] of Object.entries(broken)) {
      await assert.rejects(importMedicines(db, file), { code });
    }
    assert.deepEqual(await loadProducts(db), before);
  });

  await t.test(
    'only active rows count, leva become euro, and a bad row is named',
    async () => {
      await clear();
      const row = (status, price, count) => [
        status,
        price,
        `Analgin, Tablet, 500, mg, Pack: ${count}`,
        '1',
        'Metamizole',
        count,
      ];
      const { rejected } = await importMedicines(
        db,
        await workbookFile('ceilings.xlsx', [
          ['Актуализация към 02.12.2025'],
          CEILING_HEADER,
          row('Активен', '3,91', '20'),
          row('Заличен', '2.00', '10'),
          row('Активен', 'няма', '30'),
        ]),
      );
      assert.deepEqual(rejected, [{ line: 5, cause: '"няма" is not a price' }]);
      const [{ packs }] = await loadProducts(db);
      assert.deepEqual(
        packs.map(pack => [pack.size, pack.ceilingMinor]),
        [[20, 200]],
      );
    },
  );
});

import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';
import { loadProducts } from '../server/catalogue/loadProducts.js';
import { indexMedicines } from '../server/catalogue/medicineIndex.js';
import { runCatalogue } from './support/commands.js';
import { createTestDatabase } from './support/database.js';
import { sharedRegisterPaths, WITHOUT_SHARED } from './support/sharedData.js';

// With BDA's in the middle, it both merges NCPR's products and has its own packs completed.
const COMMANDS = [/^MAX/, /^IAL/, /^Pr/];

test(
  'real registers that come apart leave every id on a registered record',
  { skip: WITHOUT_SHARED },
  async t => {
    const { db, url, drop } = await createTestDatabase();
    t.after(drop);
    for (const names of COMMANDS) {
      const paths = sharedRegisterPaths().filter(path =>
        names.test(basename(path)),
      );
      assert.equal(
        (await runCatalogue(url, 'import', 'medicines', ...paths)).status,
        0,
      );
    }
    const { productsById, packsById } = await indexMedicines(
      await loadProducts(db),
    );
    for (const [table, byId] of [
      ['products', productsById],
      ['packs', packsById],
    ]) {
      const { rows } = await db.query(`SELECT id FROM ${table}`);
      assert.ok(rows.length > 7000);
      assert.deepEqual(
        rows.filter(({ id }) => !byId.get(id)?.registered),
        [],
      );
    }
  },
);

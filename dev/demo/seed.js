import { inSofia } from '@neven/domain/sofiaTime';
import { holdsDemo } from '../../server/database/demoMark.js';
import { importMedicines } from '../../server/imports/medicines/importMedicines.js';
import { importPharmacies } from '../../server/imports/pharmacies/importPharmacies.js';
import { importPrices } from '../../server/imports/prices/importPrices.js';
import { importSettlements } from '../../server/imports/settlements.js';
import { seedHistory } from './history.js';
import { registerFiles } from './medicines.js';
import { DEMO_CHAINS, inventPharmacies, pharmaciesFile } from './pharmacies.js';
import { hasFeed, inventPrices, priceFile } from './prices.js';
import { settlementsFile } from './towns.js';

// One file is read while PostgreSQL stores the others.
const CHAINS_AT_ONCE = 6;

const isEmpty = async db =>
  (
    await db.query(
      'SELECT FROM registers UNION ALL SELECT FROM settlements UNION ALL SELECT FROM pharmacies LIMIT 1',
    )
  ).rowCount === 0;

export const importDemoRegisters = async db => {
  for (const file of await registerFiles(
    inSofia(Date.now()).format('01.MM.YYYY'),
  )) {
    await importMedicines(db, file);
  }
  await importSettlements(db, settlementsFile());
};

const importDemo = async db => {
  const pharmacies = inventPharmacies();
  await importDemoRegisters(db);
  await importPharmacies(db, pharmaciesFile(pharmacies));
  const importChain = chain =>
    importPrices(db, priceFile(chain, inventPrices(chain, pharmacies)), {
      pricedAt: new Date(),
      source: hasFeed(chain) ? 'feed' : 'state',
    });
  for (let at = 0; at < DEMO_CHAINS.length; at += CHAINS_AT_ONCE) {
    await Promise.all(
      DEMO_CHAINS.slice(at, at + CHAINS_AT_ONCE).map(importChain),
    );
  }
  await db.query('ANALYZE');
  await seedHistory(db, Date.now());
};

const hasFreshPrices = async db =>
  (
    await db.query(
      "SELECT FROM price_sources WHERE priced_at > now() - interval '12 hours'",
    )
  ).rowCount >= DEMO_CHAINS.length;

/**
 * Fills an empty database through the real importers, or renews the demo that it holds, whose
 * prices would expire. Real data is left alone. Resolves to whether the database holds the demo.
 */
export const seedDemo = async db => {
  if (await isEmpty(db)) {
    // Marked first, so that an interrupted seed is never taken for real data.
    await db.query("INSERT INTO marks VALUES ('demo') ON CONFLICT DO NOTHING");
  }
  const isDemo = await holdsDemo(db);
  if (isDemo && !(await hasFreshPrices(db))) {
    await importDemo(db);
  }
  return isDemo;
};

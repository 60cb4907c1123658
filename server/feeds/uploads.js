import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { importPrices } from '../imports/prices/importPrices.js';
import { filesUnder } from '../imports/tables/files.js';
import { Refusal } from '../refusal.js';

/** Hands `take` the uploaded table, which may have come alone in a ZIP. */
const withOnlyTable = async (path, take) => {
  const tables = () => filesUnder(path, 'The upload');
  const names = [];
  for await (const { name } of tables()) {
    names.push(name);
  }
  if (names.length !== 1) {
    throw new Refusal(
      'unreadable_file',
      `A ZIP must hold one CSV or XLSX file, and this has ${names.length}.`,
    );
  }
  for await (const file of tables()) {
    return await take(file);
  }
};

export const takeShopList = (db, { path, ...options }) =>
  withOnlyTable(path, file => importPharmacies(db, file, options));

export const takePriceFile = (db, { path, ...options }) =>
  withOnlyTable(path, file =>
    importPrices(db, file, { ...options, source: 'feed' }),
  );

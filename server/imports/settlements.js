import { squeezeSpaces } from '@neven/domain/text/fold';
import { announceChange } from '../database/changes.js';
import { inTransaction } from '../database/transaction.js';
import { upsertRows } from '../database/upsert.js';
import { placeStrayPharmacies } from '../pharmacies/placeStrays.js';
import { Refusal } from '../refusal.js';
import {
  isInBulgaria,
  readEkatte,
  readPosition,
  splitCoordinates,
} from './places.js';
import {
  createReport,
  describeEmptiness,
  readRow,
  RowFault,
} from './report.js';
import { readTable } from './tables/readTable.js';

const COLUMNS = {
  ekatte: { label: 'ekatte', heading: /^(ekatte|екатте)$/ },
  name: { label: 'name', heading: /^(name|име|наименование)$/ },
  geo: { label: 'geo', heading: /^geo$/ },
  village: { heading: /^(village|село)$/, optional: true },
  municipality: { heading: /^(municipality|община)$/, optional: true },
  province: { heading: /^(province|област)$/, optional: true },
};

const BORDER_STEPS = [0, -0.01, 0.01];

// The drawn border is simplified, and passes a few hundred metres short of two villages.
const isAboutInBulgaria = ({ lat, lng }) =>
  BORDER_STEPS.some(north =>
    BORDER_STEPS.some(east =>
      isInBulgaria({ lat: lat + north, lng: lng + east }),
    ),
  );

const readSettlement = ({
  ekatte,
  name,
  geo,
  village,
  municipality,
  province,
}) => {
  if (!name) {
    throw new RowFault('the name is empty');
  }
  const [lng, lat] = splitCoordinates(geo);
  return {
    ekatte: readEkatte(ekatte),
    name: squeezeSpaces(name),
    is_town: /^(0([.,]0+)?|false|no|не)$/i.test(village),
    municipality,
    province,
    ...readPosition(lat, lng, isAboutInBulgaria),
  };
};

export const importSettlements = async (db, file) => {
  const report = createReport(file);
  const settlements = new Map();
  for await (const row of readTable(file, COLUMNS)) {
    const settlement = readRow(report, row, readSettlement);
    if (settlement) {
      settlements.set(settlement.ekatte, settlement);
    }
  }
  if (settlements.size === 0) {
    throw new Refusal('no_rows', describeEmptiness(report));
  }
  await inTransaction(db, async client => {
    await upsertRows(
      client,
      'settlements',
      ['ekatte'],
      [...settlements.values()],
    );
    await placeStrayPharmacies(client);
    await announceChange(client, 'settlements');
  });
  report.counts = { settlements: settlements.size };
  return report;
};

import { wordsOf } from '@neven/domain/text/fold';
import { inTransaction } from '../../database/transaction.js';
import { upsertRows } from '../../database/upsert.js';
import { tieShops } from '../../pharmacies/shops.js';
import { Refusal } from '../../refusal.js';
import { stableId } from '../../stableId.js';
import { readEkatte, readPosition } from '../places.js';
import {
  createReport,
  describeEmptiness,
  readRow,
  RowFault,
} from '../report.js';
import { readTable } from '../tables/readTable.js';
import { readHours } from './readHours.js';

const COLUMNS = {
  name: { label: 'name', heading: /^(name|име)$/ },
  ekatte: { label: 'ekatte', heading: /^(ekatte|екатте)$/ },
  address: { label: 'address', heading: /^(address|адрес)$/ },
  lat: { label: 'lat', heading: /^(lat|latitude|ширина)$/ },
  lng: { label: 'lng', heading: /^(lng|lon|longitude|дължина)$/ },
  chain: { heading: /^(chain|верига)$/, optional: true },
  eik: { heading: /^(eik|еик)$/, optional: true },
  phone: { heading: /^(phone|телефон)$/, optional: true },
  hours: { heading: /^(hours|работно време)$/, optional: true },
  nhif: { heading: /^(nhif ?contract|нзок)$/, optional: true },
  greenRx: { heading: /^(green ?rx|зелена рецепта)$/, optional: true },
};

const readAnswer = text => {
  if (!/^(|да|yes|true|1|не|no|false|0)$/i.test(text)) {
    throw new RowFault(`"${text}" is neither yes nor no`);
  }
  return text ? /^(да|yes|true|1)$/i.test(text) : null;
};

const readPharmacy = (fields, townNames) => {
  const ekatte = readEkatte(fields.ekatte);
  if (!townNames.has(ekatte)) {
    throw new RowFault(`no settlement has the code ${ekatte}`);
  }
  const { is24h = false, hours = [] } = readHours(fields.hours) ?? {};
  return {
    id: stableId(
      'pharmacy',
      fields.eik || fields.name,
      ekatte,
      wordsOf(fields.address),
    ),
    name: fields.name,
    chain: fields.chain || null,
    eik: fields.eik || null,
    ekatte,
    city: townNames.get(ekatte),
    address: fields.address,
    ...readPosition(fields.lat, fields.lng),
    approximate: false,
    phone: fields.phone || null,
    hours,
    is_24h: is24h,
    nhif_contract: readAnswer(fields.nhif),
    green_rx: readAnswer(fields.greenRx),
  };
};

export const importPharmacies = (db, file) =>
  inTransaction(db, async client => {
    const report = createReport(file);
    const { rows: settlements } = await client.query(
      'SELECT ekatte, name FROM settlements',
    );
    const townNames = new Map(
      settlements.map(({ ekatte, name }) => [ekatte, name]),
    );
    const pharmacies = new Map();
    for await (const row of readTable(file, COLUMNS)) {
      const pharmacy = readRow(report, row, fields =>
        readPharmacy(fields, townNames),
      );
      if (pharmacy) {
        pharmacies.set(pharmacy.id, pharmacy);
      }
    }
    if (pharmacies.size === 0) {
      throw new Refusal('no_rows', describeEmptiness(report));
    }
    await upsertRows(client, 'pharmacies', ['id'], [...pharmacies.values()]);
    await tieShops(client, (await client.query('SELECT * FROM shops')).rows);
    return { ...report, counts: { pharmacies: pharmacies.size } };
  });

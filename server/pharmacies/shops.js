import { wordsOf } from '@neven/domain/text/fold';
import { groupBy } from '../collections.js';
import { announceChange } from '../database/changes.js';
import { upsertRows } from '../database/upsert.js';
import { stableId } from '../stableId.js';

const phraseOf = text => ` ${wordsOf(text).join(' ')} `;
const placeKey = ({ eik, ekatte }) => `${eik} ${ekatte}`;

/** Ties each shop to the company's one pharmacy whose address its label holds, or else to an approximate pharmacy of its own. */
export const tieShops = async (client, shops) => {
  const { rows: placed } = await client.query(
    'SELECT id, eik, ekatte, address FROM pharmacies WHERE NOT approximate AND eik = ANY($1)',
    [[...new Set(shops.map(shop => shop.eik))]],
  );
  const { rows: settlements } = await client.query(
    'SELECT * FROM settlements WHERE ekatte = ANY($1)',
    [shops.map(shop => shop.ekatte)],
  );
  const placedByTown = groupBy(placed, placeKey);
  const settlementsByCode = new Map(
    settlements.map(settlement => [settlement.ekatte, settlement]),
  );

  const approximate = [];
  const tied = shops.map(({ eik, brand, ekatte, label }) => {
    const fitting = (placedByTown.get(placeKey({ eik, ekatte })) ?? []).filter(
      ({ address }) => phraseOf(label).includes(phraseOf(address)),
    );
    const id =
      fitting.length === 1
        ? fitting[0].id
        : stableId('shop', eik, ekatte, label);
    if (fitting.length !== 1) {
      const { name: city, lat, lng } = settlementsByCode.get(ekatte);
      approximate.push({
        id,
        name: brand,
        chain: brand,
        eik,
        ekatte,
        city,
        address: label,
        lat,
        lng,
        approximate: true,
      });
    }
    return { eik, brand, ekatte, label, pharmacy_id: id };
  });
  await upsertRows(client, 'pharmacies', ['id'], approximate);
  await upsertRows(client, 'shops', ['eik', 'ekatte', 'label'], tied);
  await announceChange(client, 'pharmacies');
};

/** Stores a company's `{ekatte, label}` shops, and gives their ids in the same order. */
export const saveShops = async (client, company, shops) => {
  const findIds = async () => {
    const { rows } = await client.query(
      'SELECT id, ekatte, label FROM shops WHERE eik = $1',
      [company.eik],
    );
    const ids = new Map(
      rows.map(({ id, ekatte, label }) => [ekatte + label, id]),
    );
    return shops.map(({ ekatte, label }) => ids.get(ekatte + label));
  };
  const known = await findIds();
  if (known.every(Boolean)) {
    return known;
  }
  await tieShops(
    client,
    shops.filter((_, at) => !known[at]).map(shop => ({ ...company, ...shop })),
  );
  return findIds();
};

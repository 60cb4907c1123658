import { distinct } from '../../collections.js';
import { announceChange } from '../../database/changes.js';
import { upsertRows } from '../../database/upsert.js';
import { stableId } from '../../stableId.js';
import { LEGAL_FORM } from '../identity/brands.js';
import { calmCapitals } from '../identity/words.js';
import { createTieChooser } from './chooseTie.js';
import { readLabel } from './readLabel.js';

/** The id of the approximate pharmacy that stands for an untied shop. */
export const ownPharmacyId = ({ eik, ekatte, label }) =>
  stableId('shop', eik, ekatte, label);

const ownPharmacy = (shop, { name: town, lat, lng }) => ({
  id: ownPharmacyId(shop),
  ...readLabel({ ...shop, town }),
  chain: calmCapitals(shop.brand.replace(LEGAL_FORM, '').trim()),
  eik: shop.eik,
  ekatte: shop.ekatte,
  city: town,
  lat,
  lng,
  approximate: true,
  from_shop: true,
});

const loadSurroundings = async (client, shops) => {
  const codes = distinct(shops.map(({ ekatte }) => ekatte));
  const { rows: settlements } = await client.query(
    'SELECT ekatte, name, lat, lng FROM settlements WHERE ekatte = ANY($1)',
    [codes],
  );
  const { rows: pharmacies } = await client.query(
    `SELECT id, name, chain, eik, ekatte, address, from_shop AS "isFromShop", retired_at IS NOT NULL AS "isRetired"
     FROM pharmacies WHERE ekatte = ANY($1) OR id = ANY($2)`,
    [codes, distinct(shops.map(({ chosenId }) => chosenId))],
  );
  return {
    settlements: new Map(settlements.map(each => [each.ekatte, each])),
    pharmacies: new Map(pharmacies.map(each => [each.id, each])),
    chooseTie: createTieChooser(pharmacies.filter(each => !each.isFromShop)),
  };
};

/**
 * Ties each `{eik, brand, ekatte, label, chosenId}` shop to the pharmacy that the operator chose,
 * or else to the one that it surely is, or else to an approximate pharmacy of its own.
 */
export const tieShops = async (client, shops) => {
  const { settlements, pharmacies, chooseTie } = await loadSurroundings(
    client,
    shops,
  );
  const approximate = [];
  const ties = shops.map(shop => {
    const { eik, brand, ekatte, label, chosenId } = shop;
    const own = ownPharmacy(shop, settlements.get(ekatte));
    const id = chosenId ?? chooseTie(own)?.id ?? own.id;
    if (id === own.id) {
      approximate.push(own);
    }
    const pharmacyId = pharmacies.get(id)?.isRetired ? null : id;
    return { eik, brand, ekatte, label, pharmacy_id: pharmacyId };
  });
  await upsertRows(client, 'pharmacies', ['id'], approximate);
  await upsertRows(client, 'shops', ['eik', 'ekatte', 'label'], ties);
  await announceChange(client, 'pharmacies');
};

export const tieAllShops = async client => {
  const { rows } = await client.query(
    'SELECT eik, brand, ekatte, label, chosen_pharmacy_id AS "chosenId" FROM shops',
  );
  await tieShops(client, rows);
  await client.query(
    `DELETE FROM pharmacies WHERE from_shop AND retired_at IS NULL
     AND NOT EXISTS (SELECT FROM shops WHERE pharmacy_id = pharmacies.id)`,
  );
};

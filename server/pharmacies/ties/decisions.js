import { groupBy } from '../../collections.js';
import { Refusal } from '../../refusal.js';
import { compareAddresses, indexByDoor } from '../identity/addresses.js';
import { changePharmacies } from '../store.js';
import { isOfSameOwner } from './chooseTie.js';
import { ownPharmacyId, tieAllShops } from './tieShops.js';

const MOST_CANDIDATES = 5;
// A different number means the same street, which says more than another street does.
const DOOR_POINTS = { same: 4, different: 2, unknown: 1, unsure: 0 };
const OWNER_POINTS = 3;

const candidatesFor = (shop, pharmacies) =>
  pharmacies
    .map(pharmacy => ({
      pharmacy,
      points:
        DOOR_POINTS[compareAddresses(shop.address, pharmacy.address)] +
        (isOfSameOwner(shop, pharmacy) ? OWNER_POINTS : 0),
    }))
    .filter(({ points }) => points >= OWNER_POINTS)
    .sort(
      (a, b) => b.points - a.points || a.pharmacy.hasShop - b.pharmacy.hasShop,
    )
    .slice(0, MOST_CANDIDATES)
    .map(({ pharmacy: { id, name, address } }) => ({ id, name, address }));

/** Gives a function for those of a town's pharmacies that have a shop's owner or door. A capital has millions of pairs. */
const shortlistIn = pharmacies => {
  const atDoor = indexByDoor(pharmacies, pharmacy => pharmacy);
  const namesakes = [
    ...groupBy(pharmacies, ({ eik, chain, name }) =>
      [eik, chain, name].join('\n'),
    ).values(),
  ];
  return shop => {
    const found = new Set([
      ...atDoor(shop),
      ...namesakes.filter(([first]) => isOfSameOwner(shop, first)).flat(),
    ]);
    return pharmacies.filter(pharmacy => found.has(pharmacy));
  };
};

/** Every shop. An untied one has `candidates`: pharmacies of its settlement with its owner or its address. */
export const listShops = async db => {
  const { rows: shops } = await db.query(
    `SELECT shops.id, shops.eik, shops.ekatte, settlements.name AS city, label, pharmacy_id AS "pharmacyId",
            pharmacies.name, chain, address, from_shop IS NOT TRUE AS "isTied"
     FROM shops JOIN settlements USING (ekatte) LEFT JOIN pharmacies ON pharmacies.id = pharmacy_id
     ORDER BY brand, settlements.name, label`,
  );
  const { rows: listed } = await db.query(
    `SELECT id, name, chain, eik, ekatte, address,
            EXISTS (SELECT FROM shops WHERE pharmacy_id = pharmacies.id) AS "hasShop"
     FROM pharmacies WHERE NOT from_shop AND retired_at IS NULL ORDER BY id`,
  );
  const shortlists = new Map(
    [...groupBy(listed, ({ ekatte }) => ekatte)].map(([ekatte, inTown]) => [
      ekatte,
      shortlistIn(inTown),
    ]),
  );
  return shops.map(shop => {
    const { id, eik, ekatte, city, label, pharmacyId, isTied } = shop;
    const candidates = isTied
      ? []
      : candidatesFor(shop, shortlists.get(ekatte)?.(shop) ?? []);
    return { id, eik, city, label, pharmacyId, isTied, candidates };
  });
};

const decide = (db, shopId, choose) =>
  changePharmacies(db, async client => {
    const {
      rows: [shop],
    } = await client.query('SELECT * FROM shops WHERE id::text = $1', [shopId]);
    if (!shop) {
      throw new Refusal('not_found', `There is no shop ${shopId}.`, 404);
    }
    await client.query(
      'UPDATE shops SET chosen_pharmacy_id = $2 WHERE id = $1',
      [shop.id, await choose(shop, client)],
    );
    await tieAllShops(client);
    return shop.label;
  });

/** Like the two below, it outlasts later imports, and gives the shop's label. */
export const tieShop = (db, shopId, pharmacyId) =>
  decide(db, shopId, async (shop, client) => {
    const { rowCount } = await client.query(
      'SELECT FROM pharmacies WHERE id = $1 AND NOT from_shop AND retired_at IS NULL',
      [pharmacyId],
    );
    if (rowCount === 0) {
      throw new Refusal(
        'not_found',
        `No list has a working pharmacy ${pharmacyId}.`,
        404,
      );
    }
    return pharmacyId;
  });

/** Keeps a shop approximate. */
export const untieShop = (db, shopId) => decide(db, shopId, ownPharmacyId);

/** Leaves a shop's tie to its address again. */
export const resetShop = (db, shopId) => decide(db, shopId, () => null);

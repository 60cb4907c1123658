import { createMirror } from '../database/mirror.js';
import { loadShare, loadSellers, withSiblings } from './availabilityQueries.js';

const SELLERS_AT_ONCE = 3;

const lower = (a, b) => (a === null || (b !== null && b < a) ? b : a);

/**
 * The lowest price and the number of pharmacies, by pack or product id, for all that is on offer.
 * Each seller's share is kept apart, so a change reloads only that seller's changed products.
 * Resolves to a function that gives the Map.
 */
export const watchAvailability = async (app, db, oldestServed) => {
  const byId = new Map();
  let sellers = [];
  let areSellersStale = true;

  const addUp = ids => {
    for (const id of ids) {
      let total = null;
      for (const { share } of sellers) {
        const row = share.get(id);
        if (row) {
          total ??= { lowestPriceMinor: null, pharmacyCount: 0 };
          total.lowestPriceMinor = lower(total.lowestPriceMinor, row.lowest);
          total.pharmacyCount += row.pharmacies;
        }
      }
      if (total) {
        byId.set(id, total);
      } else {
        byId.delete(id);
      }
    }
  };

  const reloadSellers = async () => {
    const gone = new Map(sellers.map(seller => [seller.name, seller]));
    sellers = (await loadSellers(db)).map(found => {
      const known = gone.get(found.name) ?? {
        share: new Map(),
        stalePacks: new Set(),
      };
      gone.delete(found.name);
      known.isStale ||= known.ties !== found.ties;
      return Object.assign(known, found);
    });
    gone.forEach(({ share }) => addUp(share.keys()));
  };

  const reload = async seller => {
    const { share, eiks, isStale, stalePacks } = seller;
    Object.assign(seller, { isStale: false, stalePacks: new Set() });
    try {
      const ids = isStale ? null : await withSiblings(db, [...stalePacks]);
      const rows = await loadShare(db, { eiks, ids, oldest: oldestServed() });
      const replaced = ids ?? [...share.keys()];
      replaced.forEach(id => share.delete(id));
      rows.forEach(row => share.set(row.id, row));
      addUp(new Set([...replaced, ...rows.map(({ id }) => id)]));
      seller.oldest = Infinity;
      share.forEach(row => (seller.oldest = lower(seller.oldest, row.oldest)));
    } catch (error) {
      seller.isStale = true;
      throw error;
    }
  };

  const reloadTogether = async some => {
    const outcomes = await Promise.allSettled(some.map(reload));
    const failure = outcomes.find(({ reason }) => reason);
    if (failure) {
      throw failure.reason;
    }
  };

  // Small changes go first in every round, so that they don't wait for a whole country to reload.
  const catchUp = async () => {
    do {
      if (areSellersStale) {
        areSellersStale = false;
        await reloadSellers().catch(error => {
          areSellersStale = true;
          throw error;
        });
      }
      for (const seller of sellers) {
        if (seller.stalePacks.size > 0) {
          await reload(seller);
        }
      }
      await reloadTogether(
        sellers.filter(({ isStale }) => isStale).slice(0, SELLERS_AT_ONCE),
      );
    } while (sellers.some(({ isStale }) => isStale));
  };

  const markStale = ({ eik, packIds } = {}) => {
    for (const seller of sellers) {
      if (!eik || seller.eiks.includes(eik)) {
        seller.isStale ||= !packIds;
        packIds?.forEach(id => seller.stalePacks.add(id));
      }
    }
  };
  app.changes.on('offers', markStale);
  app.changes.on('medicines', () => markStale());
  app.changes.on('pharmacies', () => (areSellersStale = true));
  const mirror = await createMirror(
    app,
    ['offers', 'medicines', 'pharmacies'],
    catchUp,
  );

  return async () => {
    const cutOff = oldestServed().getTime();
    const expiring = sellers.filter(({ oldest }) => oldest < cutOff);
    for (const { share, stalePacks } of expiring) {
      share.forEach(({ oldest }, id) => oldest < cutOff && stalePacks.add(id));
    }
    if (expiring.length > 0) {
      // A request waits for expired offers to go, but not for a long reload or a lost database.
      const refreshed = mirror.refresh().catch(() => {});
      if (!sellers.some(({ isStale }) => isStale)) {
        await refreshed;
      }
    }
    return byId;
  };
};

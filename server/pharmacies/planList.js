import { isDeepStrictEqual } from 'node:util';
import { assignPharmacies } from './identity/assignPharmacies.js';

const ALWAYS_BELIEVED = 3;
const NEVER_BELIEVED = 100;
const BELIEVED_SHARE = 0.1;

const listedIds = entries =>
  new Set(
    entries
      .filter(({ isListed }) => isListed)
      .map(({ pharmacyId }) => pharmacyId),
  );

const countMissing = (ids, others) =>
  [...ids].filter(id => !others.has(id)).length;

// A change in these may show that an entry is, or is no longer, another source's shop.
const isAsBefore = (entry, former) =>
  ['name', 'chain', 'address', 'position'].every(fact =>
    isDeepStrictEqual(entry.facts[fact], former.facts[fact]),
  );

/** Works out a source's entries after its new `list`, and what that adds and retires. Stores nothing. */
export const planList = ({ source, eiks, entries, rejected }, stored) => {
  const earlier = stored.filter(entry => entry.source === source);
  const foreign = stored.filter(entry => entry.source !== source);

  // A key names one shop in every source: two exports may hold the same OpenStreetMap node.
  const byKey = new Map(
    [...(eiks ? [] : foreign), ...earlier].map(entry => [entry.key, entry]),
  );
  const listed = entries.map(entry => {
    const former = byKey.get(entry.key);
    const identity =
      former && isAsBefore(entry, former)
        ? { pharmacyId: former.pharmacyId }
        : { formerId: former?.pharmacyId };
    return { ...entry, ...identity, source, isListed: true };
  });

  const keys = new Set(entries.map(({ key }) => key));
  const spared = new Set(
    rejected.map(({ key, address }) => key ?? address).filter(Boolean),
  );
  const omitted = earlier
    .filter(({ key }) => !keys.has(key))
    .map(entry => ({
      ...entry,
      isListed:
        entry.isListed &&
        (spared.has(entry.key) || spared.has(entry.facts.address)),
    }));

  const kept = [...listed.filter(({ pharmacyId }) => pharmacyId), ...omitted];
  const planned = [
    ...kept,
    ...assignPharmacies(
      listed.filter(({ pharmacyId }) => !pharmacyId),
      [...foreign, ...kept],
      eiks,
    ),
  ];

  const before = listedIds(stored);
  const after = listedIds([...foreign, ...planned]);
  return {
    entries: planned,
    earlierCount: listedIds(earlier).size,
    counts: {
      pharmacies: listedIds(planned).size,
      added: countMissing(after, before),
      retired: countMissing(before, after),
    },
  };
};

/** A list that retires this many is more likely cut short than true. */
export const isDrastic = ({ counts: { retired }, earlierCount }) =>
  retired > ALWAYS_BELIEVED &&
  retired > Math.min(earlierCount * BELIEVED_SHARE, NEVER_BELIEVED);

import { groupBy } from '../../collections.js';
import {
  hasDoor,
  compareAddresses,
  indexByDoor,
} from '../identity/addresses.js';
import { compareBrands, nameKey } from '../identity/brands.js';
import { preferring } from '../preferring.js';

/** Whether a pharmacy is of a shop's company, or else of its chain. */
export const isOfSameOwner = (shop, pharmacy) =>
  shop.eik === pharmacy.eik || compareBrands(shop, pharmacy) === 'same';

const branchKey = ({ eik, ekatte, name }) =>
  `${eik} ${ekatte} ${nameKey(name)}`;

const PREFERENCES = [
  (shop, pharmacy) => !pharmacy.isRetired,
  (shop, pharmacy) => pharmacy.eik === shop.eik,
  (shop, pharmacy) => nameKey(pharmacy.name) === nameKey(shop.name),
];

/** Gives a function that finds the one listed pharmacy that a shop surely is. */
export const createTieChooser = pharmacies => {
  const atDoor = indexByDoor(pharmacies, pharmacy => pharmacy);
  const byBranch = groupBy(pharmacies, branchKey);

  // A label with no door may still be a branch's own name in its company's list: "Асклепий Център".
  const namesakesOf = shop =>
    nameKey(shop.name) === nameKey(shop.chain)
      ? []
      : (byBranch.get(branchKey(shop)) ?? []).filter(
          ({ address }) =>
            compareAddresses(shop.address, address) === 'unknown',
        );

  return shop => {
    const fitting = PREFERENCES.reduce(
      (found, isPreferred) =>
        preferring(found, pharmacy => isPreferred(shop, pharmacy)),
      hasDoor(shop.address)
        ? atDoor(shop).filter(pharmacy => isOfSameOwner(shop, pharmacy))
        : namesakesOf(shop),
    );
    return fitting.length === 1 ? fitting[0] : undefined;
  };
};

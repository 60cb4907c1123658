import { metresBetween } from '@neven/domain/distance';
import { compareAddresses } from './addresses.js';
import { areOtherBranches, compareBrands } from './brands.js';

// How far apart two sources may put one shop, by what its owner and then its address say.
const MOST_METRES = {
  same: { same: 1000, unknown: 60, unsure: 20 },
  unknown: { same: 60, unknown: 10 },
};

/** Farther than this, only the same address makes two entries one shop. */
export const NEXT_DOOR_METRES = MOST_METRES.same.unknown;

const shared = (a, b, fact) => a[fact] !== null && a[fact] === b[fact];

const compareOwners = (a, b, door) => {
  if (areOtherBranches(a, b)) {
    return 'different';
  }
  const brands = compareBrands(a, b);
  // A chain is many companies, and a list may give the head one, so one sign at one door is one shop.
  if (a.eik && b.eik && a.eik !== b.eik) {
    return brands === 'same' && door === 'same' ? 'same' : 'different';
  }
  return shared(a, b, 'eik') || (brands === 'unknown' && shared(a, b, 'phone'))
    ? 'same'
    : brands;
};

/** Null if two entries' facts are of different shops. Otherwise the doubt: the lowest is the surest pair. */
export const doubtOfSameShop = (a, b) => {
  const door = compareAddresses(a.address, b.address);
  const owner = compareOwners(a, b, door);
  const mostMetres = MOST_METRES[owner]?.[door];
  const metres =
    a.position && b.position
      ? metresBetween(a.position, b.position)
      : MOST_METRES.same.same;
  return metres <= mostMetres ? (metres + 1) / mostMetres ** 2 : null;
};

/** Whether two entries' signs or doors rule out one shop, however near they are. */
export const areOtherShops = (a, b) => {
  const door = compareAddresses(a.address, b.address);
  return [door, compareOwners(a, b, door)].includes('different');
};

export const areApart = ({ position: a }, { position: b }) =>
  a !== null && b !== null && metresBetween(a, b) > NEXT_DOOR_METRES;

import { mostLegalPrice } from '../prices/outliers.js';
import { doubtAbout, mayBePiece } from './doubtAbout.js';
import { byDoubt } from './weighName.js';

// In the state's files, prices in euro stay under this multiple of their ceiling.
const BEYOND_CEILING = 1.25;
// One piece, or half a box, costs less than this share of the box's ceiling.
const WHOLE_BOX_SHARE = 0.6;

const ceilingOf = ({ pack }) => pack.ceilingMinor;

/** A price proves nothing of goods that may be another maker's, or no medicine at all. */
const isSurelyNamed = ({ named, figures }) =>
  !named.lacksMaker &&
  !named.hasUnknownWord &&
  named.looseForms === 0 &&
  !figures.hasUnchecked;

/**
 * Of the packs that a text fits equally, the dearest, with the prices that only a whole box of it
 * may have. A ceiling can lie far above the shelf price, so a low price tells nothing.
 */
export const chooseByPrice = (allowed, weighed, listing) => {
  const tied = allowed.filter(each => byDoubt(each, allowed[0]) === 0);
  if (!tied.every(each => ceilingOf(each) && isSurelyNamed(each))) {
    return undefined;
  }
  const [dearest, ...cheaper] = tied.toSorted(
    (a, b) => ceilingOf(b) - ceilingOf(a),
  );
  const aboveMinor = Math.max(
    mayBePiece(dearest) ? ceilingOf(dearest) * WHOLE_BOX_SHARE : 0,
    ...cheaper.map(each => ceilingOf(each) * BEYOND_CEILING),
  );
  const mostMinor = mostLegalPrice(ceilingOf(dearest));
  const untied = all => all.filter(each => !tied.includes(each));
  return aboveMinor < mostMinor &&
    !doubtAbout([dearest, ...untied(allowed)], untied(weighed), listing)
    ? { packId: dearest.pack.id, aboveMinor, mostMinor }
    : undefined;
};

export const isInRange = (priceMinor, { aboveMinor, mostMinor }) =>
  priceMinor > aboveMinor && priceMinor <= mostMinor;
